import type { YearSummary } from '@direct-sales/contract';
import { periodOf } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { profit } from './profit';
import { stockSum } from './stock-sum';

export async function yearSummary(books: Books, year?: number): Promise<YearSummary> {
  const period = periodOf('year', year ? `${year}-01-01` : books.today);
  return { ...period, profit: await profit(books, period), stock: await stockSum(books, period) };
}
