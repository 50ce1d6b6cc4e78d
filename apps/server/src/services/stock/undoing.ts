import {
  groupBy,
  reverseMended,
  stockChange,
  sumOf,
  type Holding,
  type Mended,
  type Order,
} from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { mendedSince } from './history';
import { changeShelves } from './shelves';
import { byProduct } from './stock-rows';

/** P14: keeps the undoing of a customer order's step, taken `at` that time, from moving units that a count has moved. */
export async function reverseMendedSince(tx: Transaction, before: Order, after: Order, at: string): Promise<void> {
  const items: { productId: string; units: number; mended: Mended[] }[] = [];
  for (const [productId, changes] of groupBy(stockChange(before, after), (change) => change.productId)) {
    const units = sumOf(changes, ({ undelivered, taken }) => undelivered - taken);
    const mended = units === 0 ? [] : await mendedSince(tx, productId, after.id, Date.parse(at));
    if (mended.length > 0) items.push({ productId, units, mended });
  }
  await changeShelves(
    tx,
    items.map(({ productId }) => productId),
    ({ of }) => items.forEach(({ productId, units, mended }) => reverseMended(of(productId), units, mended)),
    { order: after },
  );
}

/** What an order put back into stock at a time, by product. */
export async function putBackAt(tx: Transaction, orderId: string, at: string): Promise<Map<string, Holding>> {
  const moves = tx.select('stockMoves').select(['productId', 'delta as qty', 'valueCents', 'costMills']);
  return byProduct(
    await moves
      .where(({ and }) => and({ at: Date.parse(at), refId: orderId, kind: 'putBack' }))
      .orderBy('id')
      .execute(),
  );
}
