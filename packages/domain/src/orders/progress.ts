import { sumOf } from '../money';
import { ownRefunds, returnedOf, unpaidOf } from './balance';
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

/** A visitor's order that she has not accepted or had money on. Its prices are frozen, but it is no debt. */
export function isRequest(order: Pick<Order, 'request' | 'placedAt'>): boolean {
  return order.request !== null && order.placedAt === null;
}

/** Cancelled or written off: it wants no more money, and no units that it does not have already. */
export function isGivenUp(order: Pick<Order, 'status' | 'writtenOffAt'>): boolean {
  return order.status === 'cancelled' || order.writtenOffAt !== null;
}

/** An order holds its stock from when it is placed or has a live payment. Voiding the payment does not free it. */
export function isHolding(order: Order): boolean {
  return !isGivenUp(order) && (order.placedAt !== null || order.payments.some(isLive));
}

export function hasDelivered(order: Pick<Order, 'lines'>): boolean {
  return order.lines.some((line) => line.deliveredQty > 0);
}

/** Agreed with the customer and not paid in full: its goods can be handed over and taken back. */
export function isOnAccount(order: Order): boolean {
  return order.status === 'awaitingPayment' && (order.placedAt !== null || order.invoiceSent || hasDelivered(order));
}

/** The coupons that an order has taken a use of. */
export function couponsInUse(order: Order | null): string[] {
  return order?.frozen && order.status !== 'cancelled' && !isRequest(order) ? order.couponIds : [];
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
  if (order.writtenOffAt !== null) return 'completed';
  if (!isPaid) {
    const isCart = order.status === 'draft' && order.payments.length === 0 && order.placedAt === null;
    return isCart ? 'draft' : 'awaitingPayment';
  }
  if (order.lines.every((line) => dueQty(line) === 0)) return 'completed';
  return order.status === 'fulfilling' || hasDelivered(order) ? 'fulfilling' : 'paid';
}

/** Arrivals decide `fulfilling` and `completed`, and a payment never takes those back. */
function wholesaleStatus({ status }: Order, isPaid: boolean): OrderStatus {
  if (status !== 'awaitingPayment' && status !== 'paid') return status;
  return isPaid ? 'paid' : 'awaitingPayment';
}

/** A declined card fixes nothing, since its order is still only a cart. */
function isFrozen(order: Order): boolean {
  return (
    isGivenUp(order) ||
    order.placedAt !== null ||
    order.invoiceSent ||
    order.splitWith !== null ||
    order.payments.some(isLive) ||
    (order.status !== 'draft' && (order.kind === 'wholesale' || order.request !== null))
  );
}

function isAllReturned(order: Order): boolean {
  const { lines, totalCents } = order;
  return lines.length > 0 && lines.every((line) => line.returnedQty === line.qty) && returnedOf(order) === totalCents;
}

/** Works out every field that follows from an order's lines, payments and refunds. */
export function withProgress(order: Order, now: string): Order {
  const withStatus = (status: Payment['status']) => order.payments.filter((payment) => payment.status === status);
  const succeeded = withStatus('succeeded');
  const cancelled = order.status === 'cancelled';
  const unpaidCents = cancelled ? 0 : unpaidOf(order);
  const isSettled = succeeded.length > 0 && unpaidCents <= 0;
  // An order that all came back before it was paid was never a sale. It ends as a write-off of nothing.
  const lapses = !cancelled && unpaidCents <= 0 && !(isSettled && order.paidAt !== null) && isAllReturned(order);
  const writtenOffAt = order.writtenOffAt ?? (lapses ? now : null);
  const isPaid = isSettled && writtenOffAt === null;

  const next: Order = {
    ...order,
    lines: order.lines.map((line) => ({ ...line, delivered: line.deliveredQty > 0 && dueQty(line) === 0 })),
    paidCents: sumOf(succeeded, (payment) => payment.amountCents),
    pendingCents: sumOf(withStatus('pending'), (payment) => payment.amountCents),
    refundedCents: sumOf(ownRefunds(order), (refund) => refund.amountCents),
    returnedCents: returnedOf(order),
    writtenOffCents: writtenOffAt === null ? 0 : unpaidCents,
    balanceCents: writtenOffAt === null ? unpaidCents : 0,
    placedAt: order.placedAt ?? (!cancelled && (succeeded.length > 0 || hasDelivered(order)) ? now : null),
    paidAt: cancelled ? order.paidAt : isPaid ? (order.paidAt ?? now) : null,
    writtenOffAt,
  };
  if (!cancelled) next.status = (order.kind === 'customer' ? customerStatus : wholesaleStatus)(next, isPaid);
  next.frozen = isFrozen(next);
  next.priority = priorityOf(next);
  return next;
}
