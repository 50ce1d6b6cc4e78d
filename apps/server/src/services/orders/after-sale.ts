import { cancel, Conflict, deliver, describeState, dueUnits, formatMoney, lineById } from '@direct-sales/domain';
import { ORDER_STATES, ORDER_STATUS_LABELS, partsOf, refund, takeBack } from '@direct-sales/domain';
import type { LineUnits, Order, OrderStatus, ReturnedUnits, Stamp } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { newId } from '../../ids';
import { iso } from '../../time';
import { findProducts } from '../catalog/product-rows';
import { closeShort, unplace } from '../wholesale/receiving';
import { loadOrder } from './order-rows';
import { saveOrder } from './save-order';

export function stampOf({ now }: Books): Stamp {
  return { at: iso(now), newId };
}

function describeUnits(order: Order, units: readonly LineUnits[]): string {
  return units.map(({ lineId, qty }) => `${qty} × ${lineById(order, lineId, 'lines').name}`).join(', ');
}

export async function deliverOrder(tx: Transaction, id: string, units: readonly LineUnits[]): Promise<Order> {
  const before = await loadOrder(tx, id);
  return saveOrder(tx, before, deliver(before, units), `Delivered ${describeUnits(before, units)}`);
}

async function assertRestockable(books: Books, order: Order, units: readonly ReturnedUnits[]): Promise<void> {
  const lines = units.filter(({ restock }) => restock).map(({ lineId }) => lineById(order, lineId, 'lines'));
  const parts = lines.flatMap((line) => partsOf(line).map(({ productId }) => ({ productId, name: line.name })));
  const products = await findProducts(
    books,
    parts.map(({ productId }) => productId),
  );
  const gone = parts.find(({ productId }) => !products.has(productId));
  if (gone) throw new Conflict('productDeleted', `${gone.name} was deleted, so it cannot go back into stock.`);
}

export async function returnOrder(
  tx: Transaction,
  id: string,
  units: readonly ReturnedUnits[],
): Promise<{ refundCents: number; order: Order }> {
  const before = await loadOrder(tx, id);
  const { order, refundCents } = takeBack(before, units);
  await assertRestockable(tx, before, units);
  const event = `Returned ${describeUnits(before, units)}, for ${formatMoney(refundCents)}`;
  return { refundCents, order: await saveOrder(tx, before, refund(order, refundCents, stampOf(tx)), event) };
}

export async function cancelOrder(tx: Transaction, id: string, event = 'Cancelled'): Promise<Order> {
  const before = await loadOrder(tx, id);
  const order = cancel(before, stampOf(tx));
  if (order.kind === 'wholesale') await unplace(tx, before);
  return saveOrder(tx, before, order, event);
}

export async function setOrderStatus(tx: Transaction, id: string, status: OrderStatus): Promise<Order> {
  const before = await loadOrder(tx, id);
  if (status === before.status) return before;
  const label = ORDER_STATUS_LABELS[status].toLowerCase();
  if (!ORDER_STATES[before.kind][before.status].byHand.includes(status)) {
    throw new Conflict('orderState', `${describeState(before)}, and cannot be marked as ${label} by hand.`);
  }
  if (status === 'cancelled') return cancelOrder(tx, id);
  if (status !== 'completed') return saveOrder(tx, before, { ...before, status }, `Marked as ${label}`);
  return before.kind === 'wholesale' ? closeShort(tx, before) : deliverOrder(tx, id, dueUnits(before));
}
