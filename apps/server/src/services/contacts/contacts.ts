import type { Contact, ContactInput, ContactQuery, Page } from '@direct-sales/contract';
import { fold, searchText } from '@direct-sales/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { matches } from '../../db/search';
import type { ContactRow } from '../../db/tables/orders';
import { found } from '../../errors';
import { newId } from '../../ids';
import { iso } from '../../time';

type Identity = Pick<ContactInput, 'name' | 'email' | 'phone'>;

/** The folded name with the phone in international form. A number with no country code is read as North American. */
export function nameKeyOf({ name, phone }: Identity): string {
  const number = phone ? (parsePhoneNumberFromString(phone, 'US')?.number ?? phone.replace(/\D/g, '')) : '';
  return `${number} ${fold(name)}`;
}

export function toContact({ accountId, search, nameSearch, nameKey, createdAt, ...contact }: ContactRow): Contact {
  return { ...contact, createdAt: iso(createdAt) };
}

export function newContact(books: Books, input: ContactInput): Contact {
  const { name, email = null, phone = null, address = null, note = null, status = 'lead' } = input;
  const credit = { creditBalanceCents: 0, halfPriceItems: 0 };
  return { id: newId(), name, email, phone, address, note, status, ...credit, createdAt: iso(books.now) };
}

export function storeContacts(tx: Transaction, contacts: readonly Contact[]): Promise<void> {
  const rows = contacts.map((contact) => ({
    ...contact,
    search: searchText(contact.name, contact.email, contact.phone, contact.phone?.replace(/\D/g, '') ?? null),
    nameSearch: searchText(contact.name),
    nameKey: nameKeyOf(contact),
    createdAt: Date.parse(contact.createdAt),
  }));
  return tx.upsert('contacts', ['id'], rows);
}

export async function listContacts(books: Books, query: ContactQuery): Promise<Page<Contact>> {
  let rows = books.select('contacts').selectAll().where(matches('search', query.q));
  if (query.status) rows = rows.where('status', '=', query.status);
  return mapPage(await readPage(rows, { by: { search: 'text', id: 'text' } }, query), toContact);
}

export async function loadContact(books: Books, id: string): Promise<Contact> {
  const [row] = await books.find('contacts', 'id', [id]);
  return toContact(found(row, 'contact'));
}

export async function createContact(tx: Transaction, input: ContactInput): Promise<Contact> {
  const contact = newContact(tx, input);
  await storeContacts(tx, [contact]);
  return contact;
}

/** The contact with this e-mail address or, failing that, with this name and phone. A name alone matches nobody. */
async function findContact(books: Books, who: Identity): Promise<Contact | undefined> {
  const contacts = books.select('contacts').selectAll().limit(1);
  const row =
    (who.email && (await contacts.where('email', '=', who.email).executeTakeFirst())) ||
    (who.phone && (await contacts.where('nameKey', '=', nameKeyOf(who)).executeTakeFirst()));
  return row ? toContact(row) : undefined;
}

/** Never changes a contact that it finds: whoever typed these details has proved nothing. */
export async function findOrCreateContact(tx: Transaction, input: ContactInput): Promise<Contact> {
  return (await findContact(tx, input)) ?? createContact(tx, input);
}

export async function updateContact(tx: Transaction, id: string, change: Partial<ContactInput>): Promise<Contact> {
  const contact = { ...(await loadContact(tx, id)), ...change };
  await storeContacts(tx, [contact]);
  return contact;
}
