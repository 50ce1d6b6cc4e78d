import type { ChatRequest } from '@direct-sales/contract';
import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import type { ConversationRow } from '../../db/tables/chat';
import { found } from '../../errors';
import { newId, newSecret } from '../../ids';
import { postMessage } from './messages';

type Entry = Pick<ConversationRow, 'partyId' | 'contactId' | 'visitorName'> & { key: string };

export const chatPagePath = (secret: string): string => `/chat/${secret}`;

async function openConversation(tx: Transaction, { key, ...visitor }: Entry): Promise<{ id: string; secret: string }> {
  const known = await tx
    .select('conversations')
    .select(['id', 'secret'])
    .where('entryKey', '=', key)
    .executeTakeFirst();
  if (known) return known;
  const fresh = { id: newId(), secret: newSecret() };
  const blank = { lastSeq: 0, lastMessageAt: tx.now, lastText: null, unread: 0, cartOrderId: null, blocked: 0 };
  await tx.insert('conversations', [{ ...fresh, ...blank, ...visitor, entryKey: key }]);
  return fresh;
}

/**
 * The private chat page of a party's guest. The same `key` leads back to the same conversation, so it must be
 * something that only this guest can present, such as the id of her RSVP, and never her e-mail address.
 */
export async function openGuestConversation(tx: Transaction, guest: Entry): Promise<{ url: string }> {
  const { partyId, contactId, visitorName, key } = guest;
  const { secret } = await openConversation(tx, { partyId, contactId, visitorName, key: `guest:${key}` });
  return { url: tx.origin + chatPagePath(secret) };
}

/** The conversation of hers that a secret opens, unless she has deleted it. */
export async function findOwnChat(books: Books, secret?: string): Promise<ConversationRow | undefined> {
  return (await books.find('conversations', 'secret', secret ? [secret] : []))[0];
}

/** Takes a message from the sales page, into the conversation that the browser has or a new one, and gives its secret. */
export async function requestChat(tx: Transaction, { key, name, text }: ChatRequest, own?: string): Promise<string> {
  const entry = { partyId: null, contactId: null, visitorName: name, key: `page:${key}` };
  const { id, secret } = (await findOwnChat(tx, own)) ?? (await openConversation(tx, entry));
  await postMessage(tx, { conversationId: id, clientId: key, sender: 'visitor', text });
  return secret;
}

/** The conversation that a visitor's secret opens, and whose books it is in. */
export async function findVisit(
  app: App,
  secret: string,
  origin: string,
): Promise<{ books: Books; conversation: ConversationRow }> {
  const bySecret = app.database.reader.selectFrom('conversations').selectAll().where('secret', '=', secret);
  const conversation = found(await bySecret.executeTakeFirst(), 'conversation');
  return { books: await openBooks(app, conversation.accountId, origin), conversation };
}

/** The way back to a conversation from the page of its cart, while its visitor can still write. */
export async function chatPathOf(books: Books, conversationId: string | null): Promise<string | null> {
  const [conversation] = await books.find('conversations', 'id', conversationId ? [conversationId] : []);
  return conversation && !conversation.blocked ? chatPagePath(conversation.secret) : null;
}
