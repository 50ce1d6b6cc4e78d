import { fold, groupBy, isMadeSku, parentNameOf, type Product } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { findProducts, findProductsByKey, matchKeyOf } from '../../catalog/product-rows';
import { pagesOf } from '../../exports/pages';
import { inBatches } from '../batches';
import { isMangled } from '../values/mangled';
import { fullNameOf, type Entry } from './cells';

type Named = Pick<Product, 'id' | 'sku' | 'name' | 'variant'> & { isHers: boolean };

export interface Matches {
  products: Map<Entry, Product>;
  /** For a row that has no match, a product of hers that the file does not list and that the row may well be. */
  lookAlikes: Map<Entry, Product>;
}

/** Where she has copied a row to add a product, the id is that of the row which is still most like the stored one. */
async function matchByIds(books: Books, entries: Entry[], products: Matches['products']): Promise<void> {
  const withIds = entries.filter(({ id }) => id);
  for await (const batch of inBatches([...groupBy(withIds, ({ id }) => id)])) {
    const found = await findProducts(
      books,
      batch.map(([id]) => id),
    );
    for (const [id, sharing] of batch) {
      const product = found.get(id);
      const owner =
        sharing.find(({ key }) => product && key === matchKeyOf(product)) ??
        sharing.find(({ name }) => name === product?.name) ??
        sharing[0];
      for (const entry of sharing) if (entry !== owner) Object.assign(entry, { id: '', checkCode: '' });
      if (product) products.set(owner, product);
    }
  }
}

/** The products that no row has claimed. Her own come after the shared ones that they hide. */
async function loadUnclaimed(books: Books, claimed: Set<string>): Promise<Named[]> {
  const byId = new Map<string, Named>();
  for (const [at, products] of [books.selectShared('products'), books.select('products')].entries()) {
    const query = products.select(['id', 'sku', 'name', 'variant', 'discontinued']).where('matchKey', 'is not', null);
    for await (const page of pagesOf(query, { by: { id: 'text' } })) {
      for (const { discontinued, ...product } of page) {
        if (!claimed.has(product.id)) byId.set(product.id, { ...product, isHers: at === 1 && !discontinued });
      }
    }
  }
  return [...byId.values()];
}

/** The names that a row's product may have had before a column of shades or sizes was added. */
function earlierNames({ cells: { name, variant } }: Entry): string[] {
  const options = variant?.split(' / ') ?? [];
  const fewer = options.map((_, left) => options.filter((__, at) => at !== left).join(' / '));
  return [...fewer, ...(options.length > 1 ? [''] : [])].map((rest) =>
    fullNameOf({ name, variant: rest || undefined }),
  );
}

async function loadInto(books: Books, pairs: [Entry, string][], products: Map<Entry, Product>): Promise<void> {
  for await (const batch of inBatches(pairs)) {
    const found = await findProducts(
      books,
      batch.map(([, id]) => id),
    );
    for (const [entry, id] of batch) {
      const product = found.get(id);
      if (product) products.set(entry, product);
    }
  }
}

/** Rows match by id, then by SKU. Where the row or the product has none, a name that only one product has will do. */
export async function matchProducts(books: Books, entries: Entry[]): Promise<Matches> {
  const matches: Matches = { products: new Map(), lookAlikes: new Map() };
  await matchByIds(books, entries, matches.products);
  const claimed = new Set([...matches.products.values()].map(({ id }) => id));
  const unmatched = (): Entry[] => entries.filter((entry) => !matches.products.has(entry));
  for await (const batch of inBatches(unmatched())) {
    const found = await findProductsByKey(
      books,
      batch.map(({ key }) => key),
    );
    for (const entry of batch) {
      const product = found.get(entry.key);
      // Each account makes the same SKUs, so another's is no sign of the same product.
      if (!product || claimed.has(product.id) || (entry.id && isMadeSku(product.sku) && product.name !== entry.name))
        continue;
      matches.products.set(entry, product);
      claimed.add(product.id);
    }
  }

  const left = unmatched().filter(({ name }) => name);
  const others = left.length > 0 ? await loadUnclaimed(books, claimed) : [];
  if (others.length === 0) return matches;
  const byName = groupBy(others, ({ name }) => fold(name));
  const named = left.flatMap((entry): [Entry, string][] => {
    const [only, another] = byName.get(fold(entry.name)) ?? [];
    if (!only || another || claimed.has(only.id) || (entry.cells.sku && only.sku && !isMadeSku(only.sku))) return [];
    claimed.add(only.id);
    return [[entry, only.id]];
  });
  await loadInto(books, named, matches.products);

  const byParentName = groupBy(others, (product) => fold(parentNameOf(product)));
  const alike = unmatched().flatMap((entry): [Entry, string][] => {
    const sku = entry.cells.sku ?? '';
    const candidates = [
      ...[entry.name, ...earlierNames(entry)].map((name) => byName.get(fold(name))),
      byParentName.get(fold(entry.name)),
    ].flatMap((products) => products?.slice(0, 50) ?? []);
    const twin = candidates.find(
      (other) => !claimed.has(other.id) && (other.isHers || (sku && isMangled(sku, other.sku))),
    );
    if (twin) claimed.add(twin.id);
    return twin ? [[entry, twin.id]] : [];
  });
  await loadInto(books, alike, matches.lookAlikes);
  return matches;
}
