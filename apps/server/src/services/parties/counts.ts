import type { Books } from '../../db/books';
import { countRows } from '../../db/count';
import { IS_OPEN, startsToday } from './party-rows';

export function countTodaysParties(books: Books): Promise<number> {
  return countRows(books.select('parties').where(IS_OPEN).where(startsToday(books)));
}
