import { sumOf } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { gainOfLoan } from './loan-rows';

/** S15, B1: what the loans and trades that closed from `from` until before `to` gained and lost. Both are positive. */
export async function loanResults(
  books: Books,
  from: number,
  to: number,
): Promise<{ incomeCents: number; expenseCents: number }> {
  const closed = books.select('loans').where('closedAt', '>=', from).where('closedAt', '<', to);
  const gains = await closed.select(gainOfLoan(books).as('cents')).execute();
  return {
    incomeCents: sumOf(gains, ({ cents }) => Math.max(0, cents)),
    expenseCents: sumOf(gains, ({ cents }) => Math.max(0, -cents)),
  };
}
