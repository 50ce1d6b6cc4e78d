import type { CartRow } from '@direct-sales/contract';
import { shortOfMinimum } from '@direct-sales/domain';

/** Why a product refills: `You keep 3 and have 1, so you need 2.` */
export function refillReason(row: CartRow): string {
  const { minQty, qty, incoming, waiting, refillNeed, packSize } = row;
  const short = shortOfMinimum(row);
  const has = qty < 0 ? `owe ${-qty}` : `have ${qty === 0 ? 'none' : qty}`;
  const coming = incoming > 0 ? `, with ${incoming} coming` : '';
  const split = waiting > 0 ? `: ${waiting} for customers and ${short} for your shelf` : '';
  const minimum = short > 0 && `You keep ${minQty} and ${has}${coming}, so you need ${waiting + short}${split}.`;
  const pack = refillNeed > short && `It comes in packs of ${packSize}, which takes ${refillNeed - short} more.`;
  return [minimum, pack].filter(Boolean).join(' ');
}
