import { z } from 'zod';
import type { AdjustmentCause, StockEntry } from '../stock/moves';
import { PROFIT_LABELS } from './profit';

/** B2: what lies between her opening and her closing stock, at cost. */
export const stockLineSchema = z.enum([
  'firstCounts',
  'purchases',
  'costOfGoods',
  'dropship',
  'deliveredUnpaid',
  'deliveredApart',
  'sample',
  'demo',
  'gift',
  'damaged',
  'personalUse',
  'counts',
  'loans',
  'revalued',
  'owedUnits',
  'owedCost',
  'rounding',
]);
export type StockLine = z.infer<typeof stockLineSchema>;

export const STOCK_LINE_LABELS: Record<StockLine, string> = {
  ...PROFIT_LABELS,
  firstCounts: 'Stock you had when first counted',
  purchases: 'Purchases',
  dropship: 'Dropship cost, never on your shelf',
  deliveredUnpaid: 'Delivered, not paid for in this year',
  deliveredApart: 'Paid for or returned this year, delivered in another',
  loans: 'Loans and trades',
  revalued: 'Costs you corrected',
  owedUnits: 'Change in units owed to customers',
  owedCost: 'Owed units that came at another cost',
  rounding: 'Rounding',
};

const LINE_OF_ENTRY = {
  opening: 'firstCounts',
  purchase: 'purchases',
  count: 'counts',
  correction: 'counts',
  loan: 'loans',
  revaluation: 'revalued',
  owed: 'owedCost',
  rounding: 'rounding',
} as const;

/** The line of a move that is no sale. A sale's value is set against its order in the sales ledger. */
export function stockLineOf(entry: Exclude<StockEntry, 'sale'>, cause: AdjustmentCause | null): StockLine {
  if (entry !== 'used') return LINE_OF_ENTRY[entry];
  return cause === null || cause === 'correction' ? 'counts' : cause;
}
