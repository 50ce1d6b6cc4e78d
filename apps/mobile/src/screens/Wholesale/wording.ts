import type { CartRow } from '@direct-sales/contract';

/** The sum behind a refill: `min 3 − have 1 − coming 0 = 2`. */
export function refillSum({ minQty, qty, incoming, waiting, refillNeed }: CartRow): string {
  const have = qty < 0 ? `+ owed ${-qty}` : `− have ${qty}`;
  const forCustomers = waiting > 0 ? ` − for customers ${waiting}` : '';
  return `min ${minQty} ${have} − coming ${incoming}${forCustomers} = ${refillNeed}`;
}
