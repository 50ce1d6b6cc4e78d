import { sumOf } from '../money';
import { dueQty } from './lines';
import type { Order, OrderLine, OrderStatus, Payment } from './model';

/** A payment that counts against the balance. */
export function isLive({ status }: Payment): boolean {
  return status === 'pending' || status === 'succeeded';
}

/** Paid in full and not cancelled: its stock has moved, and it counts as a sale. */
export function isSold(order: Order): boolean {
  return order.paidAt !== null && order.status !== 'cancelled';
}

/** From its first live payment, an order holds its stock and its host credit. */
export function isHolding(order: Order): boolean {
  return order.status !== 'cancelled' && order.payments.some(isLive);
}

/** The lines of a party's order that she still has to hand over. */
export function partyOwedLines(order: Order): OrderLine[] {
  if (order.partyId === null || !isSold(order)) return [];
  return order.lines.filter((line) => line.fulfillment !== 'dropship' && dueQty(line) > 0);
}

function priorityOf(order: Order): number {
  const hasOpenOrderLine = order.lines.some((line) => line.fulfillment === 'openOrder' && line.withdrawnQty < line.qty);
  return (hasOpenOrderLine ? 2 : 0) + (partyOwedLines(order).length > 0 ? 0 : 1);
}

function customerStatus(order: Order, isPaid: boolean): OrderStatus {
  if (!isPaid) return order.status === 'draft' && order.payments.length === 0 ? 'draft' : 'awaitingPayment';
  if (order.lines.every((line) => dueQty(line) === 0)) return 'completed';
  return order.status === 'fulfilling' || order.lines.some((line) => line.deliveredQty > 0) ? 'fulfilling' : 'paid';
}

/** Arrivals decide `fulfilling` and `completed`, and a payment never takes those back. */
function wholesaleStatus({ status }: Order, isPaid: boolean): OrderStatus {
  if (status !== 'awaitingPayment' && status !== 'paid') return status;
  return isPaid ? 'paid' : 'awaitingPayment';
}

/** Works out every field that follows from an order's lines, payments and refunds. */
export function withProgress(order: Order, now: string): Order {
  const withStatus = (status: Payment['status']) => order.payments.filter((payment) => payment.status === status);
  const succeeded = withStatus('succeeded');
  const paidCents = sumOf(succeeded, (payment) => payment.amountCents);
  const isPaid = succeeded.length > 0 && paidCents === order.totalCents;
  const cancelled = order.status === 'cancelled';
  const statusOf = order.kind === 'customer' ? customerStatus : wholesaleStatus;

  const next: Order = {
    ...order,
    status: cancelled ? 'cancelled' : statusOf(order, isPaid),
    lines: order.lines.map((line) => ({ ...line, delivered: line.deliveredQty > 0 && dueQty(line) === 0 })),
    paidCents,
    pendingCents: sumOf(withStatus('pending'), (payment) => payment.amountCents),
    balanceCents: cancelled ? 0 : order.totalCents - paidCents,
    refundedCents: sumOf(order.refunds, (refund) => refund.amountCents),
    paidAt: cancelled ? order.paidAt : isPaid ? (order.paidAt ?? now) : null,
    frozen:
      cancelled ||
      order.invoiceSent ||
      order.payments.some(isLive) ||
      order.lines.some((line) => line.deliveredQty > 0) ||
      (order.kind === 'wholesale' && order.status !== 'draft'),
  };
  return { ...next, priority: priorityOf(next) };
}
