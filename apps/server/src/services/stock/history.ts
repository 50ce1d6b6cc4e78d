import type { AroundArrival, PastSale, PastHolding, Stock } from '@direct-sales/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Books } from '../../db/books';
import type { Tables } from '../../db/tables';
import { total } from '../reports/ledger';

/*
 * An item's past is worked back from its present, by sums that the ledger's index answers. A move stamped later than now
 * was written before the server's clock was set back, so it never counts as having come since.
 */

type Moves = SelectQueryBuilder<Tables, 'stockMoves', Record<never, never>>;

export function selectMoves(books: Books, productId: string): Moves {
  return books.select('stockMoves').where('productId', '=', productId);
}

function movesSince(books: Books, productId: string, at: number): Moves {
  return selectMoves(books, productId).where('at', '>', at).where('at', '<=', books.now);
}

/** The average cost that the item's latest move up to a time left. Null if it had not moved yet. */
async function costMillsAt(books: Books, productId: string, at: number): Promise<number | null> {
  const earlier = selectMoves(books, productId).select('costMills').where('at', '<=', at);
  return (await earlier.orderBy('at', 'desc').orderBy('id', 'desc').limit(1).executeTakeFirst())?.costMills ?? null;
}

export async function holdingAt(books: Books, productId: string, stock: Stock, at: number): Promise<PastHolding> {
  const since = await movesSince(books, productId, at)
    .select([total(sql`1`).as('moves'), total('delta').as('delta'), total('valueCents').as('valueCents')])
    .select(total(sql`case when entry = 'revaluation' then 1 end`).as('revaluations'))
    .executeTakeFirstOrThrow();
  return {
    at,
    qty: stock.qty - since.delta,
    valueCents: stock.valueCents - since.valueCents,
    costMills: (since.moves > 0 ? await costMillsAt(books, productId, at) : null) ?? stock.costMills,
    revalued: since.revaluations > 0,
  };
}

export async function heldAt(
  books: Books,
  productId: string,
  { held }: Pick<Stock, 'held'>,
  at: number,
): Promise<number> {
  const since = await books
    .select('holdMoves')
    .select(total('delta').as('delta'))
    .where('productId', '=', productId)
    .where('at', '>', at)
    .where('at', '<=', books.now)
    .executeTakeFirstOrThrow();
  return held - since.delta;
}

export function firstCountSince(books: Books, productId: string, at: number): Promise<PastSale['count']> {
  return movesSince(books, productId, at)
    .select(['at', 'entry', 'costMills'])
    .where('entry', 'in', ['opening', 'count'])
    .orderBy('at')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

export async function aroundArrival(
  books: Books,
  productId: string,
  orderId: string,
  at: number,
): Promise<AroundArrival> {
  const arrivals = selectMoves(books, productId).where('at', '=', at).where('refId', '=', orderId);
  const counted = await selectMoves(books, productId)
    .select([total('delta').as('delta'), total('valueCents').as('valueCents')])
    .where('entry', '=', 'count')
    .where(sql<boolean>`(at, id) > (${at}, ${arrivals.select(sql<string>`coalesce(max(id), '')`.as('id'))})`)
    .executeTakeFirstOrThrow();
  return { costMillsBefore: await costMillsAt(books, productId, at - 1), counted };
}
