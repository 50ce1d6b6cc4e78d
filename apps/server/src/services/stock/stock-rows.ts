import { claimTotals, EMPTY_STOCK, groupBy, owedOf, unitCostMills, wholesaleCostOf } from '@direct-sales/domain';
import type { Claim, ClaimTotals, Product, Shelf, Stock } from '@direct-sales/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Books } from '../../db/books';
import type { Tables } from '../../db/tables';
import type { ClaimRow, StockRow } from '../../db/tables/stock';
import { found } from '../../errors';

const COUNTERS = Object.keys(EMPTY_STOCK) as (keyof Stock)[];

function toClaim({ accountId, productId, dropship, ...claim }: ClaimRow): Claim {
  return { ...claim, dropship: Boolean(dropship) };
}

function totalsOf(row: StockRow): ClaimTotals {
  const { claimCount: count, held, open, waiting, dropshipWaiting } = row;
  return { count, held, open, short: owedOf(row), waiting, dropshipWaiting };
}

/** A product's shelf, with all its claims still unread. */
export function toShelf(books: Books, product: Product, row: StockRow | undefined): Shelf {
  const { id, name, discontinued, packSize } = product;
  const wholesaleCents = wholesaleCostOf(product, books.account.settings.wholesaleDiscountPercent);
  const counters = row ?? EMPTY_STOCK;
  const stock = Object.fromEntries(COUNTERS.map((counter) => [counter, counters[counter]])) as unknown as Stock;
  stock.costMills = unitCostMills(wholesaleCents, stock);
  const unread = row ? totalsOf(row) : claimTotals([]);
  return { productId: id, name, wholesaleCents, discontinued, packSize, stock, claims: [], unread, moves: [] };
}

/** Reads claims onto the shelves that have any unread: those of one order, those of all the others, or every one. */
export async function readClaims(
  books: Books,
  shelves: readonly Shelf[],
  ofOrder?: [is: '=' | '!=', orderId: string],
): Promise<ClaimRow[]> {
  const claimed = byProduct(shelves.filter(({ unread }) => unread.count > 0));
  if (claimed.size === 0) return [];
  const all = books.select('claims').selectAll();
  const onShelves = all
    .where('productId', 'in', [...claimed.keys()])
    .orderBy('productId')
    .orderBy('lineId');
  // With the products named too, SQLite would go through all their claims to find one order's.
  const query = ofOrder ? (ofOrder[0] === '=' ? all : onShelves).where('orderId', ...ofOrder) : onShelves;
  const rows = (await query.execute()).filter(({ productId }) => claimed.has(productId));
  for (const [productId, own] of groupBy(rows, (row) => row.productId)) {
    const shelf = found(claimed.get(productId), 'product');
    const claims = own.map(toClaim);
    const read = claimTotals(claims);
    for (const total of Object.keys(read) as (keyof ClaimTotals)[]) shelf.unread[total] -= read[total];
    shelf.claims = shelf.claims.concat(claims);
  }
  return rows;
}

export function byProduct<Row extends { productId: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.productId, row]));
}

/** Her stock rows, each with the product row that describes it: her own, or the operator's. */
export function selectStockWithProducts(
  books: Books,
): SelectQueryBuilder<Tables, 'stock' | 'products', Record<never, never>> {
  return books
    .select('stock')
    .innerJoin('products', (join) =>
      join.onRef('products.accountId', '=', 'stock.productOwner').onRef('products.id', '=', 'stock.productId'),
    );
}
