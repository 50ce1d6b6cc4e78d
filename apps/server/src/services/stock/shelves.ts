import {
  assertStockValue,
  Conflict,
  giveFirstCost,
  needsWholeQueue,
  rebalance,
  settleValue,
  writeOffDeleted,
} from '@direct-sales/domain';
import type { Product, Shelf } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { found } from '../../errors';
import { findProducts, toProduct } from '../catalog/product-rows';
import { fillInPast } from './first-cost';
import { byProduct, readClaims, toShelf } from './stock-rows';
import { storeClaims, storeCounters, storeMoves, type MovingOrder, type NewMove } from './store-shelves';

export interface Shelves {
  of(productId: string): Shelf;
  all: Shelf[];
}

interface ShelfOptions {
  /** The order behind the change. For a customer's, only its own claims are read, unless the change reaches others. */
  order?: MovingOrder;
  /** Products that the caller has just loaded. */
  products?: Map<string, Product>;
  /** Products that the caller has just made, which have no stock to load. */
  newIds?: Set<string>;
}

/** An order that has ended can be reopened after its product was deleted, so for an order those are found too. */
async function loadStocked(tx: Transaction, ids: string[], { order, products: known }: ShelfOptions) {
  const live = known && ids.every((id) => known.has(id)) ? known : await findProducts(tx, ids);
  const rows = await tx.find('products', 'id', order ? ids.filter((id) => !live.has(id)) : []);
  const deleted = new Map(rows.map((row) => [row.id, { ...toProduct(row), wholesaleCents: row.wholesaleCents ?? 0 }]));
  const products = ids.map((id): Product => found(live.get(id) ?? deleted.get(id), 'product'));
  const bundle = products.find(({ source }) => source === 'bundle');
  if (bundle) throw new Conflict('bundleHasNoStock', `${bundle.name} is a bundle: its components hold the stock.`);
  return { products: new Map(products.map((product) => [product.id, product])), deleted };
}

/**
 * The one writer of stock. It loads some products' shelves, lets `change` work on them, recomputes shortages, value and
 * refill, and stores the counters together with the moves that the change made.
 */
export async function changeShelves(
  tx: Transaction,
  productIds: Iterable<string>,
  change: (shelves: Shelves) => unknown,
  options: ShelfOptions = {},
): Promise<{ shelves: Shelf[]; moves: NewMove[] }> {
  const { order } = options;
  const ids = [...new Set(productIds)];
  const { products, deleted } = await loadStocked(tx, ids, options);
  const olderIds = ids.filter((id) => !options.newIds?.has(id));
  const stored = byProduct(await tx.find('stock', 'productId', olderIds));
  const shelves = [...products.values()].map((product) => toShelf(tx, product, stored.get(product.id)));
  let claims = await readClaims(tx, shelves, order?.kind === 'customer' ? ['=', order.id] : undefined);

  // A first cost rewrites past orders, which must not happen under one that is being saved.
  for (const shelf of order ? [] : shelves) {
    if (shelf.stock.costMills === null && shelf.wholesaleCents !== null) giveFirstCost(shelf, shelf.wholesaleCents);
  }
  const shelfOf = byProduct(shelves);
  await change({ all: shelves, of: (productId) => found(shelfOf.get(productId), 'product') });
  if (order) claims = claims.concat(await readClaims(tx, shelves.filter(needsWholeQueue), ['!=', order.id]));

  for (const shelf of shelves) {
    if (deleted.has(shelf.productId)) writeOffDeleted(shelf);
    const before = stored.get(shelf.productId);
    settleValue(shelf, before?.qty ?? 0);
    // A customer's order has a limit of its own, and must settle once her card has been charged.
    if (order?.kind !== 'customer') assertStockValue(shelf.name, shelf.stock.valueCents, before?.valueCents);
    rebalance(shelf);
    if (shelf.firstCostCents !== undefined) await fillInPast(tx, shelf, shelf.firstCostCents);
  }
  const moves = await storeMoves(tx, shelves, order);
  const kept = shelves.filter(({ productId }) => !deleted.has(productId));
  await storeCounters(tx, kept, products, stored);
  await storeClaims(tx, kept, claims);
  return { shelves, moves };
}
