import { isDeepStrictEqual } from 'node:util';
import { orderNotesSchema, type Contact, type OrderChange, type OrderInput } from '@direct-sales/contract';
import { assertAction, blankOrder, Conflict, countOf, formatMoney, InvalidInput, sumOf } from '@direct-sales/domain';
import type { Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { newId } from '../../ids';
import { iso } from '../../time';
import { findOrCreateContact, loadContact } from '../contacts/contacts';
import { partyTerms } from '../parties/order-terms';
import { loadOrder } from './order-rows';
import { priceOrder } from './pricing';
import { nextOrderNumber, saveOrder } from './save-order';

/** The way of selling that an order came from, beside the builder. */
export type OrderSource = Partial<Pick<Order, 'linkId' | 'conversationId' | 'invoiceId'>>;

function assertCreditCovers(contact: Contact | null, creditCents: number, order: Order): void {
  const halfPriceItems = sumOf(order.lines, (line) => line.halfPriceQty);
  if (creditCents + halfPriceItems === 0) return;
  if (!contact) throw new InvalidInput('creditCents', 'Choose the host whose credit this is.');
  if (creditCents > Math.max(0, contact.creditBalanceCents)) {
    const balance = formatMoney(Math.max(0, contact.creditBalanceCents));
    throw new InvalidInput('creditCents', `${contact.name} has only ${balance} of credit.`, 'notEnoughCredit');
  }
  if (halfPriceItems > Math.max(0, contact.halfPriceItems)) {
    const left = countOf(Math.max(0, contact.halfPriceItems), 'half-price item');
    throw new InvalidInput('lines', `${contact.name} has ${left} left.`, 'notEnoughCredit');
  }
}

/** Puts fields on an order as they were entered. One that an order does not have fails to compile. */
function withFields<Fields extends Partial<Order>>(
  order: Order,
  fields: Fields & Record<Exclude<keyof Fields, keyof Order>, never>,
): Order {
  return { ...order, ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) };
}

/** Puts what she entered on an order that is not frozen, and prices it. */
async function compose(tx: Transaction, start: Order, change: Omit<OrderChange, 'revision'>): Promise<Order> {
  const {
    contactId = start.contactId,
    newContact,
    partyId = start.partyId,
    taxPercent = start.overrides.taxPercent,
    shippingRateCents = start.overrides.shippingRateCents,
    lines,
    couponCodes,
    creditCents,
    taxCents,
    ...asEntered
  } = change;
  const contact = newContact
    ? await findOrCreateContact(tx, newContact)
    : contactId
      ? await loadContact(tx, contactId)
      : null;
  const joined = partyId && partyId !== start.partyId ? await partyTerms(tx, partyId) : null;

  const draft: Order = {
    ...withFields(start, asEntered),
    contactId: contact?.id ?? null,
    contactName: contact?.name ?? null,
    partyId,
    handOver: change.handOver ?? joined?.inPerson ?? start.handOver,
    overrides: { taxPercent: taxPercent ?? undefined, shippingRateCents: shippingRateCents ?? undefined },
  };
  const { order } = await priceOrder(tx, draft, { lines, couponCodes, creditCents });
  assertCreditCovers(contact, creditCents ?? order.creditCents, order);
  return order;
}

/** A numbered customer order that is not stored yet. */
export async function startOrder(tx: Transaction, splitFrom?: Order): Promise<Order> {
  const number = await nextOrderNumber(tx);
  return blankOrder({ id: newId(), number, kind: 'customer', createdAt: iso(tx.now) }, splitFrom);
}

/** Every way to sell starts its order here. */
export async function createOrder(tx: Transaction, input: OrderInput, source: OrderSource = {}): Promise<Order> {
  return saveOrder(tx, null, await compose(tx, { ...(await startOrder(tx)), ...source }, input), 'Order started');
}

export async function updateOrder(tx: Transaction, id: string, change: OrderChange): Promise<Order> {
  const before = await loadOrder(tx, id);
  const { revision = before.revision, ...entered } = change;
  if (revision !== before.revision) {
    throw new Conflict('staleOrder', 'This order was changed somewhere else. Look at it again before you save.');
  }
  const notes = orderNotesSchema.strict().safeParse(entered);
  if (notes.success) return saveOrder(tx, before, withFields(before, notes.data), 'Details changed');
  assertAction(before, 'edit');
  const order = await compose(tx, before, entered);
  const totalMoved = order.totalCents !== before.totalCents;
  return saveOrder(tx, before, order, `Order changed${totalMoved ? `, now ${formatMoney(order.totalCents)}` : ''}`);
}

/** An order as it stands now: one that is not frozen follows today's prices, and is stored again if they moved. */
export async function currentOrder(books: Books, id: string): Promise<Order> {
  const stored = await loadOrder(books, id);
  if (stored.frozen) return stored;
  if (isDeepStrictEqual((await priceOrder(books, stored)).order, stored)) return stored;
  return books.transact(async (tx) => {
    const before = await loadOrder(tx, id);
    const { order } = await priceOrder(tx, before);
    const moved = order.totalCents !== before.totalCents;
    return saveOrder(tx, before, order, moved ? `Prices changed, now ${formatMoney(order.totalCents)}` : null);
  });
}
