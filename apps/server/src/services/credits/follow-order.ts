import type { Contact } from '@direct-sales/contract';
import {
  Conflict,
  countOf,
  creditChange,
  creditInUse,
  formatMoney,
  undoesReturn,
  type CreditUse,
  type Order,
} from '@direct-sales/domain';
import { loadContact } from '../contacts/contacts';
import type { LateSale, OrderFollower } from '../orders/follower';
import { undoExpirySince } from './expiry';
import { postEntry } from './ledger';

function assertCovered(
  { name, creditBalanceCents, halfPriceItems }: Contact,
  wanted: CreditUse,
  wayOut: string,
  late?: LateSale,
): void {
  const [cents, items] = [Math.max(0, creditBalanceCents), Math.max(0, halfPriceItems)];
  if (late) {
    const overdrawn = wanted.amountCents > cents || wanted.halfPriceItems > items;
    if (overdrawn) late.notices.push(`${name} had less host credit left than this sale used, and is now overdrawn.`);
    return;
  }
  const refuse = (left: string, used: string): Conflict =>
    new Conflict('notEnoughCredit', `${name} has ${left} left, and this order uses ${used}. ${wayOut}`);
  if (wanted.amountCents > cents) throw refuse(`${formatMoney(cents)} of credit`, formatMoney(wanted.amountCents));
  if (wanted.halfPriceItems > items) throw refuse(countOf(items, 'half-price item'), String(wanted.halfPriceItems));
}

/** Spends a host's credit when an order comes to hold it, and gives back what the order no longer uses. */
export const followCredit: OrderFollower = async (tx, before, after, { late }) => {
  for (const contactId of new Set([before?.contactId, after.contactId])) {
    if (!contactId) continue;
    const usedBy = (order: Order | null): CreditUse => creditInUse(order?.contactId === contactId ? order : null);
    const spent = creditChange(usedBy(after), usedBy(before));
    if (!spent) continue;
    const spending = spent.amountCents > 0 || spent.halfPriceItems > 0;
    const undoing = before && (before.writtenOffAt !== null || undoesReturn(before, after));
    const wayOut = undoing ? 'Give her the rest as credit by hand first.' : 'Change the cart first.';
    if (spending && late) await undoExpirySince(tx, contactId, late.at, spent);
    if (spending) assertCovered(await loadContact(tx, contactId, { evenIfGone: true }), spent, wayOut, late);
    await postEntry(tx, {
      ...{ kind: 'spend', contactId, orderId: after.id },
      ...{ amountCents: 0 - spent.amountCents, halfPriceItems: 0 - spent.halfPriceItems },
      reason: `${spending ? 'Spent on' : 'Given back from'} order #${after.number}`,
    });
  }
};
