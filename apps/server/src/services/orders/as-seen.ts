import { Conflict, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { loadOrder } from './order-rows';

export function assertRevision(order: Order, revision = order.revision): void {
  if (revision === order.revision) return;
  throw new Conflict('staleOrder', 'This order was changed somewhere else, so this was not saved. Look at it again.');
}

/** Gives an order's id, unless the order has changed since she saw it: the same step may just have been taken elsewhere. */
export async function asSeen(tx: Transaction, id: string, { revision }: { revision?: number }): Promise<string> {
  if (revision !== undefined) assertRevision(await loadOrder(tx, id), revision);
  return id;
}
