import type { TakingsQuery } from '@direct-sales/contract';
import type { Books } from '../../db/books';
import { slicesOf } from '../reports/ledger';

/** S12: the items among a period's sales that still have no cost. */
export async function uncostedItemsSold(books: Books, query: TakingsQuery): Promise<string[]> {
  const waiting = await books.select('uncostedOrders').select(['orderId', 'productId']).execute();
  if (waiting.length === 0) return [];
  const sold = new Set<string>();
  for await (const slice of slicesOf(books, 'sales', query)) {
    for (const { orderId } of await books.select('sales').select('orderId').where(slice).execute()) sold.add(orderId);
  }
  return [...new Set(waiting.filter(({ orderId }) => sold.has(orderId)).map(({ productId }) => productId))];
}
