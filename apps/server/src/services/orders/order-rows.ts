import type { Order, OrderStatus } from '@direct-sales/domain';
import { changedColumns, type Books, type Transaction } from '../../db/books';
import { searchText } from '../../db/search';
import type { OrderRow } from '../../db/tables/orders';
import { found } from '../../errors';

export const OPEN_STATUSES: OrderStatus[] = ['draft', 'awaitingPayment', 'paid', 'fulfilling'];

export function toOrder({ document }: Pick<OrderRow, 'document'>): Order {
  return JSON.parse(document) as Order;
}

function queryColumns(order: Order): Omit<OrderRow, 'accountId' | 'document'> {
  const { id, number, kind, status, contactId, partyId, balanceCents } = order;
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
    balanceCents,
    createdAt: Date.parse(order.createdAt),
    search: searchText(`#${number}`, order.contactName, order.confirmationNumber, ...names),
  };
}

export function storeOrder(tx: Transaction, before: Order | null, after: Order): Promise<void> {
  const columns = queryColumns(after);
  const changed = [...changedColumns(columns, before && queryColumns(before)), 'document'];
  return tx.upsert('orders', before ? ['id'] : [], [{ ...columns, document: JSON.stringify(after) }], changed);
}

/** An order as it was last stored. */
export async function loadOrder(books: Books, id: string): Promise<Order> {
  const [row] = await books.find('orders', 'id', [id]);
  return toOrder(found(row, 'order'));
}

export async function findOrders(books: Books, ids: Iterable<string>): Promise<Map<string, Order>> {
  const rows = await books.find('orders', 'id', [...new Set(ids)]);
  return new Map(rows.map(toOrder).map((order) => [order.id, order]));
}
