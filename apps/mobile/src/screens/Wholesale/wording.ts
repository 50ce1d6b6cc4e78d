import type { CartRow } from '@direct-sales/contract';

/** Why a product refills: `You keep 3 and have 1, so you need 2.` */
export function refillReason({ minQty, qty, incoming, waiting, refillNeed }: CartRow): string {
  const has = qty < 0 ? `owe ${-qty}` : `have ${qty === 0 ? 'none' : qty}`;
  const coming = incoming > 0 ? `, with ${incoming} coming` : '';
  const split = waiting > 0 ? `: ${waiting} for customers and ${refillNeed} for your shelf` : '';
  return `You keep ${minQty} and ${has}${coming}, so you need ${waiting + refillNeed}${split}.`;
}
