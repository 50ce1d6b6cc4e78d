import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import type { CreditEntryRow } from '../../db/tables/parties';
import { newId } from '../../ids';

type NewEntry = Omit<CreditEntryRow, 'accountId' | 'id' | 'revision' | 'at'>;

/** The one writer of credit. An entry is never changed, and the contact's balances move with it. */
export async function postEntry(tx: Transaction, entry: NewEntry): Promise<CreditEntryRow> {
  const row = { ...entry, id: newId(), revision: tx.account.revision, at: tx.now };
  await tx.insert('creditEntries', [row]);
  await tx
    .update('contacts')
    .set({
      creditBalanceCents: sql`"creditBalanceCents" + ${entry.amountCents}`,
      halfPriceItems: sql`"halfPriceItems" + ${entry.halfPriceItems}`,
    })
    .where('id', '=', entry.contactId)
    .execute();
  return { ...row, accountId: tx.account.id };
}

/** One contact's entries, oldest first. */
export function loadLedger(books: Books, contactId: string): Promise<CreditEntryRow[]> {
  const entries = books.select('creditEntries').selectAll().where('contactId', '=', contactId);
  return entries.orderBy('revision').orderBy('id').execute();
}

export function loadPartyEntries(books: Books, partyId: string): Promise<CreditEntryRow[]> {
  return books.select('creditEntries').selectAll().where('partyId', '=', partyId).execute();
}
