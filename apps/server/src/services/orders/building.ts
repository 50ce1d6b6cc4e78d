import { isDeepStrictEqual } from 'node:util';
import type { Contact, LineInput, OrderChange, OrderInput } from '@direct-sales/contract';
import { assertAction, blankOrder, Conflict, countOf, formatMoney, InvalidInput, sumOf } from '@direct-sales/domain';
import type { Order, OrderLine } from '@direct-sales/domain';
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

/** What a frozen order still takes. */
const NOTES = ['address', 'note', 'confirmationNumber'] as const;

export function toLineInput({ productId, qty, fulfillment, discount, halfPriceQty }: OrderLine): LineInput {
  return { productId, qty, fulfillment, discount, halfPriceQty };
}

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

function withNotes(order: Order, change: OrderChange): Order {
  const given = NOTES.filter((field) => change[field] !== undefined).map((field) => [field, change[field]]);
  return { ...order, ...(Object.fromEntries(given) as Partial<Order>) };
}

/** Puts what she entered on an order that is not frozen, and prices it. */
async function compose(tx: Transaction, start: Order, change: OrderChange): Promise<Order> {
  const { contactId = start.contactId, partyId = start.partyId, newContact } = change;
  const contact = newContact
    ? await findOrCreateContact(tx, newContact)
    : contactId
      ? await loadContact(tx, contactId)
      : null;
  const joined = partyId && partyId !== start.partyId ? await partyTerms(tx, partyId) : null;
  const { taxPercent = start.overrides.taxPercent, shippingRateCents = start.overrides.shippingRateCents } = change;

  const draft: Order = {
    ...withNotes(start, change),
    contactId: contact?.id ?? null,
    contactName: contact?.name ?? null,
    partyId,
    handOver: change.handOver ?? joined?.inPerson ?? start.handOver,
    overrides: { taxPercent: taxPercent ?? undefined, shippingRateCents: shippingRateCents ?? undefined },
  };
  const { order } = await priceOrder(tx, draft, change);
  assertCreditCovers(contact, change.creditCents ?? order.creditCents, order);
  return order;
}

/** Every way to sell starts its order here. */
export async function createOrder(tx: Transaction, input: OrderInput, source: OrderSource = {}): Promise<Order> {
  const blank = blankOrder({
    id: newId(),
    number: await nextOrderNumber(tx),
    kind: 'customer',
    createdAt: iso(tx.now),
  });
  return saveOrder(tx, null, await compose(tx, { ...blank, ...source }, input), 'Order started');
}

export async function updateOrder(tx: Transaction, id: string, change: OrderChange): Promise<Order> {
  const before = await loadOrder(tx, id);
  const { revision = before.revision, ...entered } = change;
  if (revision !== before.revision) {
    throw new Conflict('staleOrder', 'This order was changed somewhere else. Look at it again before you save.');
  }
  const notes: readonly string[] = NOTES;
  if (Object.keys(entered).every((field) => notes.includes(field))) {
    return saveOrder(tx, before, withNotes(before, change), 'Details changed');
  }
  assertAction(before, 'edit');
  const order = await compose(tx, before, change);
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
