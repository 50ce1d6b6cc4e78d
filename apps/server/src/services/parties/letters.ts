import type { Books } from '../../db/books';
import type { Letter, LetterWriter } from '../messages/letter';
import { loadParty, type PartyRecord } from './party-rows';
import { describeStart } from './public';

/** Nothing that a guest typed goes into the text, so the form cannot be used to write to someone. */
export function reminderOf(books: Books, party: PartyRecord): Omit<Letter, 'to'> {
  const lines = [
    `A reminder that ${party.title} is on ${describeStart(books, party.startsAt)}.`,
    party.location && `Where: ${party.location}`,
    party.onlineUrl && `Join online: ${party.onlineUrl}`,
    'If your plans have changed, just reply.',
    `See you there!\n${books.account.settings.displayName}`,
  ];
  return { subject: `Reminder: ${party.title}`, text: lines.filter(Boolean).join('\n\n') };
}

/** A guest whom she added is reached at her contact's details, and one who signed up at those that she typed. */
export const writePartyReminder: LetterWriter = async (books, rsvpId) => {
  const [rsvp] = await books.find('rsvps', 'id', [rsvpId]);
  if (!rsvp || rsvp.response === 'no') return null;
  const party = await loadParty(books, rsvp.partyId, { evenIfDeleted: true });
  if (party.deleted || party.completedAt !== null) return null;
  const [to] = rsvp.tokenHash === null ? await books.find('contacts', 'id', [rsvp.contactId]) : [rsvp];
  return to ? { to, ...reminderOf(books, party) } : null;
};
