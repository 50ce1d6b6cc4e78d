import { Conflict } from '../errors';
import { scale } from '../money';
import { moveStock } from './ledger';
import type { AdjustmentCause, Move } from './moves';
import { freeOf, handOut, owedOf, type Shelf, type Stock } from './shelf';

type Level = Pick<Stock, 'qty' | 'held'>;

/** What a count should find if the books are right. */
export function expectedCount({ qty, held }: Level): number {
  return Math.max(qty, held);
}

/** The quantity that a count gives, from the item's level when it was made. What is owed stays owed. */
export function qtyAfterCount(level: Level, counted: number): number {
  return counted - owedOf(level);
}

/**
 * An item as some counts will leave it, taken in the order that they were made. Each starts from the one before: units
 * that it found for buyers are set aside, and held units that it missed are held no longer.
 */
export function afterCounts<Item extends Level & { owed: number; setAside: number }>(
  item: Item,
  counts: readonly number[],
): Item {
  return counts.reduce((before, counted) => {
    const level = { qty: qtyAfterCount(before, counted), held: Math.min(before.held, counted) };
    const owed = owedOf(level);
    return { ...before, ...level, owed, setAside: before.setAside + before.owed - owed };
  }, item);
}

/** Books the difference that a count found. What an item's first count finds is opening stock, and no gain. */
export function recordCount(
  shelf: Shelf,
  at: number,
  move: Pick<Move, 'delta' | 'counted' | 'note' | 'dated'> & Partial<Pick<Move, 'valueCents'>>,
): void {
  const isOpening = shelf.stock.countedAt === null && move.delta >= 0;
  moveStock(shelf, { kind: 'count', entry: isOpening ? 'opening' : 'count', ...move });
  shelf.stock.countedAt = at;
}

/** What has been found or lost under one entry since a mistake was made, and so may have put it right already. */
export type Mended = Pick<Move, 'entry' | 'delta' | 'valueCents'>;

/** P14: undoing a mistake adds these units to what she has, or takes them off. As far as that is done, it is reversed. */
export function reverseMended(shelf: Shelf, units: number, mended: readonly Mended[]): void {
  const sign = Math.sign(units);
  handOut(
    units > 0 ? Math.min(units, freeOf(shelf.stock)) : -units,
    mended.filter(({ delta }) => sign * delta > 0),
    ({ delta }) => sign * delta,
    ({ entry, delta, valueCents }, share) =>
      moveStock(shelf, {
        kind: 'adjust',
        entry,
        cause: 'correction',
        delta: -sign * share,
        valueCents: 0 - sign * scale(Math.max(0, sign * valueCents), share, sign * delta),
        note: 'Your stock had already been put right for the mistake that was undone',
      }),
  );
}

export function assertFree({ name, stock }: Shelf, units: number): void {
  if (units <= freeOf(stock)) return;
  const held = stock.held > 0 ? ` (${stock.held} held for an unpaid order)` : '';
  throw new Conflict('notEnoughStock', `${name} has only ${freeOf(stock)} to take off${held}.`);
}

export function adjustStock(
  shelf: Shelf,
  move: Pick<Move, 'delta' | 'note' | 'contactId' | 'partyId'> & { cause: AdjustmentCause },
): void {
  assertFree(shelf, -move.delta);
  moveStock(shelf, { kind: 'adjust', entry: move.cause === 'correction' ? 'correction' : 'used', ...move });
}

/** A deleted product keeps nothing on the shelf. */
export function writeOffDeleted(shelf: Shelf): void {
  const delta = 0 - shelf.stock.qty;
  if (delta === 0) return;
  moveStock(shelf, { kind: 'adjust', entry: 'correction', cause: 'correction', delta, note: 'Product deleted' });
}
