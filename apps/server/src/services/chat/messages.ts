import type { ChatMessage, Page, PageQuery } from '@direct-sales/contract';
import { Conflict } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import { mapPage, readPage } from '../../db/paging';
import type { ChatMessageRow } from '../../db/tables/chat';
import { iso } from '../../time';
import { assertRoomForVisitors } from '../accounts/room';
import { notify, readNotifications } from '../notifications/notifications';
import { announce } from './announce';
import { loadConversationRow } from './conversations';

const PREVIEW_LENGTH = 120;
const CATCH_UP_PAGE = 200;

type NewMessage = Pick<ChatMessageRow, 'conversationId' | 'clientId' | 'sender' | 'text'> & { cartUrl?: string };

function toMessage({ conversationId, seq, sender, text, cartUrl, at }: Omit<ChatMessageRow, 'accountId'>): ChatMessage {
  return { conversationId, seq, sender, text, cartUrl, at: iso(at) };
}

const messagesOf = (books: Books, id: string) => books.select('chatMessages').where('conversationId', '=', id);

/** Stores a message and passes it on. One whose `clientId` is stored already is given back, and nothing happens twice. */
export async function postMessage(tx: Transaction, message: NewMessage): Promise<ChatMessage> {
  const { conversationId, clientId, sender, text, cartUrl = null } = message;
  const conversation = await loadConversationRow(tx, conversationId);
  const stored = await messagesOf(tx, conversationId)
    .selectAll()
    .where('clientId', '=', clientId)
    .where('sender', '=', sender)
    .executeTakeFirst();
  if (stored) return toMessage(stored);
  if (conversation.blocked) {
    const why = sender === 'visitor' ? 'This chat has ended.' : 'You blocked this visitor. Unblock the chat to write.';
    throw new Conflict('chatBlocked', why);
  }
  if (sender === 'visitor') assertRoomForVisitors(tx);

  const row = { conversationId, seq: conversation.lastSeq + 1, clientId, sender, text, cartUrl, at: tx.now };
  const lastText = [...text.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');
  const unread = conversation.unread + Number(sender === 'visitor');
  await tx.insert('chatMessages', [row]);
  await tx
    .update('conversations')
    .set({ lastSeq: row.seq, lastMessageAt: tx.now, lastText, unread })
    .where('id', '=', conversationId)
    .execute();
  announce(tx, { name: 'message', payload: toMessage(row) });

  if (sender === 'visitor') {
    announce(tx, { name: 'unread', payload: { conversationId, unread } });
    // A conversation keeps one notification, for its latest message.
    await tx.delete('notifications').where('refId', '=', conversationId).execute();
    await notify(tx, 'chatMessage', conversationId, `${conversation.visitorName}: ${lastText}`);
  }
  return toMessage(row);
}

/** Marks the messages up to `seq` as read. One that arrived after what she saw stays unread. */
export async function readMessages(tx: Transaction, conversationId: string, seq?: number): Promise<{ unread: number }> {
  const conversation = await loadConversationRow(tx, conversationId);
  const unseen = messagesOf(tx, conversationId).where('seq', '>', seq ?? conversation.lastSeq);
  const unread = Math.min(conversation.unread, await countRows(unseen.where('sender', '=', 'visitor')));
  if (unread !== conversation.unread) {
    await tx.update('conversations').set({ unread }).where('id', '=', conversationId).execute();
    if (unread === 0) await readNotifications(tx, conversationId);
    announce(tx, { name: 'unread', payload: { conversationId, unread } });
  }
  return { unread };
}

export async function listMessages(books: Books, id: string, query: PageQuery): Promise<Page<ChatMessage>> {
  await loadConversationRow(books, id);
  const page = await readPage(messagesOf(books, id).selectAll(), { by: { seq: 'int' }, descending: true }, query);
  return mapPage(page, toMessage);
}

export async function messagesAfter(
  books: Books,
  id: string,
  seq: number,
): Promise<{ messages: ChatMessage[]; more: boolean }> {
  const later = messagesOf(books, id).selectAll().where('seq', '>', seq);
  const page = await readPage(later, { by: { seq: 'int' } }, { limit: CATCH_UP_PAGE });
  return { messages: page.items.map(toMessage), more: page.nextCursor !== null };
}
