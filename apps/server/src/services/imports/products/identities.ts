import { barcodeKey, type Product } from '@direct-sales/domain';
import { validate as isUuid } from 'uuid';
import type { Books } from '../../../db/books';
import { newId } from '../../../ids';
import { findProductsByBarcode, findProductsByKey, matchKeyOf } from '../../catalog/product-rows';
import { hasLostDigits, lostDigits, quoted, RowProblem } from '../values/text';
import type { Entry } from './cells';

type Holder = Pick<Product, 'id' | 'name'>;

/** Who has each id, SKU and barcode that a file names, in the books or in its earlier rows. */
export class Identities {
  private readonly usedIds = new Set<string>();
  private readonly keys = new Map<string, Holder>();
  private readonly barcodes = new Map<string, Holder>();

  constructor(private readonly books: Books) {}

  /** Reads what some rows need, each with its product if it has one. */
  async load(rows: [Entry, Product | undefined][]): Promise<void> {
    const { books } = this;
    const ids = rows.flatMap(([{ id }, before]) => (id && !before ? [id] : []));
    for (const { id } of await books.find('products', 'id', ids)) this.usedIds.add(id);
    const keys = rows.flatMap(([{ key, id }, before]) => (id || (before && key !== matchKeyOf(before)) ? [key] : []));
    for (const [key, holder] of await findProductsByKey(books, keys)) this.keys.set(key, holder);
    const barcodes = rows.flatMap(([{ cells }, before]) =>
      cells.barcode && cells.barcode !== before?.barcode ? [cells.barcode] : [],
    );
    for (const [key, [holder]] of await findProductsByBarcode(books, barcodes))
      if (holder) this.barcodes.set(key, holder);
  }

  /** Whether a row that matches nothing has the id of a product that she has deleted. */
  isDeleted({ id }: Entry): boolean {
    return this.usedIds.has(id);
  }

  /** A product of our export keeps its id in another account, so that the same file finds it there again. */
  idFor(entry: Entry): string {
    return isUuid(entry.id) && !this.isDeleted(entry) ? entry.id : newId();
  }

  holderOf(key: string): Holder | undefined {
    return this.keys.get(key);
  }

  /** Takes a barcode off a row where it has lost digits, or where another product has it. */
  dropUnusableBarcode({ cells, warnings }: Entry, before: Product | undefined): void {
    const { barcode } = cells;
    if (!barcode || barcodeKey(barcode) === barcodeKey(before?.barcode ?? '')) return;
    const holder = this.barcodes.get(barcodeKey(barcode));
    if (hasLostDigits(barcode)) warnings.push(lostDigits('Barcode', barcode));
    else if (holder) warnings.push(`${holder.name} already has the barcode ${quoted(barcode)}, so it is left out.`);
    else return;
    cells.barcode = undefined;
  }

  claim(product: Product): void {
    const holder = this.keys.get(matchKeyOf(product));
    if (holder && holder.id !== product.id) {
      throw new RowProblem(
        `${holder.name} already has ${product.sku ? `the SKU ${quoted(product.sku)}` : 'this name'}.`,
      );
    }
    this.keys.set(matchKeyOf(product), product);
    if (product.barcode) this.barcodes.set(barcodeKey(product.barcode), product);
  }
}
