import { barcodeKey } from './barcodes';
import type { Product } from './catalog';
import { cleanSku, fold } from './text';

/** PostgreSQL limits an index entry to about 2,700 bytes. */
const SEARCH_LENGTH = 600;
const MOST_WORDS = 8;

/** What a search looks through, and what lists sort by. */
export function searchText(...parts: (string | null)[]): string {
  return fold(parts.filter(Boolean).join(' '))
    .slice(0, SEARCH_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}

/** A record is found when its search text holds every one of these. */
export function searchWords(typed = ''): string[] {
  return fold(typed).split(' ').filter(Boolean).slice(0, MOST_WORDS);
}

export function hasWords(text: string, words: readonly string[]): boolean {
  return words.every((word) => text.includes(word));
}

export function productSearchText({ name, sku, barcode }: Pick<Product, 'name' | 'sku' | 'barcode'>): string {
  // The barcode's key holds the zeros that it may have lost.
  const key = barcode && barcodeKey(barcode);
  return searchText(name, sku, barcode && key?.endsWith(barcode) ? null : barcode, key);
}

/** A SKU as it is compared. */
export function skuKey(sku: string): string {
  return cleanSku(sku).toLowerCase();
}

/** Whether a scanned or typed code is the product's barcode or SKU. */
export function hasCode({ sku, barcode }: Pick<Product, 'sku' | 'barcode'>, code: string): boolean {
  return (barcode !== null && barcodeKey(barcode) === barcodeKey(code)) || (sku !== '' && skuKey(sku) === skuKey(code));
}

/** `hasCode` for going through many products. The `productSearchText` of most rules them out, which is far quicker. */
export function codeTest(code: string): (product: Pick<Product, 'sku' | 'barcode'>, text: string) => boolean {
  const [asBarcode, asSku] = [fold(barcodeKey(code)), fold(skuKey(code))];
  return (product, text) =>
    (text.includes(asBarcode) || text.includes(asSku) || text.length >= SEARCH_LENGTH - 1) && hasCode(product, code);
}
