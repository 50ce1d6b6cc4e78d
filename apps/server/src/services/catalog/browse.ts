import type { CatalogItem, Page, ProductDetail, ProductQuery } from '@direct-sales/contract';
import { barcodeKey, fold, partsOf, unitsAvailable, type Product } from '@direct-sales/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Books } from '../../db/books';
import { afterCursor, toPage, type Sort } from '../../db/paging';
import { matches } from '../../db/search';
import { ORDER, toOrder } from '../orders/order-rows';
import { loadFreeUnits } from '../stock/inventory';
import { findComponents, withCost, withCosts } from './bundles';
import { findProducts, loadProduct, matchKeyOf, toHerProducts } from './product-rows';

const BY_NAME: Sort = { by: { search: 'text', id: 'text' } };
const RECENT_ORDERS = 30;

async function withAvailability(books: Books, products: Product[]): Promise<CatalogItem[]> {
  const items = (await withCosts(books, products)).map((product) => ({
    productId: product.id,
    components: product.components,
    product,
  }));
  const free = await loadFreeUnits(books, items.flatMap(partsOf));
  return items.map((item) => ({ ...item.product, available: unitsAvailable(item, free) }));
}

async function idsWithCode(books: Books, code: string): Promise<string[]> {
  const products = books.selectOwnAndShared('products').select('id');
  const bySku = products.where('matchKey', '=', matchKeyOf({ sku: code, name: '' }));
  const byBarcode = products.where('barcodeKey', '=', barcodeKey(code));
  return (await bySku.unionAll(byBarcode).execute()).map(({ id }) => id);
}

export async function listProducts(books: Books, query: ProductQuery): Promise<Page<CatalogItem>> {
  const ids = query.code ? await idsWithCode(books, query.code) : query.ids?.split(',');
  if (ids?.length === 0) return { items: [], nextCursor: null };

  // Each owner's rows come off an index in order; only the two short lists are merged.
  const pageOf = (rows: ReturnType<typeof books.select<'products'>>, category: RawBuilder<string>) => {
    let filtered = rows.selectAll().where('matchKey', 'is not', null).where(matches('search', query.q));
    if (ids) filtered = filtered.where('id', 'in', ids);
    if (query.source) filtered = filtered.where('source', '=', sql.lit(query.source));
    if (query.category || query.uncategorized) filtered = filtered.where(category, '=', fold(query.category ?? ''));
    if (query.stocked) filtered = filtered.where('components', 'is', null);
    return books.db.selectFrom(afterCursor(filtered, BY_NAME, query).as('page')).selectAll();
  };
  const own = sql`select 1 from products own where own."accountId" = ${books.account.id}`;
  const shared = books
    .selectShared('products')
    .where(sql<boolean>`not exists (${own} and own."matchKey" = products."matchKey")`)
    .where(sql<boolean>`not exists (${own} and own.id = products.id)`);
  const listed = sql<string>`products."categoryKey"`;
  const chosen = books
    .select('productChoices')
    .select('categoryKey')
    .where('productId', '=', sql.ref<string>('products.id'));
  const merged = pageOf(books.select('products'), listed).unionAll(pageOf(shared, sql`coalesce(${chosen}, ${listed})`));

  const page = toPage(await afterCursor(merged, BY_NAME, { limit: query.limit }).execute(), BY_NAME, query);
  return { ...page, items: await withAvailability(books, await toHerProducts(books, page.items)) };
}

export async function listRecentProducts(books: Books, limit: number): Promise<Page<CatalogItem>> {
  const latest = books.select('orders').select(ORDER).where('kind', '!=', 'wholesale').orderBy('number', 'desc');
  const orders = (await latest.limit(RECENT_ORDERS).execute()).map(toOrder);
  const ids = [...new Set(orders.flatMap((order) => order.lines.map((line) => line.productId)))].slice(0, limit);
  const products = await findProducts(books, ids);
  const recent = ids.flatMap((id) => products.get(id) ?? []);
  return { items: await withAvailability(books, recent), nextCursor: null };
}

export async function describeProduct(books: Books, id: string): Promise<ProductDetail> {
  const product = await loadProduct(books, id);
  const item = { productId: id, components: product.components };
  const free = await loadFreeUnits(books, partsOf(item));
  const components = await findComponents(books, [product]);
  const parts = product.components.map((part) => {
    const { name = '', sku = '' } = components.get(part.productId) ?? {};
    return { ...part, name, sku, available: free(part.productId) };
  });
  return { ...withCost(books, product, components), available: unitsAvailable(item, free), parts };
}
