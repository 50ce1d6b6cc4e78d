import type { ChatMessage, Conversation, ConversationChange, EventPayload } from '@direct-sales/contract';
import { actionObstacle, assertAction, Conflict, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { ConversationRow } from '../../db/tables/chat';
import { loadContact } from '../contacts/contacts';
import { closingOfParty } from '../links/closing';
import { orderPageUrl } from '../links/order-page';
import { createOrder, currentOrder, updateOrder } from '../orders/building';
import { announce } from './announce';
import { loadConversation, loadConversationRow } from './conversations';
import { postMessage } from './messages';
import { setBlocked } from './moderation';
import { toVisitorCart } from './visitor-cart';

export async function loadChatCart(books: Books, { cartOrderId }: ConversationRow): Promise<Order | null> {
  return cartOrderId ? currentOrder(books, cartOrderId) : null;
}

const isEditable = (cart: Order | null): cart is Order => cart !== null && !actionObstacle(cart, 'edit');

/** Changes the conversation's cart. A new one starts only when asked for, and once the last can no longer change. */
export async function updateCart(tx: Transaction, change: EventPayload<'cart:update'>): Promise<Order> {
  const { conversationId, orderId, revision, ...input } = change;
  const conversation = await loadConversationRow(tx, conversationId);
  if (orderId ? orderId !== conversation.cartOrderId : isEditable(await loadChatCart(tx, conversation))) {
    throw new Conflict('staleOrder', 'This cart was changed somewhere else. Look at it again before you change it.');
  }
  if (orderId) return updateOrder(tx, orderId, { ...input, revision });

  const { contactId } = conversation;
  const partyId = (await closingOfParty(tx, conversation.partyId)) ? null : conversation.partyId;
  // A visitor in a chat is not in the room, even when her party is held in person.
  const order = await createOrder(tx, { handOver: false, ...input, contactId, partyId }, { conversationId });
  await tx.update('conversations').set({ cartOrderId: order.id }).where('id', '=', conversationId).execute();
  announce(tx, { name: 'cart', payload: { conversationId, cart: toVisitorCart(order) } });
  return order;
}

export async function sendCartLink(tx: Transaction, request: EventPayload<'cart:link'>): Promise<ChatMessage> {
  const cart = await loadChatCart(tx, await loadConversationRow(tx, request.conversationId));
  if (!cart) throw new Conflict('emptyCart', 'Add a product to the cart first.');
  assertAction(cart, 'pay');
  const cartUrl = await orderPageUrl(tx, cart.id);
  return postMessage(tx, { ...request, sender: 'consultant', text: 'Here is your cart.', cartUrl });
}

async function linkContact(tx: Transaction, id: string, contactId: string | null): Promise<void> {
  const cart = await loadChatCart(tx, await loadConversationRow(tx, id));
  if (contactId) await loadContact(tx, contactId);
  if (isEditable(cart)) await updateOrder(tx, cart.id, { contactId });
  await tx.update('conversations').set({ contactId }).where('id', '=', id).execute();
}

export async function updateConversation(
  tx: Transaction,
  id: string,
  change: ConversationChange,
): Promise<Conversation> {
  if (change.contactId !== undefined) await linkContact(tx, id, change.contactId);
  if (change.blocked !== undefined) await setBlocked(tx, id, change.blocked);
  return loadConversation(tx, id);
}
