import { invoiceOrderSchema, type Invoice, type InvoiceQuery, type Page } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { found } from '../../errors';
import { iso } from '../../time';
import { urlOfOrderPage } from '../links/order-page';
import { currentOrder } from '../orders/building';
import { orderBytesOf } from '../orders/many-orders';
import { findOrders } from '../orders/order-rows';
import { UNPAID_STATUSES } from './counts';
import { loadMessageStates } from './message-states';
import type { StoredInvoice } from './standing';

function selectInvoices(books: Books) {
  return books
    .select('invoices')
    .innerJoin('orderPages', (join) =>
      join
        .onRef('orderPages.accountId', '=', 'invoices.accountId')
        .onRef('orderPages.orderId', '=', 'invoices.orderId'),
    )
    .selectAll('invoices')
    .select('orderPages.secret');
}

function toInvoice(
  books: Books,
  row: StoredInvoice & { secret: string },
  order: Order,
  messageState: Invoice['messageState'],
): Invoice {
  const { id, orderId, status, fulfillment, dueDate, sentAt, lastReminderAt, nextReminderOn } = row;
  return {
    id,
    orderId,
    status,
    fulfillment,
    dueDate,
    sentAt: sentAt === null ? null : iso(sentAt),
    lastReminderAt: lastReminderAt === null ? null : iso(lastReminderAt),
    messageState,
    nextReminderOn,
    url: urlOfOrderPage(books, row),
    urlIsPublic: books.originIsPublic,
    ...invoiceOrderSchema.parse(order),
  };
}

export async function loadInvoice(books: Books, id: string): Promise<Invoice> {
  const row = found(await selectInvoices(books).where('id', '=', id).executeTakeFirst(), 'invoice');
  return toInvoice(books, row, await currentOrder(books, row.orderId), (await loadMessageStates(books, [id]))(id));
}

export async function listInvoices(books: Books, query: InvoiceQuery): Promise<Page<Invoice>> {
  let rows = selectInvoices(books);
  if (query.status) rows = rows.where('status', 'in', query.status === 'unpaid' ? UNPAID_STATUSES : [query.status]);
  const page = await readPage(rows, { by: { id: 'text' }, descending: true, bytes: orderBytesOf('invoices') }, query);
  const orders = await findOrders(
    books,
    page.items.map(({ orderId }) => orderId),
  );
  const stateOf = await loadMessageStates(
    books,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, (row) => toInvoice(books, row, found(orders.get(row.orderId), 'order'), stateOf(row.id)));
}
