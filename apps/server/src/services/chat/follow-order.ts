import type { OrderFollower } from '../orders/follower';
import { announce } from './announce';
import { toVisitorCart } from './visitor-cart';

/** Shows a conversation's cart live, and names its visitor once the cart's page has found out who she is. */
export const followChat: OrderFollower = async (tx, _before, order) => {
  const { conversationId, contactId } = order;
  if (!conversationId) return;
  const [conversation] = await tx.find('conversations', 'id', [conversationId]);
  if (conversation?.cartOrderId !== order.id) return;
  if (contactId && !conversation.contactId) {
    await tx.update('conversations').set({ contactId }).where('id', '=', conversationId).execute();
  }
  announce(tx, { name: 'cart', payload: { conversationId, cart: toVisitorCart(order) } });
};
