import type { ItemInsight } from '@direct-sales/contract';
import { dayStart, freeOf, paceDays, shiftDay, suggestMinimum, sumOf } from '@direct-sales/domain';
import { typicalDeliveryDays, weeksOfCover } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { DAY } from '../../time';
import { loadInventoryItem } from '../stock/inventory';

const DELIVERIES = 9;

/** The days that her latest deliveries took: those that brought this item, or else any. */
async function deliveryTimes(books: Books, productId: string): Promise<number[]> {
  const arrivals = await books
    .select('stockMoves')
    .select('refId')
    .where('productId', '=', productId)
    .where('kind', '=', 'arrival')
    .orderBy('at', 'desc')
    .limit(DELIVERIES)
    .execute();
  const ids = arrivals.flatMap(({ refId }) => refId ?? []);
  const orders = books.select('orders').select(['id', 'createdAt']);
  const anyItem = orders
    .where('kind', '=', sql.lit('wholesale'))
    .where('status', '=', 'completed')
    .orderBy('number', 'desc');
  const placed = await (ids.length > 0 ? orders.where('id', 'in', ids) : anyItem.limit(DELIVERIES)).execute();
  if (placed.length === 0) return [];

  const placedAt = new Map(placed.map(({ id, createdAt }) => [id, createdAt]));
  const firstArrivals = await books
    .select('orderEvents')
    .select(['orderId', sql<number>`min(at)`.as('at')])
    .where('orderId', 'in', [...placedAt.keys()])
    .where('status', 'in', ['fulfilling', 'completed'])
    .groupBy('orderId')
    .execute();
  return firstArrivals.map(({ orderId, at }) => (at - (placedAt.get(orderId) ?? at)) / DAY);
}

/** Works back from today's quantity through the moves, which come oldest first. */
function dailyLevels(
  books: Books,
  days: number,
  qty: number,
  moves: { at: number; delta: number }[],
): ItemInsight['levels'] {
  const levels: ItemInsight['levels'] = [];
  let level = qty;
  let next = moves.length - 1;
  for (let date = books.today; levels.length <= days; date = shiftDay(date, -1)) {
    levels.push({ date, qty: level });
    const start = dayStart(date, books.account.settings.timeZone);
    for (let move = moves[next]; move && move.at >= start; move = moves[--next]) level -= move.delta;
  }
  return levels.reverse();
}

export async function itemInsight(books: Books, productId: string): Promise<ItemInsight> {
  const item = await loadInventoryItem(books, productId);
  const ledger = books
    .select('stockMoves')
    .select(['at', 'delta', 'kind'])
    .where('productId', '=', productId)
    .orderBy('at');
  const first = await ledger.limit(1).executeTakeFirst();
  const days = paceDays((books.now - (first?.at ?? books.now)) / DAY);
  const moves = await ledger.where('at', '>=', books.now - days * DAY).execute();

  const sales = moves.filter(({ kind }) => kind === 'sale' || kind === 'putBack');
  const deliveries = await deliveryTimes(books, productId);
  const soldUnits = Math.max(
    0,
    sumOf(sales, ({ delta }) => -delta),
  );
  const pace = { soldUnits, days, deliveryDays: typicalDeliveryDays(deliveries) };
  return {
    ...pace,
    deliveriesMeasured: deliveries.length,
    weeksOfCover: weeksOfCover(freeOf(item), pace),
    suggestion: item.discontinued ? null : suggestMinimum(pace),
    levels: dailyLevels(books, days, item.qty, moves),
  };
}
