import type { Page, Party, PartyHost, PartyQuery, PartySummary } from '@direct-sales/contract';
import { sql, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { matches } from '../../db/search';
import { iso } from '../../time';
import { shareOf, totalOf } from '../credits/automatic';
import { loadPartyEntries } from '../credits/ledger';
import { listOwedItems } from './owed-items';
import { IS_OPEN, rsvpPath, startsToday, statusOf, toPartyRecord, type PartyRecord } from './party-rows';

type Hosts = Map<string, { name: string; creditBalanceCents: number }>;

export async function findHosts(books: Books, hostIds: string[]): Promise<Hosts> {
  const hosts = books.select('contacts').select(['id', 'name', 'creditBalanceCents']);
  const rows = hostIds.length > 0 ? await hosts.where('id', 'in', [...new Set(hostIds)]).execute() : [];
  return new Map(rows.map((row) => [row.id, row]));
}

function toSummary(books: Books, party: PartyRecord, hosts: Hosts): PartySummary {
  const { token, startedEarly, deleted, startsAt, completedAt, ...shown } = party;
  return {
    ...shown,
    startsAt: iso(startsAt),
    completedAt: completedAt === null ? null : iso(completedAt),
    status: statusOf(party, books.now),
    hostNames: party.hostIds.map((id) => hosts.get(id)?.name ?? ''),
    rsvpUrl: books.origin + rsvpPath(party),
    urlIsPublic: books.originIsPublic,
  };
}

export async function describeParty(books: Books, party: PartyRecord): Promise<Party> {
  const hosts = await findHosts(books, party.hostIds);
  const byHand = (await loadPartyEntries(books, party.id)).filter(({ kind }) => kind === 'manual');
  const toHost = (contactId: string): PartyHost => {
    const auto = shareOf(party, contactId);
    const manual = totalOf(byHand.filter((entry) => entry.contactId === contactId));
    return {
      contactId,
      name: hosts.get(contactId)?.name ?? '',
      autoCents: auto.amountCents,
      manualCents: manual.amountCents,
      halfPriceItems: auto.halfPriceItems + manual.halfPriceItems,
      balanceCents: hosts.get(contactId)?.creditBalanceCents ?? 0,
    };
  };
  const owedItems = await listOwedItems(books, party.id);
  return { ...toSummary(books, party, hosts), hosts: party.hostIds.map(toHost), owedItems };
}

export async function listParties(books: Books, query: PartyQuery): Promise<Page<PartySummary>> {
  const { status, today } = query;
  const open = query.open || today || status === 'upcoming' || status === 'active';
  const started = sql<SqlBool>`("startedEarly" = 1 or "startsAt" <= ${books.now})`;
  let rows = books.select('parties').selectAll().where(matches('search', query.q));
  rows = open ? rows.where(IS_OPEN) : rows.where('deleted', '=', 0);
  if (today) rows = rows.where(startsToday(books));
  if (status === 'active') rows = rows.where(started);
  if (status === 'upcoming') rows = rows.where(sql<SqlBool>`not ${started}`);
  if (status === 'completed') rows = rows.where('completedAt', 'is not', null);

  const sort = { by: { startsAt: 'int', id: 'text' }, descending: open ? undefined : true } as const;
  const page = mapPage(await readPage(rows, sort, query), toPartyRecord);
  const hosts = await findHosts(
    books,
    page.items.flatMap((party) => party.hostIds),
  );
  return mapPage(page, (party) => toSummary(books, party, hosts));
}
