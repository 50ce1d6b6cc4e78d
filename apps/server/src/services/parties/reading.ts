import type { Page, Party, PartyHost, PartyQuery, PartySummary } from '@direct-sales/contract';
import { NO_CREDIT, totalCredit, type CreditUse } from '@direct-sales/domain';
import { sql, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { matches } from '../../db/search';
import type { ContactRow } from '../../db/tables/contacts';
import { iso } from '../../time';
import { foreseeExpiry, salesShares } from '../credits/automatic';
import { loadPartyEntries } from '../credits/ledger';
import { listGiveaways } from './giveaways';
import { listOwedItems } from './owed-items';
import { hostKeyOf, hostPagePath, IS_OPEN, loadBookings, loadParty, rsvpPath, startsToday } from './party-rows';
import { isOpen, statusOf, toPartyRecord, type PartyRecord } from './party-rows';

type Hosts = Map<string, Pick<ContactRow, 'name' | 'creditBalanceCents' | 'halfPriceItems'>>;

async function findHosts(books: Books, parties: PartyRecord[]): Promise<Hosts> {
  const hostIds = [...new Set(parties.flatMap((party) => party.hostIds))];
  const hosts = books.select('contacts').select(['id', 'name', 'creditBalanceCents', 'halfPriceItems']);
  const rows = hostIds.length > 0 ? await hosts.where('id', 'in', hostIds).execute() : [];
  return new Map(rows.map((row) => [row.id, row]));
}

function toSummary(books: Books, party: PartyRecord, hosts: Hosts): PartySummary {
  const { id, type, title, location, onlineUrl, hostIds, creditRule, salesCents, paidOrders, bookedFromId } = party;
  return {
    ...{ id, type, title, location, onlineUrl, hostIds, creditRule, salesCents, paidOrders, bookedFromId },
    taxRateId: party.taxRateId,
    startsAt: iso(party.startsAt),
    completedAt: party.completedAt === null ? null : iso(party.completedAt),
    status: statusOf(party, books.now),
    hostNames: hostIds.map((hostId) => hosts.get(hostId)?.name ?? ''),
    rsvpUrl: books.origin + rsvpPath(party),
    urlIsPublic: books.originIsPublic,
  };
}

export async function describeParty(books: Books, party: PartyRecord): Promise<Party> {
  const booked = (await loadBookings(books, party.id)).filter(({ deleted }) => !deleted);
  const hosts = await findHosts(books, [party, ...booked]);
  const entries = await loadPartyEntries(books, party.id);
  const shares = salesShares(party);
  const bookedFrom = party.bookedFromId ? await loadParty(books, party.bookedFromId, { evenIfDeleted: true }) : null;
  const toHost = (contactId: string, place: number): PartyHost => {
    const posted = (kind: string): CreditUse =>
      totalCredit(entries.filter((entry) => entry.kind === kind && entry.contactId === contactId));
    const [auto, manual, host] = [shares[place] ?? NO_CREDIT, posted('manual'), hosts.get(contactId)];
    return {
      contactId,
      name: host?.name ?? '',
      autoCents: auto.amountCents,
      bookingCents: posted('booking').amountCents,
      manualCents: manual.amountCents,
      halfPriceItems: auto.halfPriceItems + manual.halfPriceItems,
      balanceCents: host?.creditBalanceCents ?? 0,
      balanceItems: host?.halfPriceItems ?? 0,
      pageUrl: books.origin + hostPagePath(party.token, hostKeyOf(party, contactId)),
    };
  };
  return {
    ...toSummary(books, party, hosts),
    hosts: party.hostIds.map(toHost),
    owedItems: await listOwedItems(books, party.id),
    giveaways: await listGiveaways(books, party.id),
    staysExpired: isOpen(party) ? await foreseeExpiry(books, party, bookedFrom) : [],
    bookedFromTitle: bookedFrom?.title ?? null,
    bookings: booked.map((one) => {
      const { id, title, startsAt, status, hostIds, hostNames } = toSummary(books, one, hosts);
      return { id, title, startsAt, status, hostIds, hostNames };
    }),
  };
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
  if (status === 'cancelled') rows = rows.where('cancelledAt', 'is not', null);

  const sort = { by: { startsAt: 'int', id: 'text' }, descending: open ? undefined : true } as const;
  const page = mapPage(await readPage(rows, sort, query), toPartyRecord);
  const hosts = await findHosts(books, page.items);
  return mapPage(page, (party) => toSummary(books, party, hosts));
}
