import {
  barcodeKey,
  fold,
  groupBy,
  productSearchText,
  skuKey,
  type Component,
  type Product,
} from '@direct-sales/domain';
import { OPERATOR_ID } from '../../db/account';
import type { Books } from '../../db/books';
import type { ProductRow } from '../../db/tables/stock';
import { found, Gone } from '../../errors';

/** Products are the same one by SKU, whatever its letter case, or by name where they have none. */
export function matchKeyOf({ sku, name }: Pick<Product, 'sku' | 'name'>): string {
  return sku ? `sku:${skuKey(sku)}` : `name:${fold(name)}`;
}

export function toProduct(row: ProductRow): Product {
  return {
    id: row.id,
    source: row.source,
    sku: row.sku,
    name: row.name,
    variant: row.variant,
    category: row.category,
    packSize: row.packSize,
    description: row.description,
    barcode: row.barcode,
    priceCents: row.priceCents,
    wholesaleCents: row.wholesaleCents,
    imageUrl: row.imageUrl,
    components: row.components ? (JSON.parse(row.components) as Component[]) : [],
    discontinued: Boolean(row.discontinued),
    shared: row.accountId === OPERATOR_ID,
  };
}

export function toProductRow(product: Product): Omit<ProductRow, 'accountId'> {
  const { shared, costFromDiscount, components, discontinued, ...columns } = product;
  return {
    matchKey: matchKeyOf(product),
    ...columns,
    search: productSearchText(product),
    categoryKey: fold(product.category ?? ''),
    barcodeKey: product.barcode && barcodeKey(product.barcode),
    components: components.length > 0 ? JSON.stringify(components) : null,
    discontinued: Number(discontinued),
  };
}

/** Rows as she sees them: the operator's with what she has said of them. */
export async function toHerProducts(books: Books, rows: readonly ProductRow[]): Promise<Product[]> {
  const products = rows.map(toProduct);
  const sharedIds = books.isOperator ? [] : products.filter(({ shared }) => shared).map(({ id }) => id);
  const choices = new Map(
    (await books.find('productChoices', 'productId', sharedIds)).map((row) => [row.productId, row]),
  );
  return products.map((product) => {
    const choice = product.shared && choices.get(product.id);
    if (!choice) return product;
    return {
      ...product,
      category: (choice.category ?? product.category) || null,
      packSize: choice.packSize ?? product.packSize,
      discontinued: product.discontinued || Boolean(choice.discontinued),
    };
  });
}

async function findBy(
  books: Books,
  column: 'id' | 'matchKey',
  values: Iterable<string>,
): Promise<Map<string, Product>> {
  const rows = new Map<string, ProductRow>();
  for (const row of await books.find('products', column, [...new Set(values)], [books.account.id, OPERATOR_ID])) {
    const key = row[column];
    const hidden = row.accountId === OPERATOR_ID && rows.has(key ?? '');
    if (key && row.matchKey && !hidden) rows.set(key, row);
  }
  const products = await toHerProducts(books, [...rows.values()]);
  return new Map(products.map((product) => [column === 'id' ? product.id : matchKeyOf(product), product]));
}

/** Products by id, her own row before the operator's. Deleted and unknown ones are left out. */
export function findProducts(books: Books, ids: Iterable<string>): Promise<Map<string, Product>> {
  return findBy(books, 'id', ids);
}

/** A shared product is left out where a row of hers has its id: that row hides it, also under another SKU. */
export async function findProductsByKey(books: Books, matchKeys: Iterable<string>): Promise<Map<string, Product>> {
  const products = await findBy(books, 'matchKey', matchKeys);
  if (books.isOperator) return products;
  const sharedIds = [...products.values()].filter(({ shared }) => shared).map(({ id }) => id);
  const hidden = new Set((await books.find('products', 'id', sharedIds)).map(({ id }) => id));
  return new Map([...products].filter(([, { id }]) => !hidden.has(id)));
}

export async function loadProduct(books: Books, id: string): Promise<Product> {
  const product = (await findProducts(books, [id])).get(id);
  if (product) return product;
  const [deleted] = await books.find('products', 'id', [id], [books.account.id, OPERATOR_ID]);
  throw new Gone(`${found(deleted, 'product').name} was deleted from your catalog.`);
}

/** Those of some products that her catalog lists: a shared one is hidden by one of hers with the same SKU. */
export async function findListedProducts(books: Books, ids: Iterable<string>): Promise<Product[]> {
  const products = [...(await findProducts(books, ids)).values()];
  const sharedKeys = products.filter(({ shared }) => shared).map(matchKeyOf);
  const taken = new Set((await books.find('products', 'matchKey', sharedKeys)).map(({ matchKey }) => matchKey));
  return products.filter((product) => !product.shared || !taken.has(matchKeyOf(product)));
}

/** The listed products that have any of some barcodes, by `barcodeKey`. Only data from before the rule has two for one. */
export async function findProductsByBarcode(
  books: Books,
  barcodes: readonly string[],
): Promise<Map<string, Product[]>> {
  const keys = new Set(barcodes.map(barcodeKey));
  const rows = await books.find('products', 'barcodeKey', [...keys], [books.account.id, OPERATOR_ID]);
  const listed = await findListedProducts(
    books,
    rows.map(({ id }) => id),
  );
  const keyOf = ({ barcode }: Product): string => barcodeKey(barcode ?? '');
  return groupBy(
    listed.filter((product) => keys.has(keyOf(product))),
    keyOf,
  );
}
