import { Conflict, type Order, type Payment } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { ChargeOutcome } from '../../gateways/gateway';
import { HOUR, MINUTE } from '../../time';
import { loadOrder } from '../orders/order-rows';
import { askGateway, gatewayOf } from './merchant';
import { sendRefunds } from './refunds';
import { hearOfCharge, paymentOf, type Verdict } from './settle';

/* Payments that wait for the gateway or the customer, and how the wait ends. */

/** A charge that the gateway has still not heard of after this long never reached it. */
const LOST_AFTER = 2 * MINUTE;

/** How long a customer has to confirm a charge, while it holds stock and its part of the balance. */
const CONFIRM_WITHIN = HOUR;

function givenUp({ providerRef }: Payment, failure: string): Verdict {
  return { status: 'failed', providerRef, failure, stopped: true };
}

function askToCancel(books: Books, { id, providerRef }: Payment): Promise<ChargeOutcome | null | undefined> {
  return askGateway(books, 'a cancellation', async (gateway, account) => gateway.cancel?.(account, id, providerRef));
}

/** Gives a pending payment up, unless it turns out to have succeeded. Money that comes after all goes back. */
export async function cancelPayment(books: Books, orderId: string, paymentId: string): Promise<Order> {
  const order = await loadOrder(books, orderId);
  const payment = paymentOf(order, paymentId);
  if (payment.status === 'succeeded') throw new Conflict('notPending', 'This payment has already gone through.');
  if (payment.status !== 'pending') return order;
  const outcome = await askToCancel(books, payment);
  const verdict = outcome?.status === 'succeeded' ? outcome : givenUp(payment, 'The payment was cancelled.');
  return hearOfCharge(books, orderId, paymentId, verdict);
}

/** What became of a pending payment, or undefined if it is as it was. */
async function inquire(books: Books, order: Order, payment: Payment): Promise<Verdict | undefined> {
  const { id, providerRef, at } = payment;
  const age = books.now - Date.parse(at);
  const outcome = await askGateway(books, 'a look-up', (gateway, account) => gateway.lookUp(account, id, providerRef));
  if (outcome === null) return age > LOST_AFTER ? givenUp(payment, 'It never reached the card processor.') : undefined;

  const nextStepUrl = outcome ? outcome.nextStepUrl : payment.nextStepUrl;
  const isWanted = age <= CONFIRM_WITHIN && order.status !== 'cancelled';
  if (nextStepUrl && !isWanted) {
    const last = await askToCancel(books, payment);
    return last?.status === 'succeeded' ? last : givenUp(payment, 'The payment was not confirmed in time.');
  }
  const isNews = outcome?.status !== 'pending' || !providerRef || nextStepUrl !== payment.nextStepUrl;
  return isNews ? outcome : undefined;
}

/** Asks the gateway about an order's pending payments, and sends its pending refunds. */
export async function catchUpWithGateway(books: Books, orderId: string): Promise<void> {
  if (!gatewayOf(books)) return;
  const order = await sendRefunds(books, await loadOrder(books, orderId));
  for (const payment of order.payments.filter(({ status }) => status === 'pending')) {
    const verdict = await inquire(books, order, payment);
    if (verdict) await hearOfCharge(books, orderId, payment.id, verdict);
  }
}
