import { isRequest, searchText, type Order, type OrderStatus } from '@direct-sales/domain';
import { sql } from 'kysely';
import { changedColumns, type Books, type Transaction } from '../../db/books';
import type { OrderRow } from '../../db/tables/orders';
import { found } from '../../errors';

export const OPEN_STATUSES: OrderStatus[] = ['draft', 'awaitingPayment', 'paid', 'fulfilling'];

/** What a query on `orders` selects for `toOrder`. The name is the contact's present one, and is not stored twice. */
export const ORDER = [
  'orders.document',
  sql<string | null>`coalesce((select name from contacts
    where contacts."accountId" = orders."accountId" and contacts.id = orders."contactId"), orders."visitorName")`.as(
    'contactName',
  ),
] as const;

type Selected = Pick<OrderRow, 'document'> & Pick<Order, 'contactName'>;

export function toOrderJson({ document, contactName }: Selected): string {
  return `{"contactName":${JSON.stringify(contactName)},${document.slice(1)}`;
}

export function toOrder(row: Selected): Order {
  return JSON.parse(toOrderJson(row)) as Order;
}

function queryColumns(order: Order): Omit<OrderRow, 'accountId' | 'document'> {
  const { id, number, kind, status, contactId, partyId } = order;
  const queued = kind === 'customer' && (status === 'paid' || status === 'fulfilling');
  const names = order.lines.slice(0, 30).map((line) => line.name);
  return {
    id,
    number,
    kind,
    status,
    queuePriority: queued ? order.priority : null,
    contactId,
    partyId,
    visitorName: order.request?.name ?? null,
    // A request is no debt.
    balanceCents: isRequest(order) ? 0 : order.balanceCents,
    createdAt: Date.parse(order.createdAt),
    search: searchText(`#${number}`, order.confirmationNumber, ...names),
  };
}

/** For `saveOrder`, for tidying contacts and for filling in an unknown cost, which move no stock or money. */
export function storeOrder(tx: Transaction, before: Order | null, after: Order): Promise<void> {
  const columns = queryColumns(after);
  const changed = [...changedColumns(columns, before && queryColumns(before)), 'document'];
  const document = JSON.stringify({ ...after, contactName: undefined });
  return tx.upsert('orders', before ? ['id'] : [], [{ document, ...columns }], changed);
}

/** An order as it was last stored. */
export async function loadOrder(books: Books, id: string): Promise<Order> {
  return toOrder(found(await books.select('orders').select(ORDER).where('id', '=', id).executeTakeFirst(), 'order'));
}

export async function findOrders(books: Books, ids: Iterable<string>): Promise<Map<string, Order>> {
  const wanted = [...new Set(ids)];
  const rows = wanted.length > 0 ? await books.select('orders').select(ORDER).where('id', 'in', wanted).execute() : [];
  return new Map(rows.map(toOrder).map((order) => [order.id, order]));
}
