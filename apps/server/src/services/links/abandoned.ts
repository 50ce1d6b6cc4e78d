import { isHolding, type Order } from '@direct-sales/domain';
import type { App } from '../../app';
import type { Transaction } from '../../db/books';
import { DAY } from '../../time';
import { cancelOrder } from '../orders/after-sale';
import { loadOrder, ORDER, toOrder } from '../orders/order-rows';

const PATIENCE = 7 * DAY;

/** Of an order whose customer never placed it on its page. Invoices and chat carts are hers, and stay. */
function isUnfinished(order: Order): boolean {
  const declined =
    order.payments.length > 0 && order.payments.every(({ status }) => status === 'failed' || status === 'late');
  return (order.status === 'draft' || declined) && !order.invoiceId && !order.conversationId && !isHolding(order);
}

/** The orders that a visitor began on a public page over a week ago, and neither paid for nor placed. */
export async function unfinishedCheckouts({ database }: App): Promise<{ accountId: string; id: string }[]> {
  const rows = await database.reader
    .selectFrom('orderPages')
    .innerJoin('orders', (join) =>
      join.onRef('orders.accountId', '=', 'orderPages.accountId').onRef('orders.id', '=', 'orderPages.orderId'),
    )
    .select(['orders.accountId', 'id', ...ORDER])
    .where('placedAt', 'is', null)
    .where('status', 'in', ['draft', 'awaitingPayment'])
    .where('createdAt', '<', Date.now() - PATIENCE)
    .execute();
  return rows.filter((row) => isUnfinished(toOrder(row)));
}

/** Cancels one of them, unless something has happened to it in the past week. */
export async function cancelIfAbandoned(tx: Transaction, id: string): Promise<void> {
  const events = tx.select('orderEvents').select('at').where('orderId', '=', id);
  const touched = await events.where('at', '>=', tx.now - PATIENCE).executeTakeFirst();
  if (touched || !isUnfinished(await loadOrder(tx, id))) return;
  await cancelOrder(tx, id, 'Cancelled: the customer did not finish checking out');
}
