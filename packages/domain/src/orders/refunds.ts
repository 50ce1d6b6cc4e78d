import { Conflict } from '../errors';
import { formatMoney, sumOf } from '../money';
import { ownRefunds, unpaidOf } from './balance';
import type { Order, Payment, Refund } from './model';
import { actionObstacle } from './states';
import { assertRoomForPayment, tenderObstacle, withPayment, type Merchant } from './tenders';

/** The time and the ids that new refunds get. */
export interface Stamp {
  at: string;
  newId: () => string;
}

function refundableOf(order: Order, payment: Payment): number {
  const refunds = order.refunds.filter((refund) => refund.paymentId === payment.id);
  return payment.status === 'succeeded' ? payment.amountCents - sumOf(refunds, (refund) => refund.amountCents) : 0;
}

/** She does not hand back money that is owed to her, so refunds still due are set against it: first a voided payment's. */
function lessRefundsDue(order: Order): Order {
  const voided = new Set(order.payments.filter(({ status }) => status === 'voided').map(({ id }) => id));
  const turnOf = ({ paymentId }: Refund): number => Number(!voided.has(paymentId));
  const cuts = new Map<Refund, number>();
  let left = unpaidOf(order);
  for (const refund of ownRefunds(order)
    .filter(({ status }) => status === 'due')
    .sort((a, b) => turnOf(a) - turnOf(b))) {
    const cut = Math.min(left, refund.amountCents);
    cuts.set(refund, cut);
    left -= cut;
  }
  const refunds = order.refunds
    .map((refund) => ({ ...refund, amountCents: refund.amountCents - (cuts.get(refund) ?? 0) }))
    .filter(({ amountCents }) => amountCents > 0);
  return { ...order, refunds };
}

/**
 * Gives back what was paid beyond what the order is now worth: to cards first, and the rest as a refund due from her.
 * With `givenAs` she has handed all of it back herself, and no card is refunded. Where the order has come to be worth
 * more again, refunds that are still due are withdrawn.
 */
export function refundExcess(order: Order, { at, newId }: Stamp, givenAs?: Refund['givenAs']): Order {
  let left = -unpaidOf(order);
  if (left <= 0) return lessRefundsDue(order);
  const turnOf = ({ viaGateway }: Payment): number => Number(viaGateway === Boolean(givenAs));
  const refunds = [...order.refunds];
  for (const payment of [...order.payments].sort((a, b) => turnOf(a) - turnOf(b))) {
    const amountCents = Math.min(left, refundableOf(order, payment));
    if (amountCents <= 0) continue;
    const status = givenAs ? 'succeeded' : payment.viaGateway ? 'pending' : 'due';
    refunds.push({ id: newId(), paymentId: payment.id, amountCents, status, at, ...(givenAs && { givenAs }) });
    left -= amountCents;
  }
  return { ...order, refunds };
}

/** Outside money that has reached her is a fact. What the order does not need of it is a refund due from her. */
export function addReceivedPayment(order: Order, payment: Payment, merchant: Merchant, { at, newId }: Stamp): Order {
  assertRoomForPayment(order);
  const neededCents = Math.max(0, unpaidOf(order));
  const obstacle = neededCents > 0 && tenderObstacle(order, payment.method, merchant);
  if (obstacle) throw new Conflict('tenderRefused', obstacle);
  const amountCents = payment.amountCents - neededCents;
  const back: Refund[] =
    amountCents > 0 ? [{ id: newId(), paymentId: payment.id, amountCents, status: 'due', at }] : [];
  return { ...order, payments: [...order.payments, payment], refunds: [...order.refunds, ...back] };
}

/** The tender that a refund is booked to. */
export function refundTender(order: Pick<Order, 'payments'>, refund: Refund): Pick<Payment, 'method' | 'label'> {
  const tender = refund.givenAs ?? order.payments.find(({ id }) => id === refund.paymentId);
  if (!tender) throw new Error(`Refund ${refund.id} has no payment.`);
  return { method: tender.method, label: tender.label };
}

/** Whether it is hers to hand back, and so hers to tick off and to untick. */
export function isRefundByHand(order: Pick<Order, 'payments'>, refund: Refund): boolean {
  if (refund.gateway?.status === 'failed' || refund.gateway?.status === 'unanswered') return true;
  return Boolean(refund.givenAs) || order.payments.some(({ id, viaGateway }) => id === refund.paymentId && !viaGateway);
}

function withVoided(order: Order, payment: Payment): Order {
  return lessRefundsDue(withPayment(order, { ...payment, status: 'voided' }));
}

/** Why a payment cannot be voided, or null if it can. */
export function voidObstacle(order: Order, payment: Payment): string | null {
  if (payment.viaGateway) return 'A payment through the card processor is refunded, not voided.';
  if (payment.status !== 'succeeded') return 'This payment is already voided.';
  const lostCents = order.status === 'cancelled' ? unpaidOf(withVoided(order, payment)) : 0;
  if (lostCents > 0) return `${formatMoney(lostCents)} of it was refunded when the order was cancelled.`;
  return actionObstacle(order, 'void');
}

export function voidPayment(order: Order, payment: Payment): Order {
  const obstacle = voidObstacle(order, payment);
  if (obstacle) throw new Conflict('notVoidable', obstacle);
  return withVoided(order, payment);
}
