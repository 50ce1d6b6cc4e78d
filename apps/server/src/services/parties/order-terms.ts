import type { Books } from '../../db/books';
import { HOUR } from '../../time';
import { isOpen, loadParty } from './party-rows';

/** After this long the guests have gone home, whether or not she has completed the party. */
const LONGEST_PARTY = 6 * HOUR;

export interface PartyTerms {
  inPerson: boolean;
  completed: boolean;
  /** Also true of a deleted party. */
  calledOff: boolean;
  /** A guest who orders now can still collect it at the party. */
  handsOver: boolean;
}

/** What an order needs to know of its party. */
export async function partyTerms(books: Books, partyId: string): Promise<PartyTerms> {
  const party = await loadParty(books, partyId, { evenIfDeleted: true });
  const inPerson = party.type === 'inPerson';
  return {
    inPerson,
    completed: party.completedAt !== null,
    calledOff: party.cancelledAt !== null,
    handsOver: inPerson && isOpen(party) && books.now < party.startsAt + LONGEST_PARTY,
  };
}
