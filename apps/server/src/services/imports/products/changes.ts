import { qtyAfterCount, recordCount, setMinimum, type Product } from '@direct-sales/domain';
import type { Transaction } from '../../../db/books';
import { storeProducts } from '../../catalog/products';
import { count } from '../../stock/counts';

/** What is to be written for one product. What stays as it is, is left out. */
export interface Change {
  before?: Product;
  after: Product;
  counted?: number;
  minQty?: number;
  /** Orders hold some of its units, and may lose them to the count. */
  isHeld?: boolean;
}

const NOTE = 'Imported from a file';

export async function storeChanges(tx: Transaction, changes: Change[]): Promise<void> {
  const stocked = changes.filter(({ counted, minQty }) => counted !== undefined || minQty !== undefined);
  await storeProducts(tx, changes, (shelves) => {
    for (const { after, counted, minQty, isHeld } of stocked) {
      const shelf = shelves.of(after.id);
      if (minQty !== undefined) setMinimum(shelf, minQty);
      if (counted === undefined || isHeld) continue;
      recordCount(shelf, tx.now, { delta: qtyAfterCount(shelf.stock, counted) - shelf.stock.qty, counted, note: NOTE });
    }
  });
  for (const { after, counted, isHeld } of stocked) {
    if (isHeld && counted !== undefined) await count(tx, { kind: 'count', productId: after.id, counted, note: NOTE });
  }
}
