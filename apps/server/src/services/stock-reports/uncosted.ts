import type { TakingsQuery } from '@direct-sales/contract';
import type { Books } from '../../db/books';
import { countRows } from '../../db/count';
import { within } from '../reports/ledger';

/** S12: how many items among a period's sales still have no cost. */
export function countUncostedItems(books: Books, query: TakingsQuery): Promise<number> {
  const sold = books.select('sales').select('orderId').where(within(books, query));
  const items = books.select('uncostedOrders').select('productId').distinct().where('orderId', 'in', sold);
  return countRows(books.db.selectFrom(items.as('items')));
}
