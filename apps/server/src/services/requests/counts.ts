import type { Books } from '../../db/books';
import { countRows } from '../../db/count';

export function countRequests(books: Books): Promise<number> {
  return countRows(books.select('requests'));
}

export function countReportedPayments(books: Books): Promise<number> {
  return countRows(books.select('reportedPayments'));
}
