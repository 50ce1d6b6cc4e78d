import type { TakingsQuery, TargetProgress } from '@direct-sales/contract';
import { periodOf, sumOf, towardTarget, type Order } from '@direct-sales/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Books } from '../../db/books';
import type { Tables } from '../../db/tables';
import { pagesOf } from '../exports/pages';
import { ORDER, toOrder } from '../orders/order-rows';
import { spanOf } from './ledger';

type Placed = SelectQueryBuilder<Tables, 'orders', Parameters<typeof toOrder>[0] & { number: number }>;

/** The wholesale orders that she placed in a period and has not cancelled. None belongs to a party. */
export function selectPlaced(books: Books, query: TakingsQuery): Placed {
  const { start, end } = spanOf(books, query);
  const placed = books
    .select('orders')
    .select(['number', ...ORDER])
    .where('kind', '=', sql.lit('wholesale'))
    .where(sql<boolean>`"status" <> 'cancelled'`)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end);
  return query.partyId ? placed.where(sql<boolean>`1 = 0`) : placed;
}

export async function sumPlaced(books: Books, query: TakingsQuery, centsOf: (order: Order) => number): Promise<number> {
  let cents = 0;
  for await (const rows of pagesOf(selectPlaced(books, query), { by: { number: 'int' } }, 50)) {
    cents += sumOf(rows.map(toOrder), centsOf);
  }
  return cents;
}

export async function wholesaleTarget(books: Books): Promise<TargetProgress | null> {
  const target = books.account.settings.wholesaleTarget;
  if (!target) return null;
  const period = periodOf(target.period, books.today);
  return { ...target, ...period, orderedCents: await sumPlaced(books, period, towardTarget) };
}
