import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { countRows } from '../../db/count';

/** The conversations that hold a message she has not read. */
export function countUnreadChats(books: Books): Promise<number> {
  return countRows(books.select('conversations').where('unread', '>', sql.lit(0)));
}
