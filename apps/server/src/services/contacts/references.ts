import type { Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { Tables } from '../../db/tables';
import { withdrawMessages } from '../messages/queue';
import { eachOrder } from '../orders/many-orders';
import { storeOrder } from '../orders/order-rows';

/** Every table with a `contactId`. */
type Holder = { [T in keyof Tables]: 'contactId' extends keyof Tables[T] ? T : never }[keyof Tables];

interface Reference {
  /** Unless given, the rows simply take the id of the contact who stays. */
  onMerge?(tx: Transaction, goneId: string, keptId: string): Promise<void>;
  /** `keep` is for history, which goes on showing her name. `unlink` needs a column that allows null. */
  onDelete: 'keep' | 'unlink' | 'remove' | ((tx: Transaction, id: string) => Promise<void>);
}

/** It is the same person's order still, so no stock, money or credit moves. */
async function changeOrders(tx: Transaction, contactId: string, change: Partial<Order>): Promise<void> {
  const orders = tx.select('orders').where('contactId', '=', contactId);
  for await (const order of eachOrder(orders)) await storeOrder(tx, order, { ...order, ...change });
}

/** What becomes of each table's rows when their contact is merged or deleted. A new table does not compile without it. */
const REFERENCES: Record<Holder, Reference> = {
  conversations: { onDelete: 'unlink' },
  creditDeadlines: { onDelete: 'remove' },
  creditEntries: { onDelete: 'keep' },
  deliveryDays: { onDelete: 'remove' },
  followUps: { onDelete: 'remove' },
  orders: {
    onMerge: (tx, goneId, contactId) => changeOrders(tx, goneId, { contactId }),
    async onDelete(tx, id) {
      const orderIds = tx.select('orders').select('id').where('contactId', '=', id);
      await tx.update('orderPages').set({ address: null }).where('orderId', 'in', orderIds).execute();
      await changeOrders(tx, id, { address: null });
    },
  },
  owedItems: { onDelete: 'keep' },
  rsvps: {
    async onDelete(tx, id) {
      const answers = await tx.delete('rsvps').where('contactId', '=', id).returning('id').execute();
      await withdrawMessages(tx, ...answers.map((answer) => answer.id));
    },
  },
  savedCards: { onDelete: 'remove' },
  stockMoves: { onDelete: 'keep' },
};

/** Kysely cannot type one query for several tables, so each stands in as one whose `contactId` allows null. */
const references = Object.entries(REFERENCES) as ['conversations', Reference][];

export async function moveReferences(tx: Transaction, goneId: string, keptId: string): Promise<void> {
  for (const [table, reference] of references) {
    if (reference.onMerge) await reference.onMerge(tx, goneId, keptId);
    else await tx.update(table).set({ contactId: keptId }).where('contactId', '=', goneId).execute();
  }
  await tx.update('notifications').set({ refId: keptId }).where('refId', '=', goneId).execute();
}

export async function releaseReferences(tx: Transaction, id: string): Promise<void> {
  for (const [table, { onDelete }] of references) {
    if (onDelete === 'unlink') await tx.update(table).set({ contactId: null }).where('contactId', '=', id).execute();
    else if (onDelete === 'remove') await tx.delete(table).where('contactId', '=', id).execute();
    else if (onDelete !== 'keep') await onDelete(tx, id);
  }
}
