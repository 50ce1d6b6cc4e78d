import type { CreditBalance, CreditStatement, HostCredit, HostCreditInput } from '@direct-sales/contract';
import type { HostCreditQuery, Page, PageQuery, ResponseOf, Routes } from '@direct-sales/contract';
import { traceCredit, type Lot } from '@direct-sales/domain';
import { sql, type SqlBool } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import type { CreditEntryRow } from '../../db/tables/parties';
import { iso } from '../../time';
import { loadContact } from '../contacts/contacts';
import { loadHostedParties, loadParty } from '../parties/party-rows';
import { total } from '../reports/ledger';
import { listExpiring } from './expiry';
import { loadLedger, postEntry } from './ledger';

/** Worded as the index `contactsWithCredit` is. */
const HAS_CREDIT = sql<SqlBool>`("creditBalanceCents" <> 0 or "halfPriceItems" <> 0)`;

function toEntry(row: CreditEntryRow, lots?: Map<string, Lot>): Omit<HostCredit, 'auto'> {
  const { id, kind, contactId, partyId, orderId, amountCents, halfPriceItems, reason, at } = row;
  const redeemedCents = lots?.get(id)?.redeemed ?? 0;
  return { id, kind, contactId, partyId, orderId, amountCents, halfPriceItems, redeemedCents, reason, at: iso(at) };
}

export async function addHostCredit(tx: Transaction, input: HostCreditInput): Promise<HostCredit> {
  const { partyId = null, ...given } = input;
  const { id: contactId } = await loadContact(tx, input.contactId, { evenIfMerged: true });
  if (partyId) await loadParty(tx, partyId);
  return { ...toEntry(await postEntry(tx, { ...given, contactId, kind: 'manual', partyId })), auto: false };
}

export async function listHostCredits(books: Books, query: HostCreditQuery): Promise<Page<HostCredit>> {
  let rows = books.select('creditEntries').selectAll().where('kind', '!=', 'spend');
  if (query.partyId) rows = rows.where('partyId', '=', query.partyId);
  if (query.contactId) rows = rows.where('contactId', '=', query.contactId);
  const page = await readPage(rows, { by: { revision: 'int', id: 'text' } }, query);
  const lots = new Map<string, Map<string, Lot>>();
  for (const contactId of new Set(page.items.map((row) => row.contactId))) {
    lots.set(contactId, traceCredit(await loadLedger(books, contactId), 'amountCents'));
  }
  return mapPage(page, (row) => ({
    ...toEntry(row, lots.get(row.contactId)),
    auto: row.kind !== 'manual',
  }));
}

export async function creditStatement(books: Books, contactId: string): Promise<CreditStatement> {
  const { id, name, halfPriceItems } = await loadContact(books, contactId);
  const ledger = await loadLedger(books, contactId);
  const partyIds = books.select('creditEntries').select('partyId').where('contactId', '=', contactId);
  const parties = await books.select('parties').select(['id', 'title']).where('id', 'in', partyIds).execute();
  const titles = new Map<string | null, string>(parties.map((party) => [party.id, party.title]));
  const lots = traceCredit(ledger, 'amountCents');
  let balanceCents = 0;
  const lines = ledger.map((row) => {
    balanceCents += row.amountCents;
    const partyTitle = titles.get(row.partyId) ?? null;
    return { ...toEntry(row, lots), partyTitle, balanceCents };
  });
  const hosted = (await loadHostedParties(books, id)).filter(({ deleted }) => !deleted);
  const expiring = await listExpiring(books, id);
  return {
    ...{ id, name, balanceCents, halfPriceItems, expiring, lines: lines.reverse() },
    parties: hosted.sort((a, b) => b.startsAt - a.startsAt).map((party) => ({ id: party.id, title: party.title })),
  };
}

export async function listCreditBalances(books: Books, query: PageQuery): Promise<Page<CreditBalance>> {
  const rows = books.select('contacts').select(['id', 'search', 'name', 'creditBalanceCents', 'halfPriceItems']);
  const page = await readPage(rows.where(HAS_CREDIT), { by: { search: 'text', id: 'text' } }, query);
  return mapPage(page, ({ id, name, creditBalanceCents, halfPriceItems }) => ({
    ...{ id, name, halfPriceItems },
    balanceCents: creditBalanceCents,
  }));
}

export function creditTotals(books: Books): Promise<ResponseOf<Routes['getCreditTotals']>> {
  const sumAboveZero = (figure: string) => total(sql.raw(`case when ${figure} > 0 then ${figure} end`));
  return books
    .select('contacts')
    .select([
      sumAboveZero('"creditBalanceCents"').as('outstandingCents'),
      sumAboveZero('-"creditBalanceCents"').as('overdrawnCents'),
      sumAboveZero('"halfPriceItems"').as('halfPriceItems'),
    ])
    .where(HAS_CREDIT)
    .executeTakeFirstOrThrow();
}
