import type { OwedItem } from '@direct-sales/contract';
import { dueQty, isSold, partyOwedLines, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { PartyRecord } from './party-rows';

/** Keeps a row for each line that a party's order owes. Once the party is completed, a cleared row stays as a record. */
export async function recordOwed(tx: Transaction, party: PartyRecord, order: Order): Promise<void> {
  const { id: orderId, number: orderNumber, contactId } = order;
  const ofOrder = { partyId: party.id, orderId, orderNumber, contactId, fulfilled: 0 };
  if (party.completedAt !== null && isSold(order)) {
    const rows = tx.update('owedItems').where('partyId', '=', party.id).where('orderId', '=', orderId);
    await rows.set({ fulfilled: 1 }).execute();
  } else {
    await tx.delete('owedItems').where('partyId', '=', party.id).where('orderId', '=', orderId).execute();
  }
  const owed = partyOwedLines(order).map((line) => ({
    ...ofOrder,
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
