import { MAX_NAME_LENGTH } from '@direct-sales/contract';
import { barcodeKey, InvalidInput, madeSku, nameWithVariant, Refusal, type Product } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { countRows } from '../../db/count';
import { findProductsByBarcode, findProductsByKey, matchKeyOf } from './product-rows';

/* What tells one product from another: its name with its shade or size, its SKU and its barcode. */

export function withFullName(product: Product): Product {
  const name = nameWithVariant(product.name, product.variant);
  if (name.length > MAX_NAME_LENGTH) {
    throw new InvalidInput('name', `Keep the name and its shade or size to ${MAX_NAME_LENGTH} characters.`);
  }
  return { ...product, name };
}

export async function productWithSameKey(
  books: Books,
  product: Pick<Product, 'sku' | 'name'>,
): Promise<Product | undefined> {
  const key = matchKeyOf(product);
  return (await findProductsByKey(books, [key])).get(key);
}

export function duplicateSku(other: Product): Refusal {
  const message = `${other.name} already has this SKU.`;
  return new Refusal('duplicateSku', message, { sku: message });
}

/** Numbered after the products that she has ever had, so a deleted one's SKU is not given again. */
export async function newSku(books: Books): Promise<string> {
  for (let serial = (await countRows(books.select('products'))) + 1; ; serial += 1) {
    const sku = madeSku(serial);
    if (!(await productWithSameKey(books, { sku, name: '' }))) return sku;
  }
}

export async function assertBarcodeFree(books: Books, { id, barcode }: Product): Promise<void> {
  if (barcode === null) return;
  const holders = (await findProductsByBarcode(books, [barcode])).get(barcodeKey(barcode));
  const other = holders?.find((product) => product.id !== id);
  if (!other) return;
  const message = `${other.name} already has this barcode.`;
  throw new Refusal('duplicateBarcode', message, { barcode: message });
}
