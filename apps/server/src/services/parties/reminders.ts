import { Conflict } from '@direct-sales/domain';
import { sql, type SqlBool } from 'kysely';
import type { App } from '../../app';
import type { Transaction } from '../../db/books';
import { DAY, HOUR } from '../../time';
import { loadContact } from '../contacts/contacts';
import { MAY_HAVE_GONE, WAITING, WITHDRAWN } from '../messages/queue';
import { isExpected, loadGuests, type Guest } from './guest-rows';
import { addressOf, strangersBeyondLimit, writeToGuests, type Holding, type Written } from './mailing';
import { assertOpen, IS_OPEN, isOpen, loadParty, type PartyRecord } from './party-rows';

/** One reminder per address, unless it has had one since `since`. */
async function remind(
  tx: Transaction,
  party: PartyRecord,
  guests: Guest[],
  { since, ...holding }: Holding & { since: number },
): Promise<Written> {
  const isReminded = ({ remindedAt }: Guest): boolean => remindedAt !== null && remindedAt >= since;
  const due = guests.filter((guest) => !isReminded(guest) && addressOf(guest));
  const ids = due.flatMap(({ answerIds }) => answerIds);
  if (ids.length > 0) {
    const earlier = tx.update('outbox').where('refId', 'in', ids).where('kind', '=', 'partyReminder');
    await earlier.where('status', 'in', WAITING).set(WITHDRAWN).execute();
    await tx
      .update('rsvps')
      .set({ remindedAt: tx.now })
      .where('partyId', '=', party.id)
      .where('id', 'in', ids)
      .execute();
  }
  return writeToGuests(tx, party, 'partyReminder', due, { told: guests.filter(isReminded), ...holding });
}

export async function remindGuests(tx: Transaction, partyId: string, contactId?: string): Promise<Written> {
  const party = await loadParty(tx, partyId);
  if (contactId) await loadContact(tx, contactId);
  assertOpen(party, 'it has no reminders');
  const guests = (await loadGuests(tx, partyId, contactId)).filter(isExpected);
  if (!guests.some(addressOf)) {
    throw new Conflict('nobodyToRemind', 'A reminder needs a yes or a maybe, and an e-mail address or a phone number.');
  }
  return remind(tx, party, guests, { since: tx.now - HOUR });
}

/** The parties of every account that start within a day and may have a guest still to remind. */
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
  if (!isOpen(party) || party.startedEarly || since > tx.now) return;
  const guests = await loadGuests(tx, partyId);
  const allHeldBecause = since <= (tx.account.restoredAt ?? 0) ? MAY_HAVE_GONE : undefined;
  await remind(tx, party, guests.filter(isExpected), { since, held: strangersBeyondLimit(guests), allHeldBecause });
}
