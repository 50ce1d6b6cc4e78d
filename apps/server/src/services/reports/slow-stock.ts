import type { SlowStock } from '@direct-sales/contract';
import { dayOf, sumOf, worthOf } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { DAY } from '../../time';
import { pagesOf } from '../exports/pages';
import { productNames } from './product-names';

const DAYS = 90;
const SHOWN = 50;

/** An item that was not on her shelf when those days began has not had its chance yet. */
export async function slowStock(books: Books): Promise<SlowStock> {
  const since = books.now - DAYS * DAY;
  const moves = sql`"stockMoves" where "accountId" = ${books.account.id} and "productId" = stock."productId"`;
  const stock = books
    .select('stock')
    .select([
      ...(['productId', 'qty', 'valueCents', 'needsCost'] as const),
      sql<number>`qty - coalesce((select sum(delta) from ${moves} and at >= ${since}), 0)`.as('qtyThen'),
      sql<number | null>`(select at from ${moves} and entry = 'sale' and delta < 0 order by at desc limit 1)`.as(
        'soldAt',
      ),
    ]);
  const slow = [];
  for await (const rows of pagesOf(stock, { by: { productId: 'text' } })) {
    slow.push(...rows.filter(({ qty, qtyThen, soldAt }) => qty > 0 && qtyThen > 0 && (soldAt ?? 0) < since));
  }

  const largest = slow.sort((a, b) => worthOf(b) - worthOf(a)).slice(0, SHOWN);
  const nameOf = await productNames(
    books,
    largest.map(({ productId }) => productId),
  );
  return {
    days: DAYS,
    itemCount: slow.length,
    costCents: sumOf(slow, worthOf),
    items: largest.map((item) => ({
      productId: item.productId,
      name: nameOf(item.productId).name,
      qty: item.qty,
      costCents: item.needsCost ? null : worthOf(item),
      lastSoldOn: item.soldAt === null ? null : dayOf(item.soldAt, books.account.settings.timeZone),
    })),
  };
}
