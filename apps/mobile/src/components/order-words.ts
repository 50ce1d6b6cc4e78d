import { isRequest, ORDER_STATUS_LABELS, type CartTag, type Order } from '@direct-sales/domain';

export const WALK_UP = 'Walk-up sale';

export const PAYMENT_APPS = ['Venmo', 'Zelle', 'PayPal', 'Cash App'];

export const CART_TAG_LABELS: Record<CartTag, string> = {
  partyOwed: 'Party owed',
  customerOrder: 'Customer order',
  minStock: 'Minimum stock',
  manual: 'By hand',
};

/** Only the phone knows of it so far. */
export const isUnstored = ({ kind, number }: Order): boolean => kind === 'customer' && number === 0;

/** Whom an order is with. */
export function counterpartOf({ kind, contactName }: Order): string {
  return kind === 'wholesale' ? 'Wholesale order' : (contactName ?? WALK_UP);
}

/** An order's status, or the truer word where it has one. */
export function standingOf(order: Order): string {
  if (order.writtenOffAt) return order.writtenOffCents > 0 ? 'Written off' : 'Returned';
  return isRequest(order) && order.status === 'awaitingPayment' ? 'Request' : ORDER_STATUS_LABELS[order.status];
}
