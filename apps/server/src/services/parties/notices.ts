import { groupBy } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { DAY } from '../../time';
import { changeMessage, WAITING, WITHDRAWN, withdrawMessages } from '../messages/queue';
import { isExpected, loadGuests } from './guest-rows';
import type { PartyLetterKind } from './letters';
import { strangersBeyondLimit, writeToGuests } from './mailing';
import { isOpen, type PartyRecord } from './party-rows';

/** The answers whose message of one kind has not gone out yet. */
async function stillWaiting(books: Books, party: PartyRecord, kind: PartyLetterKind): Promise<string[]> {
  const answerIds = books.select('rsvps').select('id').where('partyId', '=', party.id);
  const messages = books.select('outbox').select('refId').where('refId', 'in', answerIds).where('kind', '=', kind);
  return (await messages.where('status', 'in', WAITING).execute()).map(({ refId }) => refId);
}

export async function hasUntoldChange(books: Books, party: PartyRecord): Promise<boolean> {
  return (await stillWaiting(books, party, 'partyChanged')).length > 0;
}

/** Two guests who turn out to be one person keep one of each message that waits for them. */
export async function withdrawRepeats(tx: Transaction, contactId: string): Promise<void> {
  const answers = await tx.find('rsvps', 'contactId', [contactId]);
  const partyOf = new Map(answers.map(({ id, partyId }) => [id, partyId]));
  const messages = await tx.find('outbox', 'refId', [...partyOf.keys()]);
  const waiting = messages.filter(({ status }) => WAITING.includes(status));
  for (const [, ...repeats] of groupBy(waiting, ({ refId, kind }) => `${partyOf.get(refId)} ${kind}`).values())
    for (const { id } of repeats) await changeMessage(tx, id, WITHDRAWN);
}

/** Takes back every message about a party that has not gone out, and makes its guests due a reminder again. */
export async function withdrawAll(tx: Transaction, party: PartyRecord): Promise<void> {
  const answers = tx.update('rsvps').set({ remindedAt: null }).where('partyId', '=', party.id);
  await withdrawMessages(tx, ...(await answers.returning('id').execute()).map(({ id }) => id));
}

/** Writes to those who said yes or maybe, unless the party is long past and she is only mending her records. */
async function tell(tx: Transaction, party: PartyRecord, kind: PartyLetterKind, unaware: string[] = []): Promise<void> {
  await withdrawAll(tx, party);
  if (party.startsAt < tx.now - DAY) return;
  const guests = await loadGuests(tx, party.id);
  const told = guests.filter(({ answerIds }) => answerIds.some((id) => unaware.includes(id)));
  await writeToGuests(tx, party, kind, guests.filter(isExpected), { told, held: strangersBeyondLimit(guests) });
}

export async function tellOfChange(tx: Transaction, party: PartyRecord): Promise<void> {
  if (isOpen(party)) await tell(tx, party, 'partyChanged');
}

export function tellOfCancellation(tx: Transaction, party: PartyRecord): Promise<void> {
  return tell(tx, party, 'partyCancelled');
}

/** A guest who never heard that it was off need not hear that it is back on, unless it has `changed` too. */
export async function tellOfReturn(tx: Transaction, party: PartyRecord, changed: boolean): Promise<void> {
  await tell(tx, party, 'partyChanged', changed ? [] : await stillWaiting(tx, party, 'partyCancelled'));
}
