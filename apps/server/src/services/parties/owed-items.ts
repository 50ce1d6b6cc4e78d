import type { OwedItem } from '@direct-sales/contract';
import { dueQty, partyOwedLines, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { PartyRecord } from './party-rows';

/** Keeps a row for each line that a party's order owes. Once the party is completed, a cleared row stays as a record. */
export async function recordOwed(
  tx: Transaction,
  party: PartyRecord,
  orderId: string,
  sold: Order | null,
): Promise<void> {
  tx.markChanged('parties', party.id);
  if (party.completedAt !== null && sold) {
    const rows = tx.update('owedItems').where('partyId', '=', party.id).where('orderId', '=', orderId);
    await rows.set({ fulfilled: 1, contactId: sold.contactId }).execute();
  } else {
    await tx.delete('owedItems').where('partyId', '=', party.id).where('orderId', '=', orderId).execute();
  }
  if (!sold) return;
  const owed = partyOwedLines(sold).map((line) => ({
    ...{ partyId: party.id, orderId, orderNumber: sold.number, contactId: sold.contactId, fulfilled: 0 },
    ...{ lineId: line.id, productId: line.productId, name: line.name, qty: dueQty(line) },
  }));
  await tx.upsert('owedItems', ['partyId', 'orderId', 'lineId'], owed);
}

export async function listOwedItems(books: Books, partyId: string): Promise<OwedItem[]> {
  const rows = await books
    .select('owedItems')
    .leftJoin('contacts', (join) =>
      join.onRef('contacts.accountId', '=', 'owedItems.accountId').onRef('contacts.id', '=', 'owedItems.contactId'),
    )
    .selectAll('owedItems')
    .select('contacts.name as contactName')
    .where('partyId', '=', partyId)
    .orderBy('orderId')
    .orderBy('lineId')
    .execute();
  return rows.map(({ accountId, fulfilled, ...item }) => ({ ...item, fulfilled: Boolean(fulfilled) }));
}
