import type { Contact, ContactInput } from '@direct-sales/contract';
import { contactSearchText, nameKeyOf, nameSearchText, tagsKey } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { ContactRow } from '../../db/tables/contacts';
import { newId } from '../../ids';
import { iso } from '../../time';

/** Her contacts, less those who were deleted or merged. */
export function selectContacts(books: Books): ReturnType<typeof books.select<'contacts'>> {
  return books.select('contacts').where('contacts.deletedAt', 'is', null);
}

export function toContact(row: ContactRow): Contact {
  const { name, email, phone, address, birthday, note, status, creditBalanceCents, halfPriceItems } = row;
  return {
    id: row.id,
    ...{ name, email, phone, address, birthday, note, status, creditBalanceCents, halfPriceItems },
    taxRateId: row.taxRateId,
    otherEmails: JSON.parse(row.otherEmails) as string[],
    otherPhones: JSON.parse(row.otherPhones) as string[],
    differentFrom: JSON.parse(row.differentFrom) as string[],
    tags: JSON.parse(row.tags) as string[],
    createdAt: iso(row.createdAt),
  };
}

export function newContact(books: Books, input: ContactInput): Contact {
  const { name, email = null, phone = null, address = null, birthday = null, note = null } = input;
  const {
    otherEmails = [],
    otherPhones = [],
    tags = [],
    status = 'lead',
    taxRateId = null,
    differentFrom = [],
  } = input;
  return {
    ...{ id: newId(), name, email, phone, otherEmails, otherPhones, address, birthday, tags, note, status },
    ...{ taxRateId, differentFrom, creditBalanceCents: 0, halfPriceItems: 0, createdAt: iso(books.now) },
  };
}

type Fate = Pick<ContactRow, 'deletedAt' | 'mergedIntoId'>;

export function storeContacts(
  tx: Transaction,
  contacts: readonly Contact[],
  fate: Fate = { deletedAt: null, mergedIntoId: null },
): Promise<void> {
  const rows = contacts.map((contact) => ({
    ...contact,
    ...fate,
    taxRateId: contact.taxRateId ?? null,
    otherEmails: JSON.stringify(contact.otherEmails),
    otherPhones: JSON.stringify(contact.otherPhones),
    differentFrom: JSON.stringify(contact.differentFrom),
    tags: JSON.stringify(contact.tags),
    tagsKey: tagsKey(contact.tags),
    search: contactSearchText(contact),
    nameSearch: nameSearchText(contact.name),
    nameKey: nameKeyOf(contact.name),
    createdAt: Date.parse(contact.createdAt),
  }));
  return tx.upsert('contacts', ['id'], rows);
}
