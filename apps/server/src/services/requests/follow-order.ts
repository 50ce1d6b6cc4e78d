import { isRequest, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { findOrCreateContact } from '../contacts/contacts';
import { readNotifications } from '../notifications/notifications';
import type { OrderFollower } from '../orders/follower';
import { reserveUnits } from './reservations';

/**
 * A visitor becomes a contact only once her order is accepted or has money on it. A contact that is found is never
 * changed, so the order's note keeps what was typed.
 */
export async function withVisitor(tx: Transaction, order: Order): Promise<Order> {
  const { request, contactId, address } = order;
  if (!request) return order;
  if (isRequest(order)) return contactId ? order : { ...order, contactName: request.name };

  const typed = [request.name, request.email, request.phone].filter(Boolean).join(', ');
  const note = [order.note, `Ordered online by ${typed}`].filter(Boolean).join('\n');
  if (contactId) return { ...order, request: null, note };
  const contact = await findOrCreateContact(tx, { ...request, address });
  return { ...order, request: null, note, contactId: contact.id, contactName: contact.name };
}

/** Keeps her list of requests, and the units kept for them, right however the order is changed. */
export const followRequest: OrderFollower = async (tx, before, after) => {
  if (!before && after.request && after.splitWith) {
    const [whole] = await tx.find('requests', 'orderId', [after.splitWith.id]);
    if (whole) await tx.insert('requests', [{ orderId: after.id, at: whole.at }]);
  }
  if (!before?.request) return;
  const [waiting] = await tx.find('requests', 'orderId', [after.id]);
  if (!waiting) return;
  if (isRequest(after) && after.status !== 'cancelled') return reserveUnits(tx, after, waiting.at);
  await tx.delete('requests').where('orderId', '=', after.id).execute();
  await tx.delete('requestedUnits').where('orderId', '=', after.id).execute();
  await readNotifications(tx, after.id);
};
