import { formatMoney, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { notify } from '../notifications/notifications';
import { countRequests } from './counts';
import { reserveUnits } from './reservations';

export async function enlistRequest(tx: Transaction, order: Order): Promise<void> {
  await tx.insert('requests', [{ orderId: order.id, at: tx.now }]);
  await reserveUnits(tx, order, tx.now);
}

/** All the requests that wait share one notification, so that a flood of them buries nothing. */
export async function announceRequest(tx: Transaction, order: Order): Promise<void> {
  const count = await countRequests(tx);
  const waiting = tx.select('requests').select('orderId');
  await tx.delete('notifications').where('kind', '=', 'orderPlaced').where('refId', 'in', waiting).execute();
  const news = `${order.contactName} requested order #${order.number} for ${formatMoney(order.totalCents)}.`;
  await notify(tx, 'orderPlaced', order.id, count > 1 ? `${news} That made ${count} requests to answer.` : news);
}
