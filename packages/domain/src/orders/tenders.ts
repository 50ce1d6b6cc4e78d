import { z } from 'zod';
import { Conflict, InvalidInput } from '../errors';
import { MAX_ORDER_PAYMENTS } from '../limits';
import { formatMoney } from '../money';
import { pendingOf, returnedOf, unpaidOf } from './balance';
import { outsideMethodSchema, type Order, type OutsideMethod, type Payment, type PaymentMethod } from './model';
import { isLive } from './progress';
import { assertAction } from './states';

export const merchantStatusSchema = z.enum(['none', 'pending', 'active', 'rejected']);
export type MerchantStatus = z.infer<typeof merchantStatusSchema>;

export interface Merchant {
  gatewayConnected: boolean;
  merchantStatus: MerchantStatus;
}

const METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  payLater: 'Pay later',
  cash: 'Cash',
  check: 'Check',
  other: 'Other',
  company: 'Charged by the company',
};

/** `Cash`, `Venmo`, `Card (Visa 4242)`. */
export function describeTender({ method, label }: { method: PaymentMethod; label?: string | null }): string {
  if (!label) return METHOD_LABELS[method];
  return method === 'other' ? label : `${METHOD_LABELS[method]} (${label})`;
}

const PAYMENT_FATES: Record<Payment['status'], string> = {
  pending: 'pending',
  succeeded: 'paid',
  failed: 'declined',
  voided: 'voided',
  late: 'came too late',
};

/** What became of a payment, as it follows its tender and amount: `paid`, `declined`. */
export function fateOf({ status, stopped }: Payment): string {
  return status === 'failed' && stopped ? 'cancelled' : PAYMENT_FATES[status];
}

export function isOutside(method: PaymentMethod): method is OutsideMethod {
  return outsideMethodSchema.options.some((each) => each === method);
}

const MERCHANT_OBSTACLES: Record<MerchantStatus, string | null> = {
  none: 'Apply for a merchant account to take this kind of payment.',
  pending: 'Your merchant application is not approved yet.',
  rejected: 'Your merchant application was rejected.',
  active: null,
};

function merchantObstacle({ gatewayConnected, merchantStatus }: Merchant): string | null {
  return gatewayConnected ? MERCHANT_OBSTACLES[merchantStatus] : 'No card processor is connected to this server.';
}

type Tenderable = Pick<Order, 'kind' | 'payments'> & {
  lines: readonly Pick<Order['lines'][number], 'fulfillment' | 'source'>[];
};

/** Whether a method belongs on this order's payment screen at all. One that does may still have an obstacle. */
export function isTenderOffered(order: Tenderable, method: PaymentMethod, merchant: Merchant): boolean {
  const allDropship = order.kind === 'customer' && order.lines.every((line) => line.fulfillment === 'dropship');
  if (method === 'payLater') return allDropship && order.lines.every((line) => line.source === 'corporate');
  if (method === 'company') return allDropship && !merchant.gatewayConnected;
  return true;
}

/** Why a method cannot pay for this order, or null if it can. */
export function tenderObstacle(order: Tenderable, method: PaymentMethod, merchant: Merchant): string | null {
  if (!isTenderOffered(order, method, merchant)) {
    return method === 'payLater'
      ? 'Pay later is for orders of corporate products by dropship only.'
      : 'Only an all-dropship order, with no card processor connected, can be charged by the company.';
  }
  if (order.kind === 'wholesale' || method === 'company') return null;
  if (method === 'card' || method === 'payLater') return merchantObstacle(merchant);
  return order.lines.some((line) => line.fulfillment === 'dropship')
    ? 'Outside payments cannot cover dropship items, since the company ships those.'
    : null;
}

/** The part of the balance that no pending payment holds. */
export function payableCents(order: Pick<Order, 'balanceCents' | 'pendingCents'>): number {
  return Math.max(0, order.balanceCents - order.pendingCents);
}

/** What is recorded of cash handed over, and the change due. */
export function takeCash(handedCents: number, dueCents: number): { amountCents: number; changeCents: number } {
  return { amountCents: Math.min(handedCents, dueCents), changeCents: Math.max(0, handedCents - dueCents) };
}

export function isChargedByCompany(order: Order): boolean {
  return order.payments.some((payment) => payment.method === 'company' && isLive(payment));
}

export function assertRoomForPayment({ payments }: Order): void {
  if (payments.length >= MAX_ORDER_PAYMENTS) {
    throw new Conflict('tooManyPayments', `An order takes at most ${MAX_ORDER_PAYMENTS} payment attempts.`);
  }
}

export function addPayment(order: Order, payment: Payment, merchant: Merchant): Order {
  assertAction(order, 'pay');
  assertRoomForPayment(order);
  // The order may have just been priced again, so its stored balance is not used.
  const balanceCents = unpaidOf(order);
  const leftCents = payableCents({ balanceCents, pendingCents: pendingOf(order) });
  if (balanceCents > 0) {
    const obstacle = tenderObstacle(order, payment.method, merchant);
    if (obstacle) throw new Conflict('tenderRefused', obstacle);
    if (payment.amountCents === 0) throw new InvalidInput('amountCents', 'Enter an amount above $0.00.');
  }
  if (payment.amountCents > leftCents) {
    const pending = order.pendingCents > 0 ? `, with ${formatMoney(order.pendingCents)} still pending` : '';
    throw new Conflict('overpayment', `Only ${formatMoney(leftCents)} is left to pay${pending}.`);
  }
  if (payment.method === 'company' && payment.amountCents !== order.totalCents - returnedOf(order)) {
    throw new InvalidInput('amountCents', 'The company charges for the whole order.');
  }
  return { ...order, payments: [...order.payments, payment] };
}

export function withPayment(order: Order, changed: Payment): Order {
  return { ...order, payments: order.payments.map((payment) => (payment.id === changed.id ? changed : payment)) };
}

/** Why a changed order must wait for its pending payments, or null if it need not. */
export function pendingObstacle(order: Order): string | null {
  const pendingCents = pendingOf(order);
  if (pendingCents === 0 || pendingCents <= unpaidOf(order)) return null;
  return `A payment of ${formatMoney(pendingCents)} is still pending, and this would leave less than that to pay.`;
}

/** Refuses a changed order that its payments could not have been taken for. */
export function assertPaymentsFit(order: Order): void {
  const pending = pendingObstacle(order);
  if (pending) throw new Conflict('paymentPending', pending);
  const merchant: Merchant = { gatewayConnected: true, merchantStatus: 'active' };
  for (const payment of order.payments.filter((each) => isLive(each) && each.amountCents > 0)) {
    const obstacle = payment.method !== 'company' && tenderObstacle(order, payment.method, merchant);
    if (obstacle)
      throw new Conflict('tenderRefused', `This order has a payment by ${describeTender(payment)}. ${obstacle}`);
  }
}
