import type { InvoiceStatus } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { countRows } from '../../db/count';

export const UNPAID_STATUSES: InvoiceStatus[] = ['sent', 'overdue'];

export function countUnpaidInvoices(books: Books): Promise<number> {
  return countRows(books.select('invoices').where('status', 'in', UNPAID_STATUSES));
}
