import type { CartTag, Order } from '@direct-sales/domain';

export const WALK_UP = 'Walk-up sale';

export const CART_TAG_LABELS: Record<CartTag, string> = {
  partyOwed: 'Party owed',
  customerOrder: 'Customer order',
  minStock: 'Minimum stock',
  manual: 'By hand',
};

/** Whom an order is with. */
export function counterpartOf({ kind, contactName }: Order): string {
  return kind === 'wholesale' ? 'Wholesale order' : (contactName ?? WALK_UP);
}
