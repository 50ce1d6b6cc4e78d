import { z } from 'zod';
import { sumOf } from '../money';

export const profitLineSchema = z.enum([
  'goods',
  'shipping',
  'costOfGoods',
  'income',
  'expense',
  'mileage',
  'freight',
  'sample',
  'demo',
  'gift',
  'damaged',
  'counts',
  'loans',
  'personalUse',
]);
export type ProfitLine = z.infer<typeof profitLineSchema>;

/** What each line adds to her profit, so that a cost is negative. */
export type ProfitLines = Record<ProfitLine, number>;

export const PROFIT_LABELS: Record<ProfitLine, string> = {
  goods: 'Goods sold',
  shipping: 'Shipping charged',
  costOfGoods: 'Cost of goods sold',
  income: 'Other income',
  expense: 'Expenses',
  mileage: 'Mileage',
  freight: 'Wholesale freight',
  sample: 'Samples',
  demo: 'Demos',
  gift: 'Gifts and prizes',
  damaged: 'Damaged',
  counts: 'Counts and corrections',
  loans: 'Loans and trades settled',
  personalUse: 'Personal use',
};

/** B1: personal use is shown apart. */
export const NET_PROFIT_LINES = profitLineSchema.exclude(['personalUse']).options;

export function netProfitOf(lines: ProfitLines): number {
  return sumOf(NET_PROFIT_LINES, (line) => lines[line]);
}
