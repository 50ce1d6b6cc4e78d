import type { RsvpForm, RsvpResponse } from '@direct-sales/contract';
import { detailKeysOf, phoneKeyOf } from '@direct-sales/domain';
import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import type { RsvpRow } from '../../db/tables/parties';
import { found } from '../../errors';
import { digest, newSecret } from '../../ids';
import { assertRoomForVisitors } from '../accounts/room';
import { findOrCreateContact } from '../contacts/contacts';
import { withdrawMessages } from '../messages/queue';
import { notify } from '../notifications/notifications';
import { loadGuests } from './guest-rows';
import { insertAnswers, setResponse } from './guests';
import { assertOpen, loadParty, type PartyRecord } from './party-rows';

export interface Invitation {
  books: Books;
  party: PartyRecord;
}

export interface Answer extends Invitation {
  rsvp: RsvpRow;
  /** The form was filled in again for this guest, and that answer stands. */
  superseded: boolean;
}

const SAID: Record<RsvpResponse, string> = { yes: 'is coming to', maybe: 'may come to', no: 'cannot come to' };

/** The party whose public form is at this token. */
export async function openInvitation(app: App, token: string, origin: string): Promise<Invitation> {
  const parties = app.database.reader.selectFrom('parties').select(['accountId', 'id']);
  const { accountId, id } = found(await parties.where('token', '=', token).executeTakeFirst(), 'party');
  const books = await openBooks(app, accountId, origin);
  return { books, party: await loadParty(books, id, { evenIfDeleted: true }) };
}

/** The RSVP whose private link ends in this token. */
export async function openAnswer(app: App, token: string, origin: string): Promise<Answer> {
  const rsvps = app.database.reader.selectFrom('rsvps').selectAll();
  const rsvp = found(await rsvps.where('tokenHash', '=', digest(token)).executeTakeFirst(), 'RSVP');
  const books = await openBooks(app, rsvp.accountId, origin);
  const [guest] = await loadGuests(books, rsvp.partyId, rsvp.contactId);
  const party = await loadParty(books, rsvp.partyId, { evenIfDeleted: true });
  return { books, rsvp, party, superseded: guest?.latestId !== rsvp.id };
}

async function loadOpenParty(books: Books, id: string): Promise<PartyRecord> {
  const party = await loadParty(books, id, { evenIfDeleted: true });
  assertOpen(party, 'it takes no more answers');
  return party;
}

/**
 * Stores an answer and gives the token of its private link. Typing an address proves nothing, so an earlier answer
 * of the same person's is neither changed nor revealed, though the later one stands. Only the same form, posted twice as it was, counts once.
 */
export async function answerInvitation(tx: Transaction, partyId: string, form: RsvpForm): Promise<string> {
  const { name, email = null, phone = null, response, key = newSecret() } = form;
  const party = await loadOpenParty(tx, partyId);
  const token = digest(JSON.stringify([partyId, key, name, email, phone])).slice(0, 24);
  const tokenHash = digest(token);
  const earlier = await tx.select('rsvps').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst();
  if (earlier) {
    await changeAnswer(tx, earlier, response);
    return token;
  }
  assertRoomForVisitors(tx);
  const contact = await findOrCreateContact(tx, { name, email, phone });
  const onCard = detailKeysOf(contact);
  const typed = {
    email: email && !onCard.includes(email) ? email : null,
    phone: phone && !onCard.includes(phoneKeyOf(phone)) ? phone : null,
  };
  const [listed] = await loadGuests(tx, partyId, contact.id);
  if (listed && response === 'no') await withdrawMessages(tx, ...listed.answerIds);
  await insertAnswers(tx, partyId, [{ contactId: contact.id, tokenHash, name, ...typed, response }]);
  await notify(tx, 'rsvp', partyId, `${name} ${SAID[response]} ${party.title}.`);
  return token;
}

export async function changeAnswer(tx: Transaction, rsvp: RsvpRow, response: RsvpResponse): Promise<void> {
  const party = await loadOpenParty(tx, rsvp.partyId);
  const guest = found((await loadGuests(tx, party.id, rsvp.contactId))[0], 'RSVP');
  await setResponse(tx, guest, rsvp.id, response);
  if (response === guest.response) return;
  await notify(tx, 'rsvp', party.id, `${rsvp.name} ${SAID[response]} ${party.title}.`);
}
