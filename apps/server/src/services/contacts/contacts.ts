import type { Contact, ContactInput, ContactQuery, NewContact, Page } from '@direct-sales/contract';
import { contactSearchQuery, findSamePerson, nameKeyOf, tagsKey } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { contains, matches } from '../../db/search';
import { found, Gone } from '../../errors';
import { loadHostedParties, storeParty } from '../parties/party-rows';
import { assertTaxRate } from '../orders/tax';
import { newContact, selectContacts, storeContacts, toContact } from './contact-rows';

export async function listContacts(books: Books, query: ContactQuery): Promise<Page<Contact>> {
  let rows = selectContacts(books)
    .selectAll()
    .where(matches('search', contactSearchQuery(query.q)));
  if (query.status) rows = rows.where('status', '=', query.status);
  if (query.tag) rows = rows.where(contains('tagsKey', tagsKey([query.tag])));
  return mapPage(await readPage(rows, { by: { search: 'text', id: 'text' } }, query), toContact);
}

/** `evenIfMerged` gives the contact whom she was merged into. So does `evenIfGone`, or her name alone if she was deleted. */
export async function loadContact(
  books: Books,
  id: string,
  { evenIfGone = false, evenIfMerged = evenIfGone }: { evenIfGone?: boolean; evenIfMerged?: boolean } = {},
): Promise<Contact> {
  const row = found((await books.find('contacts', 'id', [id]))[0], 'contact');
  if (row.mergedIntoId) {
    const kept = await loadContact(books, row.mergedIntoId, { evenIfGone, evenIfMerged: true });
    if (evenIfMerged) return kept;
    throw new Gone(`${row.name} was merged into ${kept.name}.`, { mergedInto: { id: kept.id, name: kept.name } });
  }
  if (row.deletedAt !== null && !evenIfGone) throw new Gone(`${row.name} was deleted from your contacts.`);
  return toContact(row);
}

export async function createContact(tx: Transaction, input: NewContact): Promise<Contact> {
  assertTaxRate(tx, input.taxRateId);
  const contact = { ...newContact(tx, input), ...(input.id && { id: input.id }) };
  await storeContacts(tx, [contact]);
  return contact;
}

/**
 * The contact who is this person, or a new one. Where that is unclear, both are kept. It never changes a contact that
 * it finds: whoever typed these details has proved nothing.
 */
export async function findOrCreateContact(tx: Transaction, input: NewContact): Promise<Contact> {
  const [added] = input.id ? await tx.find('contacts', 'id', [input.id]) : [];
  if (added) return loadContact(tx, added.id, { evenIfGone: true });
  const named = selectContacts(tx).selectAll().where('nameKey', '=', nameKeyOf(input.name));
  const candidates = (await named.execute()).map(toContact).sort((a, b) => a.id.localeCompare(b.id));
  return findSamePerson(input, candidates) ?? createContact(tx, input);
}

/** A search finds a party by its hosts' names. */
export async function followRename(tx: Transaction, { id }: Contact): Promise<void> {
  for (const party of await loadHostedParties(tx, id)) await storeParty(tx, party);
}

export async function updateContact(tx: Transaction, id: string, change: Partial<ContactInput>): Promise<Contact> {
  const before = await loadContact(tx, id);
  if (change.taxRateId !== before.taxRateId) assertTaxRate(tx, change.taxRateId);
  const contact = { ...before, ...change };
  await storeContacts(tx, [contact]);
  if (contact.name !== before.name) await followRename(tx, contact);
  return contact;
}
