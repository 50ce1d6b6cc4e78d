import type { Books } from '../../db/books';

export async function countUnpaidInvoices(_books: Books): Promise<number> {
  return 0;
}
