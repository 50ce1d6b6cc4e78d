import type { ItemInsight } from '@direct-sales/contract';
import { dayStart, freeOf, paceDays, shiftDay, suggestMinimum } from '@direct-sales/domain';
import { typicalDeliveryDays, weeksOfCover } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { DAY } from '../../time';
import { total } from '../reports/ledger';
import { selectMoves } from '../stock/history';
import { loadInventoryItem } from '../stock/inventory';

const DELIVERIES = 9;

/** The days that her latest deliveries took: those that brought this item, or else any. */
async function deliveryTimes(books: Books, productId: string): Promise<number[]> {
  const arrivals = await selectMoves(books, productId)
    .select('refId')
    .where('entry', '=', 'purchase')
    .where('delta', '>', 0)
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

/** The quantity at the end of each day, worked back from today's. The database adds up each day's moves. */
async function dailyLevels(books: Books, productId: string, days: number, qty: number): Promise<ItemInsight['levels']> {
  const dates = Array.from({ length: days + 1 }, (_, back) => shiftDay(books.today, -back));
  const starts = dates.map((date) => dayStart(date, books.account.settings.timeZone));
  const sums = starts.map((start, back) =>
    selectMoves(books, productId)
      .select([sql.lit(back).as('back'), total('delta').as('moved')])
      .where('at', '>=', start)
      .where('at', '<', starts[back - 1] ?? Number.MAX_SAFE_INTEGER),
  );
  const rows = await sums.reduce((all, day) => all.unionAll(day)).execute();
  const moved = new Map(rows.map((row) => [row.back, row.moved]));
  let level = qty;
  return dates.map((date, back) => ({ date, qty: (level -= moved.get(back - 1) ?? 0) })).reverse();
}

export async function itemInsight(books: Books, productId: string): Promise<ItemInsight> {
  const item = await loadInventoryItem(books, productId);
  const first = await selectMoves(books, productId).select('at').orderBy('at').limit(1).executeTakeFirst();
  const days = paceDays((books.now - (first?.at ?? books.now)) / DAY);
  const sales = await selectMoves(books, productId)
    .select(total('delta').as('delta'))
    .where('at', '>=', books.now - days * DAY)
    .where('entry', '=', 'sale')
    .executeTakeFirstOrThrow();
  const deliveries = await deliveryTimes(books, productId);
  const soldUnits = Math.max(0, -sales.delta);
  const pace = { soldUnits, days, deliveryDays: typicalDeliveryDays(deliveries) };
  return {
    ...pace,
    deliveriesMeasured: deliveries.length,
    weeksOfCover: weeksOfCover(freeOf(item), pace),
    suggestion: item.discontinued ? null : suggestMinimum(pace),
    levels: await dailyLevels(books, productId, days, item.qty),
  };
}
