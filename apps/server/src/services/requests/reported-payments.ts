import type { Page, ReportedPayment, ReportedPaymentQuery } from '@direct-sales/contract';
import { addReceivedPayment } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import type { ReportedPaymentRow } from '../../db/tables/requests';
import { found, Gone } from '../../errors';
import { iso } from '../../time';
import { findHeads } from '../orders/many-orders';
import { loadOrder } from '../orders/order-rows';
import { stampOf } from '../orders/save-order';
import { coverShortages } from '../orders/ways-out';
import { merchantOf } from '../payments/merchant';
import { newPayment } from '../payments/paying';
import { savePayment, type PaymentResult } from '../payments/settle';
import { dropReports, noteNotReceived } from './reports';

export async function listReportedPayments(books: Books, query: ReportedPaymentQuery): Promise<Page<ReportedPayment>> {
  let rows = books.select('reportedPayments').selectAll();
  if (query.orderId) rows = rows.where('orderId', '=', query.orderId);
  const page = await readPage(rows, { by: { id: 'text' } }, query);
  const orders = await findHeads(
    books,
    page.items.map(({ orderId }) => orderId),
  );
  return mapPage(page, ({ id, orderId, way, amountCents, at }) => {
    const { number, contactName, invoiceId, balanceCents } = found(orders.get(orderId), 'order');
    return { id, orderId, number, contactName, invoiceId, balanceCents, way, amountCents, at: iso(at) };
  });
}

async function loadReport(books: Books, id: string): Promise<ReportedPaymentRow> {
  const [report] = await books.find('reportedPayments', 'id', [id]);
  if (!report) throw new Gone('That payment was already answered or taken back. Its order shows what is paid.');
  return report;
}

/** The money has come, so units that were sold meanwhile become open-order, and what is too much is hers to refund. */
export async function recordReportedPayment(tx: Transaction, id: string): Promise<PaymentResult> {
  const { orderId, way, amountCents } = await loadReport(tx, id);
  const stored = await loadOrder(tx, orderId);
  const before = stored.status === 'awaitingPayment' ? await coverShortages(tx, orderId) : stored;
  const payment = newPayment(before, { method: 'other', label: way, amountCents }, iso(tx.now));
  const result = await savePayment(
    tx,
    before,
    addReceivedPayment(before, payment, merchantOf(tx), stampOf(tx)),
    payment,
  );
  if (before.status !== 'awaitingPayment') await dropReports(tx, orderId, id);
  return result;
}

export async function dismissReportedPayment(tx: Transaction, id: string): Promise<void> {
  const { orderId, amountCents } = await loadReport(tx, id);
  await dropReports(tx, orderId, id);
  await noteNotReceived(tx, orderId, amountCents);
}
