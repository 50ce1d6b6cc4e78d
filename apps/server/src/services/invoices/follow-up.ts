import { dayOf, nextReminderDay } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Transaction } from '../../db/books';
import { MAY_HAVE_GONE } from '../messages/queue';
import { loadOrder } from '../orders/order-rows';
import { loadReports, unreportedCents } from '../requests/reports';
import { loadInvoiceRow, saveInvoice } from './standing';
import { writeToCustomer } from './write-to-customer';

/** The first time zone to reach each new day. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

/** The invoices that are due a reminder, or have fallen overdue, in at least one time zone. */
export function invoicesToFollowUp({ database: { reader } }: App): Promise<{ accountId: string; id: string }[]> {
  const today = dayOf(Date.now(), EARLIEST_ZONE);
  const invoices = reader.selectFrom('invoices').select(['accountId', 'id']);
  return invoices
    .where('nextReminderOn', '<=', today)
    .union(invoices.where('status', '=', sql.lit('sent')).where('dueDate', '<', today))
    .execute();
}

/** However many reminder days have gone by, one reminder goes out, and the next is counted from today. */
export async function followUp(tx: Transaction, id: string): Promise<void> {
  const stored = await loadInvoiceRow(tx, id);
  const order = await loadOrder(tx, stored.orderId);
  // While a pending or reported payment covers the balance the reminder waits, and goes out if that comes to nothing.
  const dueCents = unreportedCents(order, await loadReports(tx, order.id));
  const isDueBy = (day: string): boolean => stored.nextReminderOn !== null && stored.nextReminderOn <= day;
  const reminds = isDueBy(tx.today) && dueCents > 0;
  const reminded = { lastReminderAt: tx.now, nextReminderOn: nextReminderDay(stored.dueDate, tx.today) };
  await saveInvoice(tx, reminds ? { ...stored, ...reminded } : stored, order);
  const { restoredAt, settings } = tx.account;
  const mayHaveGone = restoredAt !== null && isDueBy(dayOf(restoredAt, settings.timeZone));
  if (reminds) await writeToCustomer(tx, id, 'invoiceReminder', mayHaveGone ? MAY_HAVE_GONE : undefined);
}
