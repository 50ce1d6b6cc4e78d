import type { ReturnInput } from '@direct-sales/contract';
import {
  assertPaymentsFit,
  cancel,
  Conflict,
  deliver,
  describeState,
  dueUnits,
  formatMoney,
  InvalidInput,
  lineById,
} from '@direct-sales/domain';
import { ORDER_STATES, ORDER_STATUS_LABELS, refundExcess, takeBack, undoDelivery } from '@direct-sales/domain';
import { latestReturn, returnedOf, undoReturn, withProgress, withReturnNoted } from '@direct-sales/domain';
import type { LineUnits, Order, OrderStatus } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { found } from '../../errors';
import { iso } from '../../time';
import { putBackAt, reverseMendedSince } from '../stock/undoing';
import { closeShort, undoArrival, unplace } from '../wholesale/receiving';
import { assertStillStocked } from './deleted-goods';
import { placeOrder } from './on-account';
import { loadOrder } from './order-rows';
import { saveOrder, stampOf } from './save-order';

function describeUnits(order: Order, units: readonly LineUnits[]): string[] {
  return units.map(({ lineId, qty }) => `${qty} × ${lineById(order, lineId, 'lines').name}`);
}

function linesOf(order: Order, units: readonly { lineId: string }[]): Order['lines'] {
  return units.map(({ lineId }) => lineById(order, lineId, 'lines'));
}

export async function deliverOrder(tx: Transaction, id: string, units: readonly LineUnits[]): Promise<Order> {
  const before = await loadOrder(tx, id);
  const order = deliver(before, units, iso(tx.now));
  return saveOrder(tx, before, order, `Delivered ${describeUnits(before, units).join(', ')}`);
}

/** Leaves it to the caller to allow for a count since, once the units are where they will stay. */
export async function takeBackDelivery(tx: Transaction, before: Order): Promise<Order> {
  const order = undoDelivery(before);
  const units = before.deliveries.at(-1)?.lines ?? [];
  await assertStillStocked(tx, linesOf(before, units), 'so its delivery cannot be undone');
  return saveOrder(tx, before, order, `Delivery undone: ${describeUnits(before, units).join(', ')}`);
}

/** Takes back an order's latest delivery or, on a wholesale order, its latest arrival. */
export async function undoLatest(tx: Transaction, id: string): Promise<Order> {
  const before = await loadOrder(tx, id);
  if (before.kind === 'wholesale') return undoArrival(tx, before);
  const [order, latest] = [await takeBackDelivery(tx, before), before.deliveries.at(-1)];
  if (latest) await reverseMendedSince(tx, before, order, latest.at);
  return order;
}

export async function returnOrder(
  tx: Transaction,
  id: string,
  { lines: units, refundShipping, refundMethod, refundLabel = null }: ReturnInput,
): Promise<{ refundCents: number; order: Order }> {
  const before = await loadOrder(tx, id);
  const { order, valueCents, refundCents } = takeBack(before, units, refundShipping);
  if (units.length === 0 && valueCents === 0) throw new InvalidInput('lines', 'Choose what comes back.');
  assertPaymentsFit(order);
  const restocked = units.filter(({ restock }) => restock);
  await assertStillStocked(tx, linesOf(before, restocked), 'so it cannot go back into stock');

  const shipping = order.shippingReturned && !before.shippingReturned && order.shippingCents > 0 ? ['shipping'] : [];
  const event = `Returned ${[...describeUnits(before, units), ...shipping].join(', ')}, for ${formatMoney(valueCents)}`;
  const refunded = refundExcess(order, stampOf(tx), refundMethod && { method: refundMethod, label: refundLabel });
  return { refundCents, order: await saveOrder(tx, before, withReturnNoted(before, refunded, iso(tx.now)), event) };
}

export async function undoLatestReturn(tx: Transaction, id: string): Promise<Order> {
  const before = await loadOrder(tx, id);
  const order = withProgress(refundExcess(undoReturn(before), stampOf(tx)), iso(tx.now));
  const { at, lines } = found(latestReturn(before), 'return');
  const restocked = lines.filter(({ restockedQty }) => restockedQty > 0);
  await assertStillStocked(tx, linesOf(before, restocked), 'so its return cannot be undone');
  await reverseMendedSince(tx, before, order, at);
  const event = `Return of ${formatMoney(returnedOf(before) - returnedOf(order))} undone`;
  return saveOrder(tx, before, order, event, { retaken: await putBackAt(tx, id, at) });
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
    throw new Conflict('orderState', `${describeState(before)}, so it cannot be marked as ${label}.`);
  }
  if (status === 'cancelled') return cancelOrder(tx, id);
  if (status === 'awaitingPayment') return placeOrder(tx, id);
  if (status !== 'completed') return saveOrder(tx, before, { ...before, status }, `Marked as ${label}`);
  return before.kind === 'wholesale' ? closeShort(tx, before) : deliverOrder(tx, id, dueUnits(before));
}
