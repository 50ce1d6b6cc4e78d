import type { BuyerInput } from '@direct-sales/contract';
import { assertAction, Conflict, payableCents, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { found } from '../../errors';
import { currentOrder } from '../orders/building';
import { loadOrder } from '../orders/order-rows';
import { saveOrder } from '../orders/save-order';
import { withShortUnitsOpen } from '../orders/ways-out';
import { assertTotalIs, payOrder } from '../payments/paying';
import type { PaymentResult } from '../payments/settle';
import { announceRequest, enlistRequest } from '../requests/enlist';
import { checkoutTerms, type CheckoutTerms, type OnlineMethod } from './checkout-terms';
import { closingOfCheckout, isAgreed } from './closing';
import { findOrderPage, type OrderPage } from './order-page';

/** What a customer's page showed when she pressed its button. */
export interface Seen {
  totalCents: number;
  seen: string;
}

export interface CheckoutDetails extends Seen {
  buyer?: BuyerInput;
  address?: string;
  /** The button that she pressed. Any but an online method that is on offer places the order unpaid. */
  way?: string;
}

interface OnlinePayment extends Seen {
  method: OnlineMethod;
  cardToken?: string;
  /** What was left to pay, and how much of it the button offered to pay. */
  dueCents: number;
  amountCents: number;
  /** How many payments the order had when she saw it, so that a form that is sent twice pays once. */
  earlierPayments: number;
  returnUrl: string;
}

export class AlreadyTried extends Conflict {
  constructor() {
    super('alreadyTried', 'This payment was already sent.');
  }
}

export function assertSeen({ totalCents, seen }: Seen, order: Order, terms: CheckoutTerms): void {
  assertTotalIs(totalCents, order);
  if (seen !== terms.seen) {
    throw new Conflict('cartChanged', 'The items, or what is in stock, changed since you looked. Check them first.');
  }
}

async function openCheckout(tx: Transaction, id: string): Promise<[Order, OrderPage, CheckoutTerms]> {
  const order = await currentOrder(tx, id);
  const page = found(await findOrderPage(tx, 'orderId', id), 'page');
  assertAction(order, 'pay');
  if (await closingOfCheckout(tx, order, page)) throw new Conflict('linkClosed', 'This link is no longer in use.');
  return [order, page, await checkoutTerms(tx, order)];
}

/** The units that the customer was told will come later become open-order, so that they do. */
function withWaits(order: Order, { shortages, canFollow }: CheckoutTerms): Order {
  return canFollow ? withShortUnitsOpen(order, shortages) : order;
}

/** An order keeps its first customer: naming another would reach that one's host credit. */
function requesterOf(order: Order, buyer?: BuyerInput): Order['request'] {
  if (order.request || !buyer || order.contactId) return order.request;
  return { name: buyer.name, email: buyer.email ?? null, phone: buyer.phone ?? null };
}

/** Stores who is buying and where it goes. Unless she goes on to pay online, that makes the order a request. */
export async function enterDetails(tx: Transaction, orderId: string, details: CheckoutDetails): Promise<void> {
  const { buyer, address, way } = details;
  const [before, page, terms] = await openCheckout(tx, orderId);
  const places = !isAgreed(before, page) && !terms.methods.some((method) => method === way);
  if (places) assertSeen(details, before, terms);
  if (address) await tx.update('orderPages').set({ address }).where('orderId', '=', orderId).execute();

  const entered: Order = { ...before, request: requesterOf(before, buyer), address: address ?? before.address };
  if (!places) {
    const changed = entered.request !== before.request || entered.address !== before.address;
    if (changed) await saveOrder(tx, before, entered, 'The customer entered details online');
    return;
  }
  const request = entered.request ?? { name: found(before.contactName, 'customer'), email: null, phone: null };
  const asked: Order = { ...withWaits(entered, terms), request, status: 'awaitingPayment' };
  await tx.update('orderPages').set({ placedAt: tx.now }).where('orderId', '=', orderId).execute();
  const order = await saveOrder(tx, before, asked, 'The customer requested this order online');
  await enlistRequest(tx, order);
  await announceRequest(tx, order);
}

export function payOnline(books: Books, orderId: string, payment: OnlinePayment): Promise<PaymentResult> {
  const { method, cardToken, amountCents, totalCents: expectedTotalCents, returnUrl } = payment;
  return payOrder(books, orderId, { method, cardToken, amountCents, expectedTotalCents, returnUrl }, (record) =>
    books.transact(async (tx) => {
      if ((await loadOrder(tx, orderId)).payments.length !== payment.earlierPayments) throw new AlreadyTried();
      const [order, , terms] = await openCheckout(tx, orderId);
      assertSeen(payment, order, terms);
      if (payment.dueCents !== payableCents(order)) {
        throw new Conflict('totalChanged', 'The amount due has changed. Check it first.');
      }
      const waiting = withWaits(order, terms);
      if (waiting !== order) await saveOrder(tx, order, waiting, 'Units not in stock became open-order');
      const result = await record(tx);
      await tx.update('orderPages').set({ paymentId: result.payment.id }).where('orderId', '=', orderId).execute();
      return result;
    }),
  );
}
