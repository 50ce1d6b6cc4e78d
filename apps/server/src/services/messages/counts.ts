import type { Books } from '../../db/books';

export async function countMessagesToSend(_books: Books): Promise<number> {
  return 0;
}
