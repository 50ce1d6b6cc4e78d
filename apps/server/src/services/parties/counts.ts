import type { Books } from '../../db/books';

export async function countTodaysParties(_books: Books): Promise<number> {
  return 0;
}
