import type { CreditUse } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books, Transaction } from '../../db/books';
import type { CreditEntryRow } from '../../db/tables/parties';
import { newId } from '../../ids';

type Essential = 'kind' | 'contactId' | 'reason' | keyof CreditUse;
export type NewEntry = Pick<CreditEntryRow, Essential> &
  Partial<Pick<CreditEntryRow, 'partyId' | 'orderId' | 'sourceId'>>;

/**
 * The one writer of credit. An entry is never changed, and the contact's balances move with it. A deleted contact
 * comes back, so that no balance is out of sight.
 */
export async function postEntry(tx: Transaction, entry: NewEntry): Promise<CreditEntryRow> {
  const stamp = { id: newId(), revision: tx.account.revision, at: tx.now };
  const row = { partyId: null, orderId: null, sourceId: null, ...entry, ...stamp };
  await tx.insert('creditEntries', [row]);
  await tx
    .update('contacts')
    .set({
      creditBalanceCents: sql`"creditBalanceCents" + ${entry.amountCents}`,
      halfPriceItems: sql`"halfPriceItems" + ${entry.halfPriceItems}`,
      deletedAt: null,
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
