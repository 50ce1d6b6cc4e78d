import type { InventoryItem, InventoryQuery, ItemChange, Page } from '@direct-sales/contract';
import { correctCost, EMPTY_STOCK, freeOf, owedOf, setMinimum, unitCostCents } from '@direct-sales/domain';
import type { Product, Stock } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { matches } from '../../db/search';
import { found } from '../../errors';
import { iso } from '../../time';
import { loadProduct } from '../catalog/product-rows';
import { changeShelves } from './shelves';
import { byProduct, selectStockWithProducts } from './stock-rows';

/** Each is the condition of an index. */
export const STOCK_FILTERS = {
  low: sql<boolean>`qty < "minQty"`,
  owed: sql<boolean>`qty < held`,
  out: sql<boolean>`qty <= 0`,
  needsCost: sql<boolean>`"needsCost" = 1`,
  kept: sql<boolean>`(qty <> 0 or "minQty" > 0)`,
};

type Described = Pick<Product, 'source' | 'sku' | 'name' | 'barcode' | 'imageUrl' | 'priceCents' | 'wholesaleCents'>;
type ItemRow = Described & Stock & { productId: string; discontinued: number | boolean; updatedAt: number };

function toItem(row: ItemRow): InventoryItem {
  const owed = owedOf(row);
  return {
    productId: row.productId,
    source: row.source,
    sku: row.sku,
    name: row.name,
    barcode: row.barcode,
    imageUrl: row.imageUrl,
    discontinued: Boolean(row.discontinued),
    priceCents: row.priceCents,
    costCents: unitCostCents(row.wholesaleCents, row),
    needsCost: Boolean(row.needsCost),
    qty: row.qty,
    minQty: row.minQty,
    held: row.held,
    incoming: row.incoming,
    owed,
    inCart: row.waiting + row.refillQty + row.manualQty,
    setAside: row.undelivered - owed,
    handedOver: row.handedOver,
    updatedAt: iso(row.updatedAt),
  };
}

export async function listInventory(books: Books, query: InventoryQuery): Promise<Page<InventoryItem>> {
  let rows = selectStockWithProducts(books)
    .selectAll('stock')
    .select(['source', 'sku', 'name', 'barcode', 'imageUrl', 'priceCents', 'wholesaleCents', 'discontinued'])
    .where(matches('stock.search', query.q));
  for (const filter of ['low', 'owed', 'out', 'kept', 'needsCost'] as const)
    if (query[filter]) rows = rows.where(STOCK_FILTERS[filter]);
  return mapPage(await readPage(rows, { by: { 'stock.search': 'text', productId: 'text' } }, query), toItem);
}

/** A shared product that she has never stocked is an item too, with nothing on the shelf. */
export async function inventoryItemsOf(books: Books, products: Product[]): Promise<InventoryItem[]> {
  const ids = products.map(({ id }) => id);
  const stored = byProduct(await books.find('stock', 'productId', ids));
  const empty = { ...EMPTY_STOCK, updatedAt: books.account.createdAt };
  return products.map((product) =>
    toItem(Object.assign({ productId: product.id }, product, stored.get(product.id) ?? empty)),
  );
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

export async function changeItem(tx: Transaction, productId: string, change: ItemChange): Promise<InventoryItem> {
  await changeShelves(tx, [productId], (shelves) => {
    const shelf = shelves.of(productId);
    if (change.minQty !== undefined) setMinimum(shelf, change.minQty);
    if (change.costCents === undefined) return;
    correctCost(shelf, change.costCents);
    shelf.stock.ownCost = 1;
  });
  return loadInventoryItem(tx, productId);
}
