import type { MonthlySales, Sales, TakingsQuery } from '@direct-sales/contract';
import { periodOf, profitOf } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { slicesOf, total } from './ledger';

const MONTHS = 12;
const FIGURES = ['orders', 'goodsCents', 'taxCents', 'shippingCents', 'costCents'] as const;

export async function salesIn(books: Books, query: TakingsQuery): Promise<Sales> {
  const sums = { orders: 0, goodsCents: 0, taxCents: 0, shippingCents: 0, costCents: 0 };
  const rows = books.select('sales').select(FIGURES.map((figure) => total(figure).as(figure)));
  for await (const slice of slicesOf(books, 'sales', query)) {
    const part = await rows.where(slice).executeTakeFirstOrThrow();
    for (const figure of FIGURES) sums[figure] += part[figure];
  }
  return { ...sums, totalCents: sums.goodsCents + sums.taxCents + sums.shippingCents, profitCents: profitOf(sums) };
}

export async function monthlySales(books: Books): Promise<MonthlySales[]> {
  const months: MonthlySales[] = [];
  for (let back = MONTHS - 1; back >= 0; back--) {
    const period = periodOf('month', books.today, -back);
    months.push({ ...period, ...(await salesIn(books, period)) });
  }
  return months;
}
