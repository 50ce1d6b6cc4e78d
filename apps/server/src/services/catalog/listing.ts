import type { Page, ProductQuery } from '@direct-sales/contract';
import { barcodeKey, fold, type Product } from '@direct-sales/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Books } from '../../db/books';
import { afterCursor, toPage, type Sort } from '../../db/paging';
import { matches } from '../../db/search';
import { matchKeyOf, toHerProducts } from './product-rows';

const BY_NAME: Sort = { by: { search: 'text', id: 'text' } };

async function idsWithCode(books: Books, code: string): Promise<string[]> {
  const products = books.selectOwnAndShared('products').select('id');
  const bySku = products.where('matchKey', '=', matchKeyOf({ sku: code, name: '' }));
  const byBarcode = products.where('barcodeKey', '=', barcodeKey(code));
  return (await bySku.unionAll(byBarcode).execute()).map(({ id }) => id);
}

/** Her own products and the operator's, as one list by name. */
export async function pageOfProducts(books: Books, query: ProductQuery): Promise<Page<Product>> {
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
  return { ...page, items: await toHerProducts(books, page.items) };
}
