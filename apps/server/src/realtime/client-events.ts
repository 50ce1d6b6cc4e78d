import { clientEvents } from '@direct-sales/contract';
import type { Acknowledgement, ClientEventName, EventAnswer, EventPayload } from '@direct-sales/contract';
import { isChatOnline } from '@direct-sales/domain';
import type { App } from '../app';
import type { Books } from '../db/books';
import { NotFound, Unauthorized } from '../errors';
import { failureOf } from '../middleware/errors';
import { admitWrite } from '../services/accounts/room';
import { loadChatCart, sendCartLink, updateCart } from '../services/chat/cart';
import { loadConversationRow } from '../services/chat/conversations';
import { messagesAfter, postMessage, readMessages } from '../services/chat/messages';
import { toVisitorCart } from '../services/chat/visitor-cart';
import { booksOf } from './handshake';
import type { Caller } from './sockets';

type EventHandlers = {
  [Name in ClientEventName]: (books: Books, payload: EventPayload<Name>, caller: Caller) => Promise<EventAnswer<Name>>;
};

const handlers: EventHandlers = {
  async join(books, { conversationId, afterSeq }, caller) {
    const cart = await loadChatCart(books, await loadConversationRow(books, conversationId));
    const online = isChatOnline(books.account.settings, books.now);
    if (caller.side === 'visitor') caller.toldOnline = online;
    return { ...(await messagesAfter(books, conversationId, afterSeq)), cart: cart && toVisitorCart(cart), online };
  },
  async message(books, message, { side, accountId }) {
    await books.app.limits.take('chatMessage', `${accountId}:${message.conversationId}:${side}`);
    return books.transact((tx) => postMessage(tx, { ...message, sender: side }));
  },
  'cart:update': (books, change) => books.transact((tx) => updateCart(tx, change)),
  'cart:link': (books, request) => books.transact((tx) => sendCartLink(tx, request)),
  read: (books, { conversationId, seq }) => books.transact((tx) => readMessages(tx, conversationId, seq)),
};

async function handle<Name extends ClientEventName>(
  app: App,
  caller: Caller,
  name: Name,
  sent: unknown,
): Promise<EventAnswer<Name>> {
  const event = clientEvents[name];
  if (caller.side === 'visitor') {
    await app.limits.take('publicPage', caller.ip);
    if (!event.forVisitors) throw new Unauthorized('Only the consultant can do that.');
  }
  const books = await booksOf(app, caller);
  const payload = event.payload.parse(sent) as EventPayload<Name>;
  if (caller.side === 'visitor' && payload.conversationId !== caller.conversationId) throw new NotFound('conversation');
  if (name !== 'join' && name !== 'read' && caller.side !== 'visitor') await admitWrite(books);
  return handlers[name](books, payload, caller);
}

/** Carries out one event of a client's, and gives its acknowledgement. It never rejects. */
export async function answerEvent(
  app: App,
  caller: Caller,
  name: unknown,
  sent: unknown,
): Promise<Acknowledgement<unknown>> {
  try {
    if (typeof name !== 'string' || !Object.hasOwn(clientEvents, name)) throw new NotFound('event');
    return { ok: true, data: await handle(app, caller, name as ClientEventName, sent) };
  } catch (error) {
    const { status, body } = failureOf(app, error);
    return { ok: false, status, error: body };
  }
}
