import type { AroundArrival, Mended, PastSale, PastHolding, Shelf, Stock } from '@direct-sales/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Books } from '../../db/books';
import type { Tables } from '../../db/tables';
import { found } from '../../errors';
import { total } from '../reports/ledger';
import { byProduct } from './stock-rows';

/*
 * An item's past is worked back from its present, by sums that the ledger's index answers. A move stamped later than now
 * was written before the server's clock was set back, so it never counts as having come since.
 */

type Moves = SelectQueryBuilder<Tables, 'stockMoves', Record<never, never>>;

export function selectMoves(books: Books, productId: string): Moves {
  return books.select('stockMoves').where('productId', '=', productId);
}

export const IS_COUNT = sql<boolean>`entry in ('opening', 'count')`;

function movesSince(books: Books, productIds: string[], at: number): Moves {
  return books
    .select('stockMoves')
    .where('productId', 'in', productIds)
    .where('at', '>', at)
    .where('at', '<=', books.now);
}

/** The average cost that the item's latest move up to a time left. Null if it had not moved yet. */
async function costMillsAt(books: Books, productId: string, at: number): Promise<number | null> {
  const earlier = selectMoves(books, productId).select('costMills').where('at', '<=', at);
  return (await earlier.orderBy('at', 'desc').orderBy('id', 'desc').limit(1).executeTakeFirst())?.costMills ?? null;
}

/** `counted` says whether the item has been counted since. */
type Past = PastHolding & { counted: boolean };

/** Some items as they stood at a past time, by product. */
export async function holdingsAt(
  books: Books,
  items: readonly Pick<Shelf, 'productId' | 'stock'>[],
  at: number,
): Promise<Map<string, Past>> {
  const sums = movesSince(books, [...byProduct(items).keys()], at)
    .select(['productId', total('delta').as('delta'), total('valueCents').as('valueCents')])
    .select(total(sql`case when entry = 'revaluation' then 1 end`).as('revaluations'))
    .select(total(sql`case when ${IS_COUNT} then 1 end`).as('counts'))
    .groupBy('productId');
  const moved = byProduct(items.length > 0 ? await sums.execute() : []);
  const holdings = new Map<string, Past>();
  for (const { productId, stock } of items) {
    const since = moved.get(productId);
    holdings.set(productId, {
      at,
      qty: stock.qty - (since?.delta ?? 0),
      valueCents: stock.valueCents - (since?.valueCents ?? 0),
      costMills: (since && (await costMillsAt(books, productId, at))) ?? stock.costMills,
      revalued: Boolean(since?.revaluations),
      counted: Boolean(since?.counts),
    });
  }
  return holdings;
}

export async function holdingAt(books: Books, productId: string, stock: Stock, at: number): Promise<PastHolding> {
  return found((await holdingsAt(books, [{ productId, stock }], at)).get(productId), 'product');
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
  return movesSince(books, [productId], at)
    .select(['at', 'entry', 'costMills'])
    .where(IS_COUNT)
    .orderBy('at')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

/** Since a step of an order: that order's own correction (P13), then what counts have changed, opening stock last. */
export function mendedSince(books: Books, productId: string, orderId: string, at: number): Promise<Mended[]> {
  const moves = selectMoves(books, productId).where('at', '>=', at);
  const step = moves.where('at', '=', at).where('refId', '=', orderId);
  const firstCount = moves
    .select(sql<number>`min(at)`.as('at'))
    .where('kind', '=', 'count')
    .where(sql<boolean>`(at, id) > (${at}, ${step.select(sql<string>`coalesce(max(id), '')`.as('id'))})`);
  return moves
    .select(['entry', total('delta').as('delta'), total('valueCents').as('valueCents')])
    .where(({ and, eb, or }) =>
      or([and({ entry: 'correction', refId: orderId }), and([IS_COUNT, eb('at', '>=', firstCount)])]),
    )
    .groupBy('entry')
    .orderBy('entry')
    .execute();
}

export async function aroundArrival(
  books: Books,
  productId: string,
  orderId: string,
  at: number,
): Promise<AroundArrival> {
  const costMillsBefore = await costMillsAt(books, productId, at - 1);
  return { costMillsBefore, mended: await mendedSince(books, productId, orderId, at) };
}
