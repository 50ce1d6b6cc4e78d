import { EMPTY_STOCK, type Claim, type Product, type Shelf, type Stock } from '@direct-sales/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Books } from '../../db/books';
import type { Tables } from '../../db/tables';
import type { ClaimRow, StockRow } from '../../db/tables/stock';

const COUNTERS = Object.keys(EMPTY_STOCK) as (keyof Stock)[];

function toClaim({ accountId, productId, dropship, ...claim }: ClaimRow): Claim {
  return { ...claim, dropship: Boolean(dropship) };
}

/** The shelves of some products, given such stock rows as they have. Claims are read only where there are any. */
export async function toShelves(books: Books, products: Product[], rows: Map<string, StockRow>): Promise<Shelf[]> {
  const shelves = new Map<string, Shelf>();
  for (const { id, name, wholesaleCents, discontinued } of products) {
    const row = rows.get(id) ?? EMPTY_STOCK;
    const stock = Object.fromEntries(COUNTERS.map((counter) => [counter, row[counter]])) as unknown as Stock;
    shelves.set(id, { productId: id, name, wholesaleCents, discontinued, stock, claims: [] });
  }
  const claimed = [...rows.values()].filter((row) => row.claimCount > 0).map((row) => row.productId);
  if (claimed.length > 0) {
    const claims = books
      .select('claims')
      .selectAll()
      .where('productId', 'in', claimed)
      .orderBy('productId')
      .orderBy('lineId');
    for (const row of await claims.execute()) shelves.get(row.productId)?.claims.push(toClaim(row));
  }
  return [...shelves.values()];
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
