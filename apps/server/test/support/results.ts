import type { ProfitEntry, TakingsQuery } from '@direct-sales/contract';
import { profitLineSchema, sumOf } from '@direct-sales/domain';
import { expect } from 'vitest';
import type { Shop } from './shop';

/** The net profit, each of whose lines must equal what is behind it. */
export async function profitOf(shop: Shop, query: TakingsQuery = {}) {
  const profit = await shop.call('getProfit', { query });
  for (const line of profitLineSchema.options) {
    const entries: ProfitEntry[] = [];
    let cursor: string | undefined;
    do {
      const page = await shop.call('listProfitEntries', { query: { ...query, line, cursor, limit: 10 } });
      entries.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(
      sumOf(entries, ({ cents }) => cents),
      line,
    ).toBe(profit.lines[line]);
  }
  return profit;
}

/** A year's summary, whose stock must add up. */
export async function yearOf(shop: Shop, year: number) {
  const summary = await shop.call('getYearSummary', { query: { year } });
  const { openingCents, lines, closingCents } = summary.stock;
  expect(openingCents + sumOf(Object.values(lines), (cents) => cents)).toBe(closingCents);
  return summary;
}

export const nonZero = (lines: Record<string, number>) =>
  Object.fromEntries(Object.entries(lines).filter(([, cents]) => cents !== 0));
