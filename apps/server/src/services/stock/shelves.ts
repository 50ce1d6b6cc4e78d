import { Conflict, productSearchText, rebalance, unitCostMills, type Product, type Shelf } from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import { changedColumns, type Transaction } from '../../db/books';
import type { ClaimRow, StockMoveRow, StockRow } from '../../db/tables/stock';
import { found } from '../../errors';
import { newId } from '../../ids';
import { findProducts } from '../catalog/product-rows';
import { byProduct, toShelves } from './stock-rows';

type NewMove = Omit<StockMoveRow, 'accountId'>;
type NewStock = Omit<StockRow, 'accountId' | 'updatedAt'>;
type MoveReason = Pick<NewMove, 'reason' | 'kind'> &
  Partial<Pick<NewMove, 'at' | 'cause' | 'counted' | 'note' | 'refId' | 'orderNumber'>>;

export interface Shelves {
  of(productId: string): Shelf;
  all: Shelf[];
}

export interface ShelfOptions {
  /** Why a quantity changed. A change that can move stock must say. */
  move?: (delta: number, productId: string) => MoveReason;
  /** Write a move even where the quantity stays, as a count that finds no difference does. */
  evenIfUnchanged?: boolean;
  /** Products that the caller has just loaded. */
  products?: Map<string, Product>;
  /** Products that the caller has just made, which have no stock to load. */
  newIds?: Set<string>;
}

function cartRankOf({ stock, claims }: Shelf): number | null {
  if (claims.some((claim) => claim.waiting > 0)) return 0;
  if (stock.refillQty + stock.manualQty > 0) return 1;
  return stock.refillSkip > 0 ? 2 : null;
}

function toStockRow(tx: Transaction, shelf: Shelf, product: Product): NewStock {
  return {
    productId: shelf.productId,
    productOwner: product.shared ? OPERATOR_ID : tx.account.id,
    search: productSearchText(product),
    ...shelf.stock,
    claimCount: shelf.claims.length,
    cartRank: cartRankOf(shelf),
  };
}

function claimRowsOf(shelves: Shelf[]): Map<string, Omit<ClaimRow, 'accountId'>> {
  const rows = shelves.flatMap(({ productId, claims }) =>
    claims.map((claim) => ({ ...claim, productId, dropship: Number(claim.dropship) })),
  );
  return new Map(rows.map((row) => [`${row.productId} ${row.lineId}`, row]));
}

async function storeStock(tx: Transaction, rows: NewStock[], stored: Map<string, StockRow>): Promise<void> {
  const columns = new Set(['updatedAt']);
  const changed = rows.filter((row) => {
    const own = changedColumns(row, stored.get(row.productId));
    for (const column of own) columns.add(column);
    return own.length > 0;
  });
  const dated = changed.map((row) => ({ ...row, updatedAt: tx.now }));
  await tx.upsert('stock', ['productId'], dated, [...columns]);
}

async function loadStocked(
  tx: Transaction,
  ids: string[],
  known?: Map<string, Product>,
): Promise<Map<string, Product>> {
  const loaded = known && ids.every((id) => known.has(id)) ? known : await findProducts(tx, ids);
  const products = ids.map((id) => found(loaded.get(id), 'product'));
  const bundle = products.find(({ source }) => source === 'bundle');
  if (bundle) throw new Conflict('bundleHasNoStock', `${bundle.name} is a bundle: its components hold the stock.`);
  return new Map(products.map((product) => [product.id, product]));
}

/**
 * The one writer of stock. It loads some products' shelves, lets `change` work on them, recomputes shortages and
 * refill, and stores the counters together with a move for every quantity that changed.
 */
export async function changeShelves(
  tx: Transaction,
  productIds: Iterable<string>,
  change: (shelves: Shelves) => unknown,
  options: ShelfOptions = {},
): Promise<{ shelves: Shelf[]; moves: NewMove[] }> {
  const ids = [...new Set(productIds)];
  if (ids.length === 0) return { shelves: [], moves: [] };
  const products = await loadStocked(tx, ids, options.products);
  const olderIds = ids.filter((id) => !options.newIds?.has(id));
  const stored = byProduct(await tx.find('stock', 'productId', olderIds));
  const shelves = await toShelves(tx, [...products.values()], stored);
  const claimsBefore = claimRowsOf(shelves);

  const shelfOf = byProduct(shelves);
  await change({ all: shelves, of: (productId) => found(shelfOf.get(productId), 'product') });
  shelves.forEach(rebalance);

  const moves = shelves.flatMap((shelf): NewMove[] => {
    const { productId } = shelf;
    const delta = shelf.stock.qty - (stored.get(productId)?.qty ?? 0);
    if (delta === 0 && !options.evenIfUnchanged) return [];
    if (!options.move) throw new Error('Stock moved with no reason given.');
    const blank = { cause: null, counted: null, note: null, refId: null, orderNumber: null };
    const reason = options.move(delta, productId);
    return [{ id: newId(), at: tx.now, productId, delta, costMills: unitCostMills(shelf), ...blank, ...reason }];
  });
  const rows = shelves.map((shelf) => toStockRow(tx, shelf, found(products.get(shelf.productId), 'product')));
  const claims = claimRowsOf(shelves);

  await tx.insert('stockMoves', moves);
  await storeStock(tx, rows, stored);
  await tx.upsert(
    'claims',
    ['productId', 'lineId'],
    [...claims].filter(([key, row]) => changedColumns(row, claimsBefore.get(key)).length > 0).map(([, row]) => row),
  );
  for (const [key, { productId, lineId }] of claimsBefore) {
    if (!claims.has(key))
      await tx.delete('claims').where('productId', '=', productId).where('lineId', '=', lineId).execute();
  }
  return { shelves, moves };
}
