import { z } from 'zod';

export const adjustmentCauseSchema = z.enum(['damaged', 'sample', 'demo', 'personalUse', 'gift', 'correction']);
export type AdjustmentCause = z.infer<typeof adjustmentCauseSchema>;

/** What happened, as an item's history tells it. */
export const moveKindSchema = z.enum(['sale', 'putBack', 'arrival', 'count', 'adjust', 'cost', 'loan']);

/**
 * The line of the year's sum that a move's value belongs to. Over any period, the entries add up to the change in the
 * value of her stock.
 * - `opening`: what an item's first count found.
 * - `purchase`: what she paid for arrivals, less those undone.
 * - `sale`: what went out on customer orders, less what came back.
 * - `used`: given, damaged or used, as the move's cause says.
 * - `count`, `correction`: what was found or lost.
 * - `loan`: lent, borrowed, traded or given back, at cost. It is neither a sale nor a cost.
 * - `revaluation`: a cost that she corrected, or that a move dated in the past left without units.
 * - `owed`: what owed units came to cost, beside the cost frozen on their sale.
 * - `rounding`: cents that 0.1.0 rounded away. The ledger is in whole cents, and makes none.
 */
export const stockEntrySchema = z.enum([
  'opening',
  'purchase',
  'sale',
  'used',
  'count',
  'correction',
  'loan',
  'revaluation',
  'owed',
  'rounding',
]);
export type StockEntry = z.infer<typeof stockEntrySchema>;

/** One entry in an item's ledger. */
export interface Move {
  /** A `value` move changes no quantity and only keeps the sums whole, so the item's history leaves it out. */
  kind: z.infer<typeof moveKindSchema> | 'value';
  entry: StockEntry;
  delta: number;
  /** The exact change in the item's value; 0 until an unknown cost is filled in. */
  valueCents: number;
  /** Set on a move that is dated in the past, with the average cost of that time. */
  dated?: { at: number; costMills: number | null };
  cause?: AdjustmentCause;
  counted?: number;
  note?: string | null;
  contactId?: string | null;
  partyId?: string | null;
  loanId?: string;
}
