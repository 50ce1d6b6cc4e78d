import { PACE_MAX_DAYS, type Component } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { DAY } from '../../time';
import { total } from '../reports/ledger';

export async function unitsSold(books: Books): Promise<{ days: number; sold: Component[] }> {
  const sums = await books
    .select('stockMoves')
    .select(['productId', total('delta').as('delta')])
    .where('at', '>=', books.now - PACE_MAX_DAYS * DAY)
    .where('entry', '=', 'sale')
    .groupBy('productId')
    .execute();
  const sold = sums.filter(({ delta }) => delta < 0).map(({ productId, delta }) => ({ productId, qty: -delta }));
  return { days: PACE_MAX_DAYS, sold };
}
