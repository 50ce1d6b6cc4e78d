import { deliver, describeTender, dueUnits, fateOf, formatMoney, isSold, refundExcess } from '@direct-sales/domain';
import { refundLateMoney, withPayment, withProgress, type Order, type Payment } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { found } from '../../errors';
import type { ChargeOutcome } from '../../gateways/gateway';
import { iso } from '../../time';
import type { SaveOptions } from '../orders/follower';
import { loadOrder } from '../orders/order-rows';
import { saveOrder, stampOf } from '../orders/save-order';
import { cardHolderOf, describeCard, storeCard } from './cards';
import { bookFee } from './fees';
import { sendRefunds } from './refunds';

export interface PaymentResult {
  payment: Payment;
  order: Order;
}

/** The gateway's word on a charge, or the server's own when it stops waiting for one. */
export type Verdict = ChargeOutcome & Pick<Payment, 'stopped'>;

export function paymentOf(order: Order, paymentId: string): Payment {
  return found(
    order.payments.find(({ id }) => id === paymentId),
    'payment',
  );
}

export function describePayment(payment: Payment): string {
  return `${describeTender(payment)} ${formatMoney(payment.amountCents)} ${fateOf(payment)}`;
}

/** Delivers what is due of an order's inventory lines, and says so in the event that goes with it. */
export function withHandOver(order: Order, event: string, at: string): { order: Order; event: string } {
  const units = dueUnits(order, (line) => line.fulfillment === 'inventory');
  if (units.length === 0) return { order, event };
  const goods = units.length < dueUnits(order).length ? 'the goods from inventory' : 'goods';
  return { order: deliver(order, units, at), event: `${event}; ${goods} handed over` };
}

/** An order that an outside payment settles was paid on the day that the last of its money came. */
function lastMoneyAt({ payments }: Order): string | undefined {
  return payments
    .flatMap(({ status, at }) => (status === 'succeeded' ? [at] : []))
    .sort()
    .at(-1);
}

/** Stores an order with a new or changed payment, and hands its goods over if that was asked and it is now paid. */
export async function savePayment(
  tx: Transaction,
  before: Order,
  changed: Order,
  payment: Payment,
  options?: SaveOptions,
): Promise<PaymentResult> {
  const now = iso(tx.now);
  const paid = withProgress(changed, now);
  if (paid.paidAt && !payment.viaGateway) paid.paidAt = lastMoneyAt(paid) ?? now;
  const handsOver = payment.deliver && paid.kind === 'customer' && isSold(paid);
  const step = describePayment(payment);
  const { order, event } = handsOver ? withHandOver(paid, step, now) : { order: paid, event: step };
  return { payment, order: await saveOrder(tx, before, order, event, options) };
}

/**
 * The one place where a gateway's word settles a payment, whether it comes at once, by notice or from the job. The
 * first final word stands, so a repeated or late one changes nothing, unless it brings money that was given up.
 */
export async function settlePayment(
  tx: Transaction,
  orderId: string,
  paymentId: string,
  verdict: Verdict,
): Promise<PaymentResult> {
  const { status, providerRef, failure, card, stopped, nextStepUrl: step } = verdict;
  const before = await loadOrder(tx, orderId);
  const stored = paymentOf(before, paymentId);
  await bookFee(tx, before, paymentId, verdict);
  const label = card ? describeCard(card) : stored.label;
  if (stored.status === 'failed' && status === 'succeeded') {
    const order = refundLateMoney(before, { ...stored, providerRef, label }, stampOf(tx));
    return savePayment(tx, before, order, { ...paymentOf(order, paymentId), deliver: false });
  }
  const nextStepUrl = status === 'pending' && step && /^https?:/.test(step) ? step : undefined;
  const isSame = status === 'pending' && stored.providerRef !== null && nextStepUrl === stored.nextStepUrl;
  if (stored.status !== 'pending' || isSame) return { payment: stored, order: before };

  const holder = cardHolderOf(before);
  if (card?.providerRef && holder && status !== 'failed') await storeCard(tx, holder, card);
  const payment: Payment = { ...stored, status, providerRef, label, failure: failure ?? null, nextStepUrl, stopped };
  const order = withPayment(before, payment);
  if (status === 'pending') return { payment, order: await saveOrder(tx, before, order, null) };
  return savePayment(tx, before, refundExcess(order, stampOf(tx)), payment);
}

/** A later word on a charge, with any refund that it leads to. */
export async function hearOfCharge(books: Books, orderId: string, paymentId: string, verdict: Verdict): Promise<Order> {
  const { order } = await books.transact((tx) => settlePayment(tx, orderId, paymentId, verdict));
  return sendRefunds(books, order);
}
