import {
  deliver,
  describeTender,
  dueUnits,
  formatMoney,
  isSold,
  refundExcess,
  refundTender,
  withPayment,
} from '@direct-sales/domain';
import { withProgress, type Order, type Payment, type Refund } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { found } from '../../errors';
import type { ChargeOutcome } from '../../gateways/gateway';
import { describeError } from '../../log';
import { iso, MINUTE } from '../../time';
import type { SaveOptions } from '../orders/follower';
import { loadOrder } from '../orders/order-rows';
import { saveOrder, stampOf } from '../orders/save-order';
import { cardHolderOf, describeCard, storeCard } from './cards';
import { gatewayAccount, gatewayOf, requireGateway } from './merchant';

export interface PaymentResult {
  payment: Payment;
  order: Order;
}

/** A charge that the gateway has still not heard of after this long never reached it. */
const LOST_AFTER = 2 * MINUTE;

const VERBS = { pending: 'pending', succeeded: 'paid', failed: 'declined', voided: 'voided' };

export function paymentOf(order: Order, paymentId: string): Payment {
  return found(
    order.payments.find(({ id }) => id === paymentId),
    'payment',
  );
}

export function describePayment(payment: Payment): string {
  return `${describeTender(payment)} ${formatMoney(payment.amountCents)} ${VERBS[payment.status]}`;
}

/** Delivers what is due of an order's inventory lines, and says so in the event that goes with it. */
export function withHandOver(order: Order, event: string, at: string): { order: Order; event: string } {
  const units = dueUnits(order, (line) => line.fulfillment === 'inventory');
  return units.length > 0
    ? { order: deliver(order, units, at), event: `${event}; goods handed over` }
    : { order, event };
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
 * first final word stands, so a repeated or late one changes nothing.
 */
export async function settlePayment(
  tx: Transaction,
  orderId: string,
  paymentId: string,
  { status, providerRef, failure, card }: ChargeOutcome,
): Promise<PaymentResult> {
  const before = await loadOrder(tx, orderId);
  const stored = paymentOf(before, paymentId);
  if (stored.status !== 'pending' || (status === 'pending' && stored.providerRef))
    return { payment: stored, order: before };

  const holder = cardHolderOf(before);
  if (card?.providerRef && holder && status !== 'failed') await storeCard(tx, holder, card);
  const label = card ? describeCard(card) : stored.label;
  const payment: Payment = { ...stored, status, providerRef, label, failure: failure ?? null };
  const order = withPayment(before, payment);
  if (status === 'pending') return { payment, order: await saveOrder(tx, before, order, null) };

  return savePayment(tx, before, refundExcess(order, stampOf(tx)), payment);
}

export function finishRefund(tx: Transaction, before: Order, refund: Refund): Promise<Order> {
  if (refund.status === 'succeeded') return Promise.resolve(before);
  const refunds = before.refunds.map((each): Refund =>
    each.id === refund.id ? { ...refund, status: 'succeeded' } : each,
  );
  const tender = describeTender(refundTender(before, refund));
  return saveOrder(tx, before, { ...before, refunds }, `${formatMoney(refund.amountCents)} refunded: ${tender}`);
}

/** Sends an order's pending refunds to the gateway. One that does not get through stays pending for the job. */
export async function sendRefunds(books: Books, start: Order): Promise<Order> {
  let order = start;
  for (const { id, paymentId, amountCents } of start.refunds.filter(({ status }) => status === 'pending')) {
    try {
      await requireGateway(books).refund(gatewayAccount(books), { refundId: id, paymentId, amountCents });
    } catch (error) {
      books.app.log.warn('The gateway did not take a refund', describeError(error));
      continue;
    }
    order = await books.transact(async (tx) => {
      const before = await loadOrder(tx, start.id);
      const refund = before.refunds.find((each) => each.id === id);
      return refund ? finishRefund(tx, before, refund) : before;
    });
  }
  return order;
}

/** A gateway's later word on a charge. Money taken for a payment that was already given up on goes straight back. */
export async function hearOfCharge(
  books: Books,
  orderId: string,
  paymentId: string,
  outcome: ChargeOutcome,
): Promise<void> {
  const { payment, order } = await books.transact((tx) => settlePayment(tx, orderId, paymentId, outcome));
  if (payment.status === 'failed' && outcome.status === 'succeeded') {
    const refund = { refundId: `${paymentId}-late`, paymentId, amountCents: payment.amountCents };
    await requireGateway(books).refund(gatewayAccount(books), refund);
  }
  await sendRefunds(books, order);
}

/** Asks the gateway about an order's pending payments, and sends its pending refunds. */
export async function catchUpWithGateway(books: Books, orderId: string): Promise<void> {
  const gateway = gatewayOf(books);
  if (!gateway) return;
  const order = await sendRefunds(books, await loadOrder(books, orderId));
  for (const { id, at, providerRef } of order.payments.filter(({ status }) => status === 'pending')) {
    const outcome = await gateway.lookUp(gatewayAccount(books), id);
    if (outcome && (outcome.status !== 'pending' || !providerRef)) await hearOfCharge(books, orderId, id, outcome);
    if (!outcome && books.now - Date.parse(at) > LOST_AFTER) {
      const failure = 'The payment never reached the gateway.';
      await hearOfCharge(books, orderId, id, { status: 'failed', providerRef: null, failure });
    }
  }
}
