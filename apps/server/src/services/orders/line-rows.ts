import { isDeepStrictEqual } from 'node:util';
import type { Order } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';
import type { OrderLineRow } from '../../db/tables/orders';
import type { Audit } from '../check/audit';
import type { OrderFollower } from './follower';
import { OPEN_STATUSES } from './order-rows';

function lineRows({ id: orderId, lines }: Order): Omit<OrderLineRow, 'accountId'>[] {
  return lines.map(({ id, productId, qty, returnedQty, netCents, costCents }) => {
    return { orderId, id, productId, qty, returnedQty, netCents, costCents };
  });
}

function partRows({ id: orderId, lines }: Order): { orderId: string; productId: string }[] {
  const ids = new Set(lines.flatMap(({ components }) => components.map(({ productId }) => productId)));
  return [...ids].map((productId) => ({ orderId, productId }));
}

/** Keeps `orderLines` and `orderParts` equal to the order's document. */
export const followLines: OrderFollower = async (tx, before, after) => {
  for (const [table, rowsOf] of [
    ['orderLines', lineRows],
    ['orderParts', partRows],
  ] as const) {
    const [stored, rows] = [before ? rowsOf(before) : [], rowsOf(after)];
    if (isDeepStrictEqual(stored, rows)) continue;
    if (stored.length > 0) await tx.delete(table).where('orderId', '=', after.id).execute();
    await tx.insert(table, rows);
  }
};

/** The condition that an order has the product on it, by itself or in a bundle. */
export function hasProduct({ account }: Books, productId: string | RawBuilder<string>): RawBuilder<SqlBool> {
  const isIn = (table: 'orderLines' | 'orderParts') => sql`exists (select 1 from ${sql.table(table)}
    where "accountId" = ${account.id} and "orderId" = orders.id and "productId" = ${productId})`;
  return sql`(${isIn('orderLines')} or ${isIn('orderParts')})`;
}

export function openOrderWith(books: Books, productId: string): Promise<{ number: number } | undefined> {
  const open = books.select('orders').select('number').where('status', 'in', OPEN_STATUSES);
  return open.where(hasProduct(books, productId)).limit(1).executeTakeFirst();
}

export const auditLines: Audit = (books, compare) => {
  const expected = { lines: 0, qty: 0, netCents: 0 };
  return {
    seeOrder({ lines }) {
      for (const { qty, returnedQty, netCents } of lines) {
        expected.lines += 1;
        expected.qty += qty - returnedQty;
        expected.netCents += netCents;
      }
    },
    async finish() {
      const stored = await books
        .select('orderLines')
        .select([
          sql<number>`count(*)`.as('lines'),
          sql<number>`coalesce(sum(qty - "returnedQty"), 0)`.as('qty'),
          sql<number>`coalesce(sum("netCents"), 0)`.as('netCents'),
        ])
        .executeTakeFirstOrThrow();
      compare('The number of order lines', stored.lines, expected.lines);
      compare('The number of units on order lines', stored.qty, expected.qty);
      compare('The sum of order lines in cents', stored.netCents, expected.netCents);
    },
  };
};
