import { sumOf } from '../money';
import { keptOf } from './lines';
import type { Order, Payment, Refund } from './model';
import { shippingTaxOf } from './sales-tax';

/* An order's money, worked out from its lines, payments and refunds, so that it is right in the middle of a change. */

function paymentsOf(order: Pick<Order, 'payments'>, status: Payment['status']): number {
  return sumOf(order.payments, (payment) => (payment.status === status ? payment.amountCents : 0));
}

export function pendingOf(order: Pick<Order, 'payments'>): number {
  return paymentsOf(order, 'pending');
}

/** An order's refunds, less those of late money, which never paid for it. */
export function ownRefunds({ payments, refunds }: Pick<Order, 'payments' | 'refunds'>): Refund[] {
  return refunds.filter(({ paymentId }) => !payments.some(({ id, status }) => id === paymentId && status === 'late'));
}

/** What was paid and not given back. It is negative where she refunded a payment that then bounced. */
export function keptCents(order: Pick<Order, 'payments' | 'refunds'>): number {
  return paymentsOf(order, 'succeeded') - sumOf(ownRefunds(order), (refund) => refund.amountCents);
}

/** The refunds that are still to be handed back. */
export function refundsDueOf({ refunds }: Pick<Order, 'refunds'>): number {
  return sumOf(refunds, ({ status, amountCents }) => (status === 'due' ? amountCents : 0));
}

/** What returns have taken off the total. */
export function returnedOf(order: Order): number {
  const { lines, shippingReturned, shippingCents } = order;
  const goodsCents = sumOf(lines, (line) =>
    line.returnedQty > 0
      ? line.netCents + line.taxCents - keptOf(line, line.netCents) - keptOf(line, line.taxCents)
      : 0,
  );
  return goodsCents + (shippingReturned ? shippingCents + shippingTaxOf(order) : 0);
}

/** What the order still lacks. It is negative while a refund has yet to be made. */
export function unpaidOf(order: Order): number {
  const worthCents = order.status === 'cancelled' ? 0 : order.totalCents - returnedOf(order);
  return worthCents - keptCents(order);
}
