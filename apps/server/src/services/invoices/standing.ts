import {
  formatMoney,
  invoiceStatusOf,
  isUnpaidInvoice,
  nextReminderDay,
  payableCents,
  type Order,
} from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { InvoiceRow } from '../../db/tables/invoices';
import { found } from '../../errors';
import { withdrawMessages } from '../messages/queue';
import { notify, readNotifications } from '../notifications/notifications';
import { loadReports } from '../requests/reports';

export type StoredInvoice = Omit<InvoiceRow, 'accountId'>;

export async function loadInvoiceRow(books: Books, id: string): Promise<StoredInvoice> {
  return found(await books.select('invoices').selectAll().where('id', '=', id).executeTakeFirst(), 'invoice');
}

/** The one writer of invoices. It works out the status and the next reminder, and tells her what she must know. */
export async function saveInvoice(tx: Transaction, invoice: StoredInvoice, order: Order): Promise<StoredInvoice> {
  const { id, dueDate } = invoice;
  const status = invoiceStatusOf(order, dueDate, tx.today);
  const reminder = invoice.nextReminderOn ?? nextReminderDay(dueDate, tx.today);
  const saved = { ...invoice, status, nextReminderOn: isUnpaidInvoice(status) ? reminder : null };
  await tx.upsert('invoices', ['id'], [saved]);
  if (status === 'paid' || status === 'void' || (order.pendingCents > 0 && payableCents(order) === 0))
    await withdrawMessages(tx, id);

  const name = `Invoice #${order.number} for ${order.contactName}`;
  if (status === 'overdue' && invoice.status !== 'overdue') {
    const due = formatMoney(order.balanceCents);
    const isReported = (await loadReports(tx, order.id)).length > 0;
    const text = isReported ? `${due} is open, and a reported payment waits for you to record it` : `${due} is unpaid`;
    await notify(tx, 'invoiceOverdue', id, `${name} is overdue: ${text}.`);
  }
  if (status !== 'overdue' && invoice.status === 'overdue') await readNotifications(tx, id);
  return saved;
}
