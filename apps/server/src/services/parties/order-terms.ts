import type { Books } from '../../db/books';
import { loadParty } from './party-rows';

/** What an order needs to know of its party. */
export async function partyTerms(books: Books, partyId: string): Promise<{ inPerson: boolean; completed: boolean }> {
  const { type, completedAt } = await loadParty(books, partyId, { evenIfDeleted: true });
  return { inPerson: type === 'inPerson', completed: completedAt !== null };
}
