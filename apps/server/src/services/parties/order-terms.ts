import type { Books } from '../../db/books';
import { found } from '../../errors';

/** What an order needs to know of its party. */
export async function partyTerms(books: Books, partyId: string): Promise<{ inPerson: boolean; completed: boolean }> {
  const row = await books.select('parties').select(['type', 'status']).where('id', '=', partyId).executeTakeFirst();
  const { type, status } = found(row, 'party');
  return { inPerson: type === 'inPerson', completed: status === 'completed' };
}
