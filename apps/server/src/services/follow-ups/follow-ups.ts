import type { FollowUp, FollowUpInput, FollowUpOutcome, FollowUpQuery, Page } from '@direct-sales/contract';
import { InvalidInput, shiftDay } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { pageOfRows, readPage } from '../../db/paging';
import { found } from '../../errors';
import { newId } from '../../ids';
import { iso } from '../../time';
import { findProducts, loadProduct } from '../catalog/product-rows';
import { loadContact } from '../contacts/contacts';
import { contactIdIn, isDue, openFollowUps, withDueDays, type OpenFollowUp, type StoredFollowUp } from './open';

const DAYS_AHEAD = 14;
/** Sorts after every date. */
const NO_DAY = '9999';

async function describe(books: Books, followUps: readonly OpenFollowUp[]): Promise<FollowUp[]> {
  const rows = followUps.map(({ row }) => row);
  const people = await books.find('contacts', 'id', [...new Set(rows.map((row) => row.contactId))]);
  const contacts = new Map(people.map((contact) => [contact.id, contact]));
  const products = await findProducts(books, new Set(rows.flatMap((row) => row.productId ?? [])));
  return followUps.flatMap(({ row, dueOn }) => {
    const { id, contactId, kind, status, about, putOffTo, productId, note, closedAt } = row;
    const contact = contacts.get(contactId);
    if (!contact) return [];
    const { name, phone, email } = contact;
    return {
      ...{ id, contactId, name, phone, email, kind, status, about, dueOn, putOffTo, productId, note },
      productName: products.get(productId ?? '')?.name ?? null,
      closedAt: closedAt === null ? null : iso(closedAt),
    };
  });
}

async function listClosed(books: Books, query: FollowUpQuery): Promise<Page<FollowUp>> {
  let rows = books.select('followUps').selectAll().where('closedAt', 'is not', null);
  if (query.contactId) rows = rows.where('contactId', '=', query.contactId);
  const page = await readPage(rows, { by: { closedAt: 'int', id: 'text' }, descending: true }, query);
  return { ...page, items: await describe(books, await withDueDays(books, page.items)) };
}

export async function listFollowUps(books: Books, query: FollowUpQuery): Promise<Page<FollowUp>> {
  const { view, contactId } = query;
  if (view === 'closed') return listClosed(books, query);
  const { today } = books;
  const open = await openFollowUps(books, { through: view === 'due' ? today : shiftDay(today, DAYS_AHEAD), contactId });
  const shown = open.filter((followUp) => view === 'open' || isDue(followUp, today) === (view === 'due'));
  const page = pageOfRows(shown, ({ dueOn, row }) => `${dueOn ?? NO_DAY} ${row.id}`, query, view === 'due');
  return { ...page, items: await describe(books, page.items) };
}

/** Asking for a product again changes the note of the one that waits. */
export async function createFollowUp(tx: Transaction, input: FollowUpInput): Promise<FollowUp> {
  const { dueOn, productId = null, note = null } = input;
  const { id: contactId } = await loadContact(tx, input.contactId, { evenIfMerged: true });
  if (productId) await loadProduct(tx, productId);
  if (dueOn && dueOn < tx.today) throw new InvalidInput('dueOn', 'Choose today or a later day.');
  const hers = tx.select('followUps').selectAll().where('contactId', '=', contactId).where('status', '=', 'open');
  const waiting = productId ? await hers.where('productId', '=', productId).executeTakeFirst() : undefined;
  const row: StoredFollowUp = {
    ...{ id: waiting?.id ?? newId(), contactId, productId, note: note ?? waiting?.note ?? null },
    ...{ kind: productId ? 'backInStock' : 'date', about: dueOn ?? tx.today },
    ...{ status: 'open', putOffTo: null, askedAt: productId ? tx.now : null, closedAt: null },
  };
  await tx.upsert('followUps', ['id'], [row]);
  return found((await describe(tx, await withDueDays(tx, [row])))[0], 'follow-up');
}

async function loadFollowUp(books: Books, id: string): Promise<StoredFollowUp> {
  const [stored] = await books.find('followUps', 'id', [id]);
  const contactId = contactIdIn(id);
  if (stored || !contactId) return found(stored, 'follow-up');
  const open = await openFollowUps(books, { through: shiftDay(books.today, DAYS_AHEAD), contactId });
  return found(open.find(({ row }) => row.id === id)?.row, 'follow-up');
}

export async function markFollowUp(tx: Transaction, id: string, outcome: FollowUpOutcome): Promise<void> {
  const row = await loadFollowUp(tx, id);
  const { status, putOffTo = row.putOffTo } = outcome;
  const isUntouched = status === 'open' && putOffTo === null && contactIdIn(id) !== undefined;
  const closedAt = status === 'open' ? null : tx.now;
  const askedAt = row.productId && row.closedAt !== null ? tx.now : row.askedAt;
  if (isUntouched) await tx.delete('followUps').where('id', '=', id).execute();
  else await tx.upsert('followUps', ['id'], [{ ...row, status, putOffTo, askedAt, closedAt }]);
}
