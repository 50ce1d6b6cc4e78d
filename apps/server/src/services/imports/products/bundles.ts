import { productInputSchema } from '@direct-sales/contract';
import { cleanSku, costOfParts, groupBy, MAX_PRICE_CENTS, sumOf, type Product } from '@direct-sales/domain';
import type { Books } from '../../../db/books';
import { findProductsByKey, matchKeyOf } from '../../catalog/product-rows';
import { inBatches } from '../batches';
import { oneLine, quoted, RowProblem } from '../values/text';
import type { Entry } from './cells';

const BETWEEN_ITEMS = /[;,]\s*(?=\d+ ?[x×] )|\n/i;
const ITEM = /^(\d+) ?[x×] (.+)$/i;

/** A bundle's contents for one cell. An item with no SKU goes by its name. */
export function describeItems({ components }: Product, known: Map<string, Product>): string | undefined {
  const items = components.map(({ productId, qty }) => {
    const { sku, name } = known.get(productId) ?? {};
    return `${qty} x ${sku || name}`;
  });
  return items.join('; ') || undefined;
}

function itemsIn(text: string): { qty: number; label: string; keys: string[] }[] {
  return text
    .split(BETWEEN_ITEMS, 100)
    .map(oneLine)
    .filter(Boolean)
    .map((item) => {
      const [, qty = '1', label = item] = ITEM.exec(item) ?? [];
      // A spreadsheet may have dropped the zeros in the item's own row.
      const skus = [cleanSku(label), label.replace(/^0+(?=\d+$)/, '')];
      const keys = [...skus.map((sku) => matchKeyOf({ sku, name: '' })), matchKeyOf({ sku: '', name: label })];
      return { qty: Number(qty), label, keys };
    });
}

/** The stored products that some rows' bundles may mean, by key. */
export async function loadItems(books: Books, entries: Entry[]): Promise<Map<string, Product>> {
  const keys = entries.flatMap(({ cells }) => itemsIn(cells.items ?? '').flatMap((item) => item.keys));
  const products = new Map<string, Product>();
  for await (const batch of inBatches([...new Set(keys)])) {
    for (const [key, product] of await findProductsByKey(books, batch)) products.set(key, product);
  }
  return products;
}

export function readComponents(text: string, productOf: (key: string) => Product | undefined): Product['components'] {
  const parts = itemsIn(text).map(({ qty, label, keys }) => {
    const product = keys.map(productOf).find(Boolean);
    if (!product)
      throw new RowProblem(`No product has the SKU ${quoted(label)}. Write a bundle like 2 x SKU; 1 x SKU.`);
    if (product.source === 'bundle') throw new RowProblem('A bundle cannot contain a bundle.');
    return { ...product, qty };
  });
  const components = [...groupBy(parts, ({ id }) => id)].map(([productId, same]) => ({
    productId,
    qty: sumOf(same, ({ qty }) => qty),
  }));
  const issue = productInputSchema.shape.components.safeParse(components).error?.issues[0];
  if (issue) throw new RowProblem(`Bundle items: ${issue.message}`);
  if (components.length === 0) throw new RowProblem('A bundle needs its items, like 2 x SKU; 1 x SKU.');
  if ((costOfParts(parts) ?? 0) > MAX_PRICE_CENTS) throw new RowProblem('The bundle’s items cost too much.');
  return components;
}
