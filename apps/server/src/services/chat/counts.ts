import type { Books } from '../../db/books';

export async function countUnreadChats(_books: Books): Promise<number> {
  return 0;
}
