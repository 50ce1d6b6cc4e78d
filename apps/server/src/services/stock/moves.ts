import type { AdjustmentInput, AdjustmentsInput, ListedMove, MoveQuery, Page, StockMove } from '@direct-sales/contract';
import { adjustStock, costOfUnits } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { found } from '../../errors';
import { iso } from '../../time';
import { loadProduct } from '../catalog/product-rows';
import { loadContact } from '../contacts/contacts';
import { loadParty } from '../parties/party-rows';
import { selectMoves } from './history';
import { changeShelves } from './shelves';
import type { NewMove } from './store-shelves';

export function toMove(row: NewMove): StockMove {
  const { id, productId, delta, reason, kind, entry, cause, counted, note, refId, orderNumber, costMills } = row;
  return {
    id,
    kind: kind === 'value' ? 'cost' : kind,
    ...{ productId, delta, reason, entry, cause, counted, note, refId, orderNumber },
    valueCents: costMills === null ? null : row.valueCents,
    costCents: costMills === null ? null : costOfUnits(costMills, 1),
    loanId: row.loanId,
    contactId: row.contactId,
    partyId: row.partyId,
    at: iso(row.at),
  };
}

/** The quantity that a move left behind: today's, less all that has moved since. */
async function balanceAfter(books: Books, { productId, at, id }: NewMove): Promise<number> {
  const since = selectMoves(books, productId)
    .select(sql<number>`coalesce(sum(delta), 0)`.as('moved'))
    .where(sql<boolean>`(at, id) > (${at}, ${id})`);
  const stock = books.select('stock').select(sql<number>`qty - (${since})`.as('balance'));
  return (await stock.where('productId', '=', productId).executeTakeFirst())?.balance ?? 0;
}

export async function listMoves(books: Books, query: MoveQuery): Promise<Page<ListedMove>> {
  const { productId } = query;
  const all = productId ? selectMoves(books, productId) : books.select('stockMoves');
  const rows = all.selectAll().where('kind', '!=', 'value');
  const page = await readPage(rows, { by: { at: 'int', id: 'text' }, descending: true }, query);
  if (productId && !page.items[0]) await loadProduct(books, productId);

  const idsIn = (column: 'contactId' | 'partyId'): string[] => [
    ...new Set(page.items.flatMap((row) => row[column] ?? [])),
  ];
  const contacts = new Map((await books.find('contacts', 'id', idsIn('contactId'))).map(({ id, name }) => [id, name]));
  const parties = new Map((await books.find('parties', 'id', idsIn('partyId'))).map(({ id, title }) => [id, title]));
  let next = productId && page.items[0] ? await balanceAfter(books, page.items[0]) : null;
  return mapPage(page, (row) => {
    const balance = next;
    if (next !== null) next -= row.delta;
    const contactName = contacts.get(row.contactId ?? '') ?? null;
    return { ...toMove(row), balance, contactName, partyTitle: parties.get(row.partyId ?? '') ?? null };
  });
}

export async function adjustMany(tx: Transaction, { lines, ...move }: AdjustmentsInput): Promise<StockMove[]> {
  if (move.contactId) await loadContact(tx, move.contactId);
  if (move.partyId) await loadParty(tx, move.partyId);
  const { moves } = await changeShelves(
    tx,
    lines.map(({ productId }) => productId),
    ({ of }) => {
      for (const { productId, delta } of lines) adjustStock(of(productId), { delta, ...move });
    },
  );
  return moves.filter(({ kind }) => kind === 'adjust').map(toMove);
}

export async function adjust(
  tx: Transaction,
  { productId, delta, kind, ...move }: AdjustmentInput,
): Promise<StockMove> {
  return found((await adjustMany(tx, { lines: [{ productId, delta }], ...move }))[0], 'move');
}
