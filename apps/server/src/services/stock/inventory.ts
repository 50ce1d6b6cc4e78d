import type { InventoryItem, InventoryQuery, ItemChange, Page } from '@direct-sales/contract';
import {
  correctCost,
  EMPTY_STOCK,
  fold,
  freeOf,
  owedOf,
  setMinimum,
  unitCostCents,
  wholesaleCostOf,
} from '@direct-sales/domain';
import type { Product } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { readPage } from '../../db/paging';
import { matches } from '../../db/search';
import type { StockRow } from '../../db/tables/stock';
import { found } from '../../errors';
import { iso } from '../../time';
import { pageOfProducts } from '../catalog/listing';
import { findProducts, loadProduct } from '../catalog/product-rows';
import { storeProducts } from '../catalog/products';
import { restateCosts } from './restate-cost';
import { changeShelves } from './shelves';
import { byProduct } from './stock-rows';

/** An index answers those that Home counts. */
export const STOCK_FILTERS = {
  low: sql<boolean>`(qty < "minQty" and retired = 0)`,
  clearance: sql<boolean>`(qty > 0 and retired = 1)`,
  owed: sql<boolean>`qty < held`,
  out: sql<boolean>`qty <= 0`,
  needsCost: sql<boolean>`"needsCost" = 1`,
  kept: sql<boolean>`(qty <> 0 or "minQty" > 0)`,
};

/** What an item shows of its stock row. Reading a column is most of what a page of them costs. */
const SHOWN = [
  ...(['productId', 'qty', 'minQty', 'held', 'incoming', 'waiting', 'refillQty', 'manualQty', 'undelivered'] as const),
  ...(['handedOver', 'costMills', 'ownCost', 'needsCost', 'updatedAt'] as const),
];

function toItem(books: Books, product: Product, stock: Pick<StockRow, (typeof SHOWN)[number]>): InventoryItem {
  const owed = owedOf(stock);
  return {
    productId: product.id,
    source: product.source,
    sku: product.sku,
    name: product.name,
    variant: product.variant,
    category: product.category,
    packSize: product.packSize,
    barcode: product.barcode,
    imageUrl: product.imageUrl,
    discontinued: product.discontinued,
    priceCents: product.priceCents,
    costCents: unitCostCents(wholesaleCostOf(product, books.account.settings.wholesaleDiscountPercent), stock),
    needsCost: Boolean(stock.needsCost),
    qty: stock.qty,
    minQty: stock.minQty,
    held: stock.held,
    incoming: stock.incoming,
    owed,
    inCart: stock.waiting + stock.refillQty + stock.manualQty,
    setAside: stock.undelivered - owed,
    handedOver: stock.handedOver,
    updatedAt: iso(stock.updatedAt),
  };
}

export async function listInventory(books: Books, query: InventoryQuery): Promise<Page<InventoryItem>> {
  const filters = (Object.keys(STOCK_FILTERS) as (keyof typeof STOCK_FILTERS)[]).filter((filter) => query[filter]);
  if (filters.length === 0) {
    const page = await pageOfProducts(books, { stocked: true, ...query });
    return { ...page, items: await inventoryItemsOf(books, page.items) };
  }

  let rows = books
    .select('stock')
    .select([...SHOWN, 'search'])
    .where(matches('search', query.q));
  for (const filter of filters) rows = rows.where(STOCK_FILTERS[filter]);
  if (query.category || query.uncategorized) rows = rows.where('inCategory', '=', fold(query.category ?? ''));
  const page = await readPage(rows, { by: { search: 'text', productId: 'text' } }, query);
  const products = await findProducts(books, byProduct(page.items).keys());
  const items = page.items.flatMap((row) => {
    const product = products.get(row.productId);
    return product ? toItem(books, product, row) : [];
  });
  return { ...page, items };
}

/** A shared product that she has never stocked is an item too, with nothing on the shelf. */
export async function inventoryItemsOf(books: Books, products: Product[]): Promise<InventoryItem[]> {
  const ids = products.map(({ id }) => id);
  const query = books.select('stock').select(SHOWN).where('productId', 'in', ids);
  const stored = byProduct(ids.length > 0 ? await query.execute() : []);
  const empty = { productId: '', updatedAt: books.account.createdAt, ...EMPTY_STOCK };
  return products.map((product) => toItem(books, product, stored.get(product.id) ?? empty));
}

export async function loadInventoryItem(books: Books, productId: string): Promise<InventoryItem> {
  const product = await loadProduct(books, productId);
  return found((await inventoryItemsOf(books, product.source === 'bundle' ? [] : [product]))[0], 'inventory item');
}

/** A look-up of the units that are free to sell, for some products. */
export async function loadFreeUnits(
  books: Books,
  parts: readonly { productId: string }[],
): Promise<(productId: string) => number> {
  const ids = [...byProduct(parts).keys()];
  const query = books.select('stock').select(['productId', 'qty', 'held']).where('productId', 'in', ids);
  const levels = byProduct(ids.length > 0 ? await query.execute() : []);
  return (productId) => freeOf(levels.get(productId) ?? EMPTY_STOCK);
}

export async function setMinimums(tx: Transaction, productIds: string[], minQty: number): Promise<void> {
  await changeShelves(tx, productIds, ({ all }) => all.forEach((shelf) => setMinimum(shelf, minQty)));
}

/** S16: her product's own cost goes too if it is among the mistaken ones. False if the item's past had none of hers. */
async function takeBackCosts(tx: Transaction, productId: string, costCents: number): Promise<boolean> {
  const mistaken = new Set<number | null>();
  const rightCost = (statedCents: number): number => {
    mistaken.add(statedCents);
    return costCents;
  };
  const revalued = await restateCosts(tx, new Map([[productId, rightCost]]));
  const before = await loadProduct(tx, productId);
  if (!before.shared && mistaken.has(before.wholesaleCents))
    await storeProducts(tx, [{ before, after: { ...before, wholesaleCents: costCents } }]);
  return revalued.length > 0;
}

export async function changeItem(tx: Transaction, productId: string, change: ItemChange): Promise<InventoryItem> {
  const { minQty, costCents, costWasWrong } = change;
  const revalued = costWasWrong && costCents !== undefined && (await takeBackCosts(tx, productId, costCents));
  await changeShelves(tx, [productId], (shelves) => {
    const shelf = shelves.of(productId);
    if (minQty !== undefined) setMinimum(shelf, minQty);
    if (costCents === undefined) return;
    if (!revalued) correctCost(shelf, costCents);
    shelf.stock.ownCost = 1;
  });
  return loadInventoryItem(tx, productId);
}
