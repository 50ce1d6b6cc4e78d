import { sql } from 'kysely';
import type { Books } from '../../../db/books';
import { matchKeyOf } from '../../catalog/product-rows';
import { pagesOf } from '../../exports/pages';
import { selectStockWithProducts } from '../../stock/stock-rows';

/** The company's products in her inventory that are on sale, and that a price list has no row for. */
export async function missingFrom(books: Books, listedIds: Set<string>, unreadKeys: Set<string>): Promise<string[]> {
  const onSale = selectStockWithProducts(books)
    .select(['productId', 'sku', 'name'])
    .where('source', '=', sql.lit('corporate'))
    .where('retired', '=', 0);
  const ids: string[] = [];
  for await (const page of pagesOf(onSale, { by: { productId: 'text' } })) {
    for (const { productId, sku, name } of page) {
      const keys = [matchKeyOf({ sku, name }), matchKeyOf({ sku: '', name })];
      if (!listedIds.has(productId) && !keys.some((key) => unreadKeys.has(key))) ids.push(productId);
    }
  }
  return ids;
}
