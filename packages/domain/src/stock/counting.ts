import { z } from 'zod';
import { Conflict } from '../errors';
import { freeOf, moveStock, owedOf, type Shelf, type Stock } from './shelf';

export const adjustmentCauseSchema = z.enum(['damaged', 'sample', 'personalUse', 'gift', 'correction']);
export type AdjustmentCause = z.infer<typeof adjustmentCauseSchema>;

/** What a count should find if the books are right. */
export function expectedCount({ qty, held }: Pick<Stock, 'qty' | 'held'>): number {
  return Math.max(qty, held);
}

/** The quantity that a count gives, when `movedSince` units have moved since it was made. What is owed stays owed. */
export function qtyAfterCount(stock: Pick<Stock, 'qty' | 'held'>, counted: number, movedSince = 0): number {
  const owedThen = movedSince === 0 ? owedOf(stock) : Math.max(0, movedSince - stock.qty);
  return counted - owedThen + movedSince;
}

export function adjustStock(shelf: Shelf, delta: number): void {
  const free = freeOf(shelf.stock);
  if (-delta > free) {
    const held = shelf.stock.held > 0 ? ` (${shelf.stock.held} held for a part-paid order)` : '';
    throw new Conflict('notEnoughStock', `${shelf.name} has only ${free} to take off${held}.`);
  }
  moveStock(shelf, delta);
}
