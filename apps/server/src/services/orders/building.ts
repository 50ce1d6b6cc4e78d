import { isDeepStrictEqual } from 'node:util';
import { orderNotesSchema, type OrderChange, type OrderInput } from '@direct-sales/contract';
import { assertAction, assertPaymentsFit, blankOrder, Conflict } from '@direct-sales/domain';
import { formatMoney, refundExcess, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { newId } from '../../ids';
import { iso } from '../../time';
import { assertRoomForVisitors } from '../accounts/room';
import { loadParty } from '../parties/party-rows';
import { assertRevision } from './as-seen';
import { compose, customerOf, withCustomer, withFields } from './composing';
import { loadOrder } from './order-rows';
import { priceOrder } from './pricing';
import { saveOrder, stampOf } from './save-order';

/** The way of selling that an order came from, beside the builder. */
export type OrderSource = Partial<Pick<Order, 'linkId' | 'conversationId' | 'invoiceId'>>;

/** A numbered customer order that is not stored yet. */
export function startOrder(tx: Transaction, splitFrom?: Order): Order {
  assertRoomForVisitors(tx);
  const number = tx.nextOrderNumber();
  return blankOrder({ id: newId(), number, kind: 'customer', createdAt: iso(tx.now) }, splitFrom);
}

/** Every way to sell in steps starts its order here. */
export async function createOrder(tx: Transaction, input: OrderInput, source: OrderSource = {}): Promise<Order> {
  const { order, products } = await compose(tx, { ...startOrder(tx), ...source }, input);
  return saveOrder(tx, null, order, 'Order started', { products });
}

function describeChange(before: Order, after: Order): string {
  if (after.totalCents !== before.totalCents) return `Order changed, now ${formatMoney(after.totalCents)}`;
  if (after.partyId !== before.partyId) return after.partyId ? 'Moved to a party' : 'Taken off its party';
  if (after.contactId === before.contactId) return 'Order changed';
  return after.contactName ? `Customer set to ${after.contactName}` : 'Customer taken off';
}

/** Stores an order whose contents have changed. What was paid beyond its new total goes back. */
export function saveChange(tx: Transaction, before: Order, order: Order, event: string): Promise<Order> {
  if (before.frozen && order.lines.length === 0) {
    throw new Conflict('orderState', 'Keep at least one item, or cancel the order.');
  }
  assertPaymentsFit(order);
  return saveOrder(tx, before, refundExcess(order, stampOf(tx)), event);
}

export async function updateOrder(tx: Transaction, id: string, change: OrderChange): Promise<Order> {
  const before = await loadOrder(tx, id);
  const { revision, ...entered } = change;
  assertRevision(before, revision);
  const { contactId, newContact, partyId, ...rest } = entered;
  const notes = orderNotesSchema.strict().safeParse(rest);
  if (notes.success && contactId === undefined && !newContact && partyId === undefined) {
    return saveOrder(tx, before, withFields(before, notes.data), 'Details changed');
  }
  if (notes.success && before.kind === 'customer' && before.frozen) {
    if (partyId && partyId !== before.partyId) await loadParty(tx, partyId);
    const order = withCustomer(withFields(before, { ...notes.data, partyId }), await customerOf(tx, before, entered));
    return saveOrder(tx, before, order, describeChange(before, order));
  }
  assertAction(before, 'edit');
  const { order } = await compose(tx, before, entered);
  return saveChange(tx, before, order, describeChange(before, order));
}

/** An order as it stands now: one that is not frozen follows today's prices, and is stored again if they moved. */
export async function currentOrder(books: Books, id: string): Promise<Order> {
  const stored = await loadOrder(books, id);
  if (stored.frozen) return stored;
  // As stored, an order has no undefined fields.
  if (isDeepStrictEqual(JSON.parse(JSON.stringify((await priceOrder(books, stored)).order)), stored)) return stored;
  return books.transact(async (tx) => {
    const before = await loadOrder(tx, id);
    const { order } = await priceOrder(tx, before);
    const moved = order.totalCents !== before.totalCents;
    return saveOrder(tx, before, order, moved ? `Prices changed, now ${formatMoney(order.totalCents)}` : null);
  });
}
