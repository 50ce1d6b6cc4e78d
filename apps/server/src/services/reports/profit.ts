import type { Profit, TakingsQuery } from '@direct-sales/contract';
import { netProfitOf, stockLineOf, sumOf, type ExpenseKind, type StockEntry } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { Tally } from '../check/audit';
import { categoryTotals } from '../expenses/expense-rows';
import { loanResults } from '../loans/results';
import { uncostedItemsSold } from '../stock-reports/uncosted';
import { slicesOf, spanOf, total } from './ledger';
import { salesIn } from './sales';
import { sumPlaced } from './wholesale';

const COST_ENTRIES = ['used', 'count', 'correction'] as const satisfies StockEntry[];

/** The moves that are a cost or a gain. Those of a party all have a cause, by which its index finds them. */
export function selectCostMoves(
  books: Books,
  { partyId }: TakingsQuery,
): ReturnType<typeof books.select<'stockMoves'>> {
  const moves = books.select('stockMoves').where('entry', 'in', COST_ENTRIES);
  return partyId ? moves.where(sql<boolean>`cause is not null`) : moves;
}

async function stockCosts(books: Books, query: TakingsQuery): Promise<{ costs: Tally; uncosted: string[] }> {
  const [costs, uncosted] = [new Tally(), new Set<string>()];
  const uncostedId = sql<string | null>`case when "costMills" is null and delta <> 0 then "productId" end`;
  const sums = selectCostMoves(books, query)
    .select(['entry', 'cause', uncostedId.as('uncostedId'), total('valueCents').as('cents')])
    .groupBy(['entry', 'cause', uncostedId])
    .$narrowType<{ entry: (typeof COST_ENTRIES)[number] }>();
  for await (const slice of slicesOf(books, 'stockMoves', query)) {
    for (const row of await sums.where(slice).execute()) {
      const line = stockLineOf(row.entry, row.cause);
      costs.add(line, row.cents);
      if (row.uncostedId && line !== 'personalUse') uncosted.add(row.uncostedId);
    }
  }
  return { costs, uncosted: [...uncosted] };
}

async function loanGains(books: Books, query: TakingsQuery): Promise<number> {
  if (query.partyId) return 0;
  const { start, end } = spanOf(books, query);
  const { incomeCents, expenseCents } = await loanResults(books, start, end);
  return incomeCents - expenseCents;
}

/** B1. */
export async function profit(books: Books, query: TakingsQuery): Promise<Profit> {
  const sales = await salesIn(books, query);
  const categories = await categoryTotals(books, query);
  const entered = (kind: ExpenseKind): number => sumOf(categories, (each) => (each.kind === kind ? each.cents : 0));
  const { costs, uncosted } = await stockCosts(books, query);
  const lines = {
    goods: sales.goodsCents,
    shipping: sales.shippingCents,
    costOfGoods: 0 - sales.costCents,
    income: entered('income'),
    expense: 0 - entered('expense'),
    mileage: 0 - entered('mileage'),
    freight: 0 - (await sumPlaced(books, query, (order) => order.shippingCents)),
    sample: costs.of('sample'),
    demo: costs.of('demo'),
    gift: costs.of('gift'),
    damaged: costs.of('damaged'),
    counts: costs.of('counts'),
    loans: await loanGains(books, query),
    personalUse: costs.of('personalUse'),
  };
  const uncostedItems = new Set([...uncosted, ...(await uncostedItemsSold(books, query))]).size;
  return { netCents: netProfitOf(lines), lines, categories, uncostedItems };
}
