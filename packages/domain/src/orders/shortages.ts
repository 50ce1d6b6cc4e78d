import { findShortages, type Shortage } from '../stock/selling';
import { stockChange } from './footprint';
import { dueQty } from './lines';
import type { Order } from './model';
import { isSold } from './progress';

/** By product, the units that an order holds. */
export function heldUnits(order: Order | null | undefined): Map<string, number> {
  const held = new Map<string, number>();
  for (const change of order ? stockChange(null, order) : []) {
    held.set(change.productId, (held.get(change.productId) ?? 0) + change.held);
  }
  return held;
}

/**
 * The lines that free stock cannot cover when an order changes. What the order held before is its own to use, and units
 * that it had delivered before are no longer wanted.
 */
export function shortagesOfChange(
  before: Order | null,
  after: Order,
  freeUnits: (productId: string) => number,
): Shortage[] {
  const held = heldUnits(before);
  const deliveredBefore = new Map(before?.lines.map(({ id, deliveredQty }) => [id, deliveredQty]));
  const wanted = after.lines.flatMap((line) => {
    const handedNow = line.deliveredQty - (deliveredBefore.get(line.id) ?? 0);
    if (line.fulfillment === 'inventory') return [{ ...line, qty: dueQty(line) + handedNow }];
    const needsFreeUnits = line.fulfillment === 'openOrder' && !isSold(after);
    return needsFreeUnits ? [{ ...line, fulfillment: 'inventory' as const, qty: handedNow }] : [];
  });
  const drawnOn = new Set(
    stockChange(before, after).flatMap((change) => (change.fromShelf > 0 ? change.productId : [])),
  );
  return findShortages(wanted, (productId) =>
    drawnOn.has(productId) ? freeUnits(productId) + (held.get(productId) ?? 0) : Infinity,
  );
}
