import type { PartySummary } from '@direct-sales/contract';
import { dayStart, searchText, shiftDay, type CreditRule } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import type { PartyRow } from '../../db/tables/parties';
import { found } from '../../errors';

export interface PartyRecord extends Omit<PartyRow, 'accountId' | 'search' | 'hostIds' | 'creditRule'> {
  hostIds: string[];
  creditRule: CreditRule;
}

export const IS_OPEN = sql<SqlBool>`"completedAt" is null and deleted = 0`;

export function startsToday({ today, account }: Books): RawBuilder<SqlBool> {
  const [from, to] = [today, shiftDay(today, 1)].map((day) => dayStart(day, account.settings.timeZone));
  return sql`"startsAt" >= ${from} and "startsAt" < ${to}`;
}

export function toPartyRecord({ accountId, search, hostIds, creditRule, ...row }: PartyRow): PartyRecord {
  return { ...row, hostIds: JSON.parse(hostIds) as string[], creditRule: JSON.parse(creditRule) as CreditRule };
}

export function statusOf({ completedAt, startedEarly, startsAt }: PartyRecord, now: number): PartySummary['status'] {
  if (completedAt !== null) return 'completed';
  return startedEarly || startsAt <= now ? 'active' : 'upcoming';
}

export function rsvpPath({ token }: PartyRecord): string {
  return `/rsvp/${token}`;
}

export async function loadParty(books: Books, id: string, { evenIfDeleted = false } = {}): Promise<PartyRecord> {
  const row = await books.select('parties').selectAll().where('id', '=', id).executeTakeFirst();
  return toPartyRecord(found(row?.deleted && !evenIfDeleted ? null : row, 'party'));
}

export async function storeParty(tx: Transaction, party: PartyRecord): Promise<PartyRecord> {
  const { hostIds, creditRule, title, location } = party;
  const json = { hostIds: JSON.stringify(hostIds), creditRule: JSON.stringify(creditRule) };
  await tx.upsert('parties', ['id'], [{ ...party, ...json, search: searchText(title, location) }]);
  return party;
}
