import type { ResponseOf, Routes } from '@direct-sales/contract';
import { Conflict } from '@direct-sales/domain';
import { sql, type SqlBool } from 'kysely';
import type { App } from '../../app';
import type { Books, Transaction } from '../../db/books';
import type { RsvpRow } from '../../db/tables/parties';
import { DAY, HOUR } from '../../time';
import { loadContact, nameKeyOf } from '../contacts/contacts';
import { queueMessage, withdrawMessages } from '../messages/queue';
import { reminderOf } from './letters';
import { IS_OPEN, loadParty, type PartyRecord } from './party-rows';

/** Anyone can type any address into the public form, so the server mails only this many of those per party unasked. */
export const MOST_STRANGERS_MAILED = 20;

const HELD = 'Many new guests signed up for this party. Send this if you know who it is.';

type Guest = RsvpRow & { known: boolean };
type Reminded = ResponseOf<Routes['remindGuests']>;

/** Those who said yes or maybe. A guest whom she added is reached at her contact's details as they are today. */
async function loadExpected(books: Books, partyId: string): Promise<Guest[]> {
  const rows = await books
    .select('rsvps')
    .innerJoin('contacts', (join) =>
      join.onRef('contacts.accountId', '=', 'rsvps.accountId').onRef('contacts.id', '=', 'rsvps.contactId'),
    )
    .selectAll('rsvps')
    .select(['contacts.status', 'contacts.email as contactEmail', 'contacts.phone as contactPhone'])
    .where('partyId', '=', partyId)
    .where('response', '!=', 'no')
    .orderBy('rsvps.id')
    .execute();
  return rows.map(({ status, contactEmail, contactPhone, ...rsvp }) =>
    rsvp.tokenHash === null
      ? { ...rsvp, email: contactEmail, phone: contactPhone, known: true }
      : { ...rsvp, known: status !== 'lead' && rsvp.email === contactEmail },
  );
}

/** One reminder per address, however often it was entered, unless it has had one since `since`. */
async function remind(
  tx: Transaction,
  party: PartyRecord,
  guests: Guest[],
  { since, held = [] }: { since: number; held?: Guest[] },
): Promise<Reminded> {
  const addressOf = (guest: Guest): string => guest.email ?? nameKeyOf({ name: '', phone: guest.phone });
  const isReminded = ({ remindedAt }: Guest): boolean => remindedAt !== null && remindedAt >= since;
  const done = new Set(guests.filter(isReminded).map(addressOf));
  const due = guests.filter((guest) => !isReminded(guest) && (guest.email ?? guest.phone));
  const counts = { queued: 0, ready: 0 };
  if (due.length === 0) return counts;

  const ids = due.map(({ id }) => id);
  await withdrawMessages(tx, ...ids);
  await tx.update('rsvps').set({ remindedAt: tx.now }).where('partyId', '=', party.id).where('id', 'in', ids).execute();
  const reminder = reminderOf(tx, party);
  for (const guest of due) {
    if (done.has(addressOf(guest))) continue;
    done.add(addressOf(guest));
    const heldBecause = held.includes(guest) ? HELD : undefined;
    const { status } = await queueMessage(tx, {
      kind: 'partyReminder',
      to: guest,
      ...reminder,
      refId: guest.id,
      heldBecause,
    });
    counts[status === 'queued' ? 'queued' : 'ready'] += 1;
  }
  return counts;
}

export async function remindGuests(tx: Transaction, partyId: string, contactId?: string): Promise<Reminded> {
  const party = await loadParty(tx, partyId);
  if (contactId) await loadContact(tx, contactId);
  if (party.completedAt !== null) throw new Conflict('partyCompleted', 'This party is over, so it has no reminders.');
  const guests = (await loadExpected(tx, partyId)).filter((guest) => !contactId || guest.contactId === contactId);
  if (!guests.some(({ email, phone }) => email ?? phone)) {
    throw new Conflict('nobodyToRemind', 'A reminder needs a yes or a maybe, and an e-mail address or a phone number.');
  }
  return remind(tx, party, guests, { since: tx.now - HOUR });
}

/** The parties of every account that start within a day and have a guest still to remind. */
export function findPartiesToRemind({ database }: App): Promise<{ accountId: string; id: string }[]> {
  const now = Date.now();
  const hasGuestToRemind = sql<SqlBool>`exists (
    select 1 from rsvps where rsvps."accountId" = parties."accountId" and "partyId" = parties.id and response <> 'no'
    and ("remindedAt" is null or "remindedAt" < "startsAt" - ${sql.lit(DAY)}))`;
  return database.reader
    .selectFrom('parties')
    .select(['accountId', 'id'])
    .where(IS_OPEN)
    .where('startsAt', '>', now)
    .where('startsAt', '<=', now + DAY)
    .where(hasGuestToRemind)
    .execute();
}

export async function remindADayAhead(tx: Transaction, partyId: string): Promise<void> {
  const party = await loadParty(tx, partyId);
  const since = party.startsAt - DAY;
  if (party.completedAt !== null || party.startedEarly || since > tx.now) return;
  const guests = await loadExpected(tx, partyId);
  // Those who now say no keep their place in the count, so that changing answers cannot make room for more.
  const signUps = tx.select('rsvps').select('id').where('partyId', '=', partyId).where('tokenHash', 'is not', null);
  const known = new Set(guests.filter((guest) => guest.known).map(({ id }) => id));
  const strangers = (await signUps.where('email', 'is not', null).orderBy('id').execute()).filter(
    ({ id }) => !known.has(id),
  );
  const tooMany = new Set(strangers.slice(MOST_STRANGERS_MAILED).map(({ id }) => id));
  await remind(tx, party, guests, { since, held: guests.filter(({ id }) => tooMany.has(id)) });
}

export async function withdrawReminders(tx: Transaction, partyId: string): Promise<void> {
  const reminded = tx.select('rsvps').select('id').where('partyId', '=', partyId).where('remindedAt', 'is not', null);
  await withdrawMessages(tx, ...(await reminded.execute()).map(({ id }) => id));
}

/** For a party that has moved: what the guests were told no longer holds, so they are due a reminder again. */
export async function forgetReminders(tx: Transaction, partyId: string): Promise<void> {
  await withdrawReminders(tx, partyId);
  await tx.update('rsvps').set({ remindedAt: null }).where('partyId', '=', partyId).execute();
}
