import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { countRows } from '../../db/count';

export function countMessagesToSend(books: Books): Promise<number> {
  return countRows(books.select('outbox').where('status', '=', sql.lit('ready')));
}
