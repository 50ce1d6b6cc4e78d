import type { MonthlySales, Sales, TakingsQuery } from '@direct-sales/contract';
import { periodOf, profitOf } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { total, within } from './ledger';

const MONTHS = 12;

export async function salesIn(books: Books, query: TakingsQuery): Promise<Sales> {
  const sums = await books
    .select('sales')
    .select([
      total('orders').as('orders'),
      total('goodsCents').as('goodsCents'),
      total('taxCents').as('taxCents'),
      total('shippingCents').as('shippingCents'),
      total('costCents').as('costCents'),
    ])
    .where(within(books, query))
    .executeTakeFirstOrThrow();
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
