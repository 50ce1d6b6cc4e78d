import type { Order } from '@direct-sales/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Books } from '../../db/books';
import type { Sort } from '../../db/paging';
import type { Tables } from '../../db/tables';
import { pagesOf } from '../exports/pages';
import { ORDER, toOrder } from './order-rows';

/* An order can take megabytes, so many of them are never held whole at once. */

export const ORDER_BYTES = sql<number>`octet_length(orders.document)`;
export const BY_NUMBER: Sort = { by: { number: 'int' }, bytes: ORDER_BYTES };
const BY_ID: Sort = { by: { id: 'text' }, bytes: ORDER_BYTES };

export type OrderHead = Omit<Order, 'lines'>;
type Orders = SelectQueryBuilder<Tables, 'orders', object>;

/** The size of the order that a row of another table belongs to. */
export function orderBytesOf(table: 'invoices' | 'requests'): RawBuilder<number> {
  return sql`(select ${ORDER_BYTES} from orders
    where orders."accountId" = ${sql.ref(`${table}.accountId`)} and orders.id = ${sql.ref(`${table}.orderId`)})`;
}

/** The orders that a query finds, oldest first unless told. */
export async function* eachOrder(orders: Orders, sort = BY_NUMBER): AsyncGenerator<Order> {
  for await (const rows of pagesOf(orders.select(['id', 'number', ...ORDER]), sort)) yield* rows.map(toOrder);
}

export async function readHeads(orders: Orders, sort?: Sort): Promise<OrderHead[]> {
  const heads: OrderHead[] = [];
  for await (const { lines, ...head } of eachOrder(orders, sort)) heads.push(head);
  return heads;
}

/** Some orders without their lines. */
export async function findHeads(books: Books, ids: Iterable<string>): Promise<Map<string, OrderHead>> {
  const wanted = [...new Set(ids)];
  const heads = wanted.length > 0 ? await readHeads(books.select('orders').where('id', 'in', wanted), BY_ID) : [];
  return new Map(heads.map((head) => [head.id, head]));
}
