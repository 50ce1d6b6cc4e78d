import { dueQty, isGivenUp } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { OrderVisit } from './order-visit';

/** What the party means for an order whose goods are still to come. */
export function PartyNote({ books, order, party, stage, terms }: OrderVisit): JSX.Element | null {
  if (!party || isGivenUp(order) || !order.lines.some((line) => dueQty(line) > 0)) return null;
  const seller = books.account.settings.displayName;
  const picksUp = terms.address === 'none';
  const askHow = `Ask ${seller} how you will get it.`;
  if (party.calledOff && stage === 'ordering')
    return <p class="card">The party was called off, but you can still order this. {picksUp && askHow}</p>;
  if (party.calledOff) {
    const advice = picksUp ? askHow : `Tell ${seller} if you no longer want it.`;
    return <p class="card">The party was called off, but your order still stands. {advice}</p>;
  }
  if (!picksUp) return null;
  if (party.handsOver) return <p>You pick this order up at the party.</p>;
  return <p>This order will not be shipped. {askHow}</p>;
}
