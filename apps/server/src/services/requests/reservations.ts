import { isHolding, partsOf, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { DAY } from '../../time';
import { loadFreeUnits } from '../stock/inventory';

/** How long a request keeps its units from other visitors. It never keeps them from her. */
const KEPT_FOR = DAY;

function unitsAskedBy(order: Order): Map<string, number> {
  const units = new Map<string, number>();
  for (const line of order.lines.filter(({ fulfillment }) => fulfillment === 'inventory')) {
    for (const { productId, qty } of partsOf(line)) units.set(productId, (units.get(productId) ?? 0) + qty * line.qty);
  }
  return units;
}

/** Notes the units of a request made `at`. One with a pending payment holds them on the shelf instead. */
export async function reserveUnits(tx: Transaction, order: Order, at: number): Promise<void> {
  await tx.delete('requestedUnits').where('orderId', '=', order.id).execute();
  if (isHolding(order)) return;
  const rows = [...unitsAskedBy(order)].map(([productId, qty]) => ({ orderId: order.id, productId, qty, at }));
  await tx.insert('requestedUnits', rows);
}

/** What is free for a visitor's order: the free units, less those kept for the requests ahead of it. */
export async function loadUnitsForVisitor(books: Books, order: Order): Promise<(productId: string) => number> {
  const productIds = [...unitsAskedBy(order).keys()];
  const free = await loadFreeUnits(books, order.lines.flatMap(partsOf));
  if (order.invoiceId || productIds.length === 0) return free;

  const kept = await books
    .select('requestedUnits')
    .select(['orderId', 'productId', 'qty'])
    .where('productId', 'in', productIds)
    .where('at', '>', books.now - KEPT_FOR)
    .orderBy('at')
    .orderBy('orderId')
    .execute();
  const ahead = new Map<string, number>();
  for (const { orderId, productId, qty } of kept) {
    if (orderId === order.id) break;
    ahead.set(productId, (ahead.get(productId) ?? 0) + qty);
  }
  return (productId) => Math.max(0, free(productId) - (ahead.get(productId) ?? 0));
}
