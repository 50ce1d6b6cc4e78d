import type { PartySummary } from '@direct-sales/contract';
import { Conflict, dayStart, nameSearchText, searchText, shiftDay, type CreditRule } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import type { PartyRow } from '../../db/tables/parties';
import { found, Gone } from '../../errors';
import { digest } from '../../ids';

export interface PartyRecord extends Omit<PartyRow, 'accountId' | 'search' | 'hostIds' | 'creditRule'> {
  hostIds: string[];
  creditRule: CreditRule;
}

/** Neither completed nor called off. A deleted party counts as called off. */
export const IS_OPEN = sql<SqlBool>`"completedAt" is null and "cancelledAt" is null`;

export const isOpen = (party: PartyRecord): boolean => party.completedAt === null && party.cancelledAt === null;

/** `so` ends the sentence of the refusal. */
export function assertOpen({ completedAt, cancelledAt }: PartyRecord, so: string): void {
  if (cancelledAt !== null) throw new Conflict('partyCancelled', `This party was called off, so ${so}.`);
  if (completedAt !== null) throw new Conflict('partyCompleted', `This party is over, so ${so}.`);
}

export function startsToday({ today, account }: Books): RawBuilder<SqlBool> {
  const [from, to] = [today, shiftDay(today, 1)].map((day) => dayStart(day, account.settings.timeZone));
  return sql`"startsAt" >= ${from} and "startsAt" < ${to}`;
}

export function toPartyRecord({ accountId, search, hostIds, creditRule, ...row }: PartyRow): PartyRecord {
  return { ...row, hostIds: JSON.parse(hostIds) as string[], creditRule: JSON.parse(creditRule) as CreditRule };
}

export function statusOf(party: PartyRecord, now: number): PartySummary['status'] {
  if (party.cancelledAt !== null) return 'cancelled';
  if (party.completedAt !== null) return 'completed';
  return party.startedEarly || party.startsAt <= now ? 'active' : 'upcoming';
}

export function rsvpPath({ token }: PartyRecord): string {
  return `/rsvp/${token}`;
}

/** What makes the address of a host's page hers alone. */
export function hostKeyOf({ hostSecret }: PartyRecord, contactId: string): string {
  return digest(`${hostSecret} ${contactId}`).slice(0, 24);
}

export const hostPagePath = (token: string, key: string): string => `/host/${token}/${key}`;

export async function loadParty(books: Books, id: string, { evenIfDeleted = false } = {}): Promise<PartyRecord> {
  const row = found((await books.find('parties', 'id', [id]))[0], 'party');
  if (row.deleted && !evenIfDeleted) throw new Gone(`The party ${row.title} was deleted.`);
  return toPartyRecord(row);
}

export async function loadHostedParties(books: Books, contactId: string): Promise<PartyRecord[]> {
  const rows = books.select('parties').selectAll().where('hostIds', 'like', `%"${contactId}"%`);
  return (await rows.execute()).map(toPartyRecord);
}

/** The parties that were booked from one, soonest first. */
export async function loadBookings(books: Books, partyId: string): Promise<PartyRecord[]> {
  const rows = await books.find('parties', 'bookedFromId', [partyId]);
  return rows.map(toPartyRecord).sort((a, b) => a.startsAt - b.startsAt);
}

export async function storeParty(tx: Transaction, party: PartyRecord): Promise<PartyRecord> {
  const { hostIds, creditRule, title, location } = party;
  const hostNames = (await tx.find('contacts', 'id', hostIds)).map(({ name }) => nameSearchText(name));
  const json = { hostIds: JSON.stringify(hostIds), creditRule: JSON.stringify(creditRule) };
  // A party lists its bookings, so the one that this was booked from, and now is, changes with it.
  const [before] = await tx.find('parties', 'id', [party.id]);
  for (const id of [before?.bookedFromId, party.bookedFromId]) if (id) tx.markChanged('parties', id);
  await tx.upsert('parties', ['id'], [{ ...party, ...json, search: searchText(title, ...hostNames, location) }]);
  return party;
}
