import { z } from 'zod';
import { Conflict } from '../errors';
import { freeOf, moveStock, owedOf, type Shelf, type Stock } from './shelf';

export const adjustmentCauseSchema = z.enum(['damaged', 'sample', 'personalUse', 'gift', 'correction']);
export type AdjustmentCause = z.infer<typeof adjustmentCauseSchema>;

/** What a count should find if the books are right. */
export function expectedCount({ qty, held }: Pick<Stock, 'qty' | 'held'>): number {
  return Math.max(qty, held);
}

/** The quantity that a count gives, from the item's level when it was made. What is owed stays owed. */
export function qtyAfterCount(level: Pick<Stock, 'qty' | 'held'>, counted: number): number {
  return counted - owedOf(level);
}

export function adjustStock(shelf: Shelf, delta: number): void {
  const free = freeOf(shelf.stock);
  if (-delta > free) {
    const held = shelf.stock.held > 0 ? ` (${shelf.stock.held} held for a part-paid order)` : '';
    throw new Conflict('notEnoughStock', `${shelf.name} has only ${free} to take off${held}.`);
  }
  moveStock(shelf, delta);
}
