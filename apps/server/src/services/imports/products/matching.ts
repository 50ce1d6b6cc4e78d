import { fold, groupBy, type Product } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { findProducts, findProductsByKey } from '../../catalog/product-rows';
import { pagesOf } from '../../exports/pages';
import { inBatches } from '../batches';
import type { Entry } from './entries';

type Named = Pick<Product, 'id' | 'sku' | 'name'>;

export interface Matches {
  products: Map<Entry, Product>;
  /** For a row whose SKU has lost its leading zeros, the SKU that it had. */
  fullSkus: Map<Entry, string>;
}

/** The products that no row has claimed, by name. Her own come after the shared ones that they hide. */
async function unclaimedByName(books: Books, names: Set<string>, claimed: Set<string>): Promise<Map<string, Named[]>> {
  const byId = new Map<string, Named>();
  for (const products of [books.selectShared('products'), books.select('products')]) {
    const query = products.select(['id', 'sku', 'name']).where('matchKey', 'is not', null);
    for await (const page of pagesOf(query, { by: { id: 'text' } })) {
      for (const product of page) {
        if (!claimed.has(product.id) && names.has(fold(product.name))) byId.set(product.id, product);
      }
    }
  }
  return groupBy(byId.values(), (product) => fold(product.name));
}

/** Rows match by SKU. Where the row or the product has none, a name that only one product has will do. */
export async function matchProducts(books: Books, entries: Entry[]): Promise<Matches> {
  const matches: Matches = { products: new Map(), fullSkus: new Map() };
  for await (const batch of inBatches(entries)) {
    const found = await findProductsByKey(
      books,
      batch.map(({ key }) => key),
    );
    for (const entry of batch) {
      const product = found.get(entry.key);
      if (product) matches.products.set(entry, product);
    }
  }

  const left = entries.filter((entry) => !matches.products.has(entry));
  if (left.length === 0) return matches;
  const claimed = new Set([...matches.products.values()].map(({ id }) => id));
  const byName = await unclaimedByName(books, new Set(left.map(({ name = '' }) => fold(name))), claimed);
  if (byName.size === 0) return matches;

  for await (const batch of inBatches(left)) {
    const ids = new Map<Entry, string>();
    for (const entry of batch) {
      const [only, another] = byName.get(fold(entry.name ?? '')) ?? [];
      if (!only || another || claimed.has(only.id)) continue;
      if (!entry.sku || !only.sku) {
        ids.set(entry, only.id);
        claimed.add(only.id);
      } else if (only.sku.replace(/^0+/, '') === entry.sku) matches.fullSkus.set(entry, only.sku);
    }
    const found = await findProducts(books, ids.values());
    for (const [entry, id] of ids) {
      const product = found.get(id);
      if (product) matches.products.set(entry, product);
    }
  }
  return matches;
}
