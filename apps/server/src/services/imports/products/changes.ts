import type { ProductChoices } from '@direct-sales/contract';
import { correctCost, groupBy, qtyAfterCount, recordCount, setMinimum, type Product } from '@direct-sales/domain';
import type { Transaction } from '../../../db/books';
import { updateProducts } from '../../catalog/choices';
import { storeProducts } from '../../catalog/products';
import { count } from '../../stock/counts';
import type { History } from './history';

/** What is to be written for one product. What stays as it is, is left out. */
export interface Change {
  before?: Product;
  after: Product;
  /** For a product of the operator's, which goes on following the price list. */
  choices?: ProductChoices;
  counted?: number;
  minQty?: number;
  /** What the units of a new product cost her. */
  costCents?: number;
  /** Orders hold some of its units, and may lose them to the count. */
  isHeld?: boolean;
  history?: History;
}

const NOTE = 'Imported from a file';

const movesStock = ({ counted, minQty }: Change): boolean => counted !== undefined || minQty !== undefined;

export async function storeChanges(tx: Transaction, changes: Change[]): Promise<void> {
  const stocked = changes.filter(movesStock);
  const written = changes.filter((change) => change.before !== change.after || movesStock(change));
  await storeProducts(tx, written, (shelves) => {
    for (const { after, counted, minQty, costCents, isHeld } of stocked) {
      const shelf = shelves.of(after.id);
      if (minQty !== undefined) setMinimum(shelf, minQty);
      if (counted === undefined || isHeld) continue;
      if (costCents !== undefined) correctCost(shelf, costCents);
      recordCount(shelf, tx.now, { delta: qtyAfterCount(shelf.stock, counted) - shelf.stock.qty, counted, note: NOTE });
    }
  });
  for (const { after, counted, isHeld } of stocked) {
    if (isHeld && counted !== undefined) await count(tx, { kind: 'count', productId: after.id, counted, note: NOTE });
  }
  for (const same of groupBy(changes, ({ choices }) => JSON.stringify(choices)).values()) {
    const [{ choices }] = same;
    if (choices)
      await updateProducts(
        tx,
        same.map(({ after }) => after.id),
        choices,
      );
  }
  await tx.upsert(
    'importHistories',
    ['productId'],
    changes.flatMap(({ after, history }) =>
      history ? [{ productId: after.id, history: JSON.stringify(history) }] : [],
    ),
  );
}
