import type { BuyerInput } from '@direct-sales/contract';
import { assertAction, Conflict, formatMoney, isLive, payableCents, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { findOrCreateContact } from '../contacts/contacts';
import { notify } from '../notifications/notifications';
import { currentOrder } from '../orders/building';
import { loadOrder } from '../orders/order-rows';
import { saveOrder } from '../orders/save-order';
import { coverShortages } from '../orders/ways-out';
import { assertTotalIs, payOrder } from '../payments/paying';
import { checkoutTerms, type OnlineMethod } from './checkout-terms';

export interface CheckoutDetails {
  buyer?: BuyerInput;
  address?: string;
  /** The total that the customer saw. */
  totalCents: number;
}

interface OnlinePayment {
  method: OnlineMethod;
  cardToken?: string;
  totalCents: number;
  /** What the customer saw on the button. */
  dueCents: number;
  /** How many payments the order had when she saw it, so that a form that is sent twice pays once. */
  earlierPayments: number;
  /** She was told that some units are short and will follow. */
  acceptsWait: boolean;
}

export class AlreadyTried extends Conflict {
  constructor() {
    super('alreadyTried', 'This payment was already sent.');
  }
}

/** Tells the consultant of an order, once. An invoice has notifications of its own. */
async function announce(tx: Transaction, order: Order, how: string): Promise<void> {
  const unplaced = tx.update('orderPages').set({ placedAt: tx.now }).where('orderId', '=', order.id);
  const placed = await unplaced.where('placedAt', 'is', null).returning('orderId').executeTakeFirst();
  if (!placed || order.invoiceId) return;
  const text = `${order.contactName} placed order #${order.number} for ${formatMoney(order.totalCents)}, ${how}.`;
  await notify(tx, 'orderPlaced', order.id, text);
}

/** The contact that is found is never changed, so the order's note keeps what was typed. */
async function withBuyer(tx: Transaction, order: Order, buyer: BuyerInput, address?: string): Promise<Order> {
  const contact = await findOrCreateContact(tx, { ...buyer, address });
  const typed = `Ordered online by ${[buyer.name, buyer.email, buyer.phone].filter(Boolean).join(', ')}`;
  const note = [order.note, typed].filter(Boolean).join('\n');
  return { ...order, contactId: contact.id, contactName: contact.name, note };
}

/** Stores who is buying and where it goes. An order that cannot be paid online is placed with that. */
export async function enterDetails(tx: Transaction, orderId: string, details: CheckoutDetails): Promise<void> {
  const { buyer, address } = details;
  const before = await currentOrder(tx, orderId);
  assertAction(before, 'pay');
  assertTotalIs(details.totalCents, before);

  // An order keeps its first customer: naming another would reach that one's host credit.
  const named = buyer && !before.contactId ? await withBuyer(tx, before, buyer, address) : before;
  const placing = (await checkoutTerms(tx, before)).methods.length === 0;
  const changed: Order = {
    ...named,
    address: address ?? before.address,
    status: placing ? 'awaitingPayment' : before.status,
  };
  if (JSON.stringify(changed) !== JSON.stringify(before)) {
    await saveOrder(tx, before, changed, 'The customer entered details online');
  }
  if (address) await tx.update('orderPages').set({ address }).where('orderId', '=', orderId).execute();
  if (placing) await announce(tx, changed, 'not paid yet');
}

export async function payOnline(books: Books, orderId: string, payment: OnlinePayment): Promise<void> {
  const { method, cardToken, dueCents, totalCents } = payment;
  const input = { method, cardToken, amountCents: dueCents, expectedTotalCents: totalCents };
  const result = await payOrder(books, orderId, input, (record) =>
    books.transact(async (tx) => {
      if ((await loadOrder(tx, orderId)).payments.length !== payment.earlierPayments) throw new AlreadyTried();
      const order = await currentOrder(tx, orderId);
      assertTotalIs(totalCents, order);
      if (dueCents !== payableCents(order)) {
        throw new Conflict('totalChanged', 'The amount due has changed. Check it first.');
      }
      if (payment.acceptsWait && (await checkoutTerms(tx, order)).canFollow) await coverShortages(tx, orderId);
      return record(tx);
    }),
  );
  if (!isLive(result.payment)) return;
  const how = result.payment.status === 'pending' ? 'with its payment pending' : 'paid online';
  await books.transact((tx) => announce(tx, result.order, how));
}
