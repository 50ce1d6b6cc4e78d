import { countOf, dueQty, isSold, partsOf, toOpenOrder, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { newId } from '../../ids';
import { pagesOf } from '../exports/pages';
import { notify } from '../notifications/notifications';
import { hasProduct } from '../orders/line-rows';
import { loadOrder } from '../orders/order-rows';
import { saveOrder } from '../orders/save-order';

/** Units of one item that orders were counting on, and that are not there. */
interface Loss {
  productId: string;
  units: number;
  /** Paid orders give up their units too, if they were paid after this time. */
  paidAfter: number;
  describe(units: string, orderNumber: number): string;
}

/** Makes up to `units` of a product on an order's undelivered inventory lines open-order. */
function reopen(order: Order, productId: string, units: number): { order: Order; units: number } {
  const result = { order, units: 0 };
  for (const line of order.lines.filter(({ fulfillment }) => fulfillment === 'inventory')) {
    const perUnit = partsOf(line).find((part) => part.productId === productId)?.qty;
    const qty = perUnit ? Math.min(dueQty(line), Math.ceil((units - result.units) / perUnit)) : 0;
    if (!perUnit || qty <= 0) continue;
    result.order = toOpenOrder(result.order, line, qty, newId());
    result.units += qty * perUnit;
  }
  return result;
}

/** The orders that hold an item, and then the paid ones that have it set aside. In each group the latest comes first. */
async function* ordersCountingOn(tx: Transaction, { productId, paidAfter }: Loss): AsyncGenerator<Order> {
  const holds = tx.select('claims').select('orderId').where('productId', '=', productId).where('held', '>', 0);
  const holders = (await holds.orderBy('orderNumber', 'desc').execute()).map(({ orderId }) => orderId);
  for (const id of new Set(holders)) yield loadOrder(tx, id);

  const queued = tx.select('orders').select(['id', 'number']).where('queuePriority', 'is not', null);
  const rows = queued.where(hasProduct(tx, productId));
  for await (const page of pagesOf(rows, { by: { number: 'int' }, descending: true })) {
    for (const { id } of page) {
      const order = await loadOrder(tx, id);
      if (order.paidAt && Date.parse(order.paidAt) > paidAfter) yield order;
    }
  }
}

/** Turns lost units into open-order ones, and tells her. `paidUnits` are those that are now owed. */
export async function reopenUnits(tx: Transaction, loss: Loss): Promise<{ paidUnits: number; notices: string[] }> {
  const lost = { paidUnits: 0, notices: [] as string[] };
  let left = loss.units;
  if (left <= 0) return lost;
  for await (const before of ordersCountingOn(tx, loss)) {
    const { order, units } = reopen(before, loss.productId, left);
    if (units === 0) continue;
    const notice = loss.describe(countOf(units, 'unit'), order.number);
    await saveOrder(tx, before, order, notice);
    await notify(tx, 'stockShort', order.id, notice);
    lost.paidUnits += isSold(order) ? units : 0;
    lost.notices.push(notice);
    left -= units;
    if (left <= 0) break;
  }
  return lost;
}
