import type { Books } from '../../db/books';
import type { Letter, LetterWriter } from '../messages/letter';
import { isExpected, loadGuests } from './guest-rows';
import { isOpen, loadParty, type PartyRecord } from './party-rows';
import { describeStart } from './public';

export type PartyLetterKind = 'partyReminder' | 'partyChanged' | 'partyCancelled';

/** Nothing that a guest typed goes into the text, so the form cannot be used to write to someone. */
export function letterOf(books: Books, party: PartyRecord, kind: PartyLetterKind): Omit<Letter, 'to'> {
  const { title, location, onlineUrl } = party;
  const when = describeStart(books, party.startsAt);
  const where = [location && `Where: ${location}`, onlineUrl && `Join online: ${onlineUrl}`];
  const signed = (closing: string): string => `${closing}\n${books.account.settings.displayName}`;
  const [subject, ...lines] = {
    partyReminder: [
      ...['Reminder', `A reminder that ${title} is on ${when}.`, ...where],
      ...['If your plans have changed, just reply.', signed('See you there!')],
    ],
    partyChanged: [
      ...['New plans', `Plans have changed: ${title} is on ${when}.`, ...where],
      ...['If that does not work for you, just reply.', signed('Hope to see you there!')],
    ],
    partyCancelled: [
      ...['Called off', `${title}, planned for ${when}, has been called off.`],
      ...['Any order that you have placed still stands.', signed('Sorry for the change of plans.')],
    ],
  }[kind];
  return { subject: `${subject}: ${title}`, text: lines.filter(Boolean).join('\n\n') };
}

/** The writer of one kind of message to a guest, who is named by one of her answers. */
export function partyLetterWriter(kind: PartyLetterKind): LetterWriter {
  return async (books, rsvpId) => {
    const [answer] = await books.find('rsvps', 'id', [rsvpId]);
    if (!answer) return null;
    const party = await loadParty(books, answer.partyId, { evenIfDeleted: true });
    const [to] = await loadGuests(books, party.id, answer.contactId);
    const holds = kind === 'partyCancelled' ? party.cancelledAt !== null : isOpen(party);
    return to && isExpected(to) && holds ? { to, ...letterOf(books, party, kind) } : null;
  };
}
