import type { Conversation, ConversationQuery, Page } from '@direct-sales/contract';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { readPage } from '../../db/paging';
import type { ConversationRow } from '../../db/tables/chat';
import { found } from '../../errors';
import { iso } from '../../time';

export async function loadConversationRow(books: Books, id: string): Promise<ConversationRow> {
  return found(await books.select('conversations').selectAll().where('id', '=', id).executeTakeFirst(), 'conversation');
}

async function withNames(books: Books, rows: ConversationRow[]): Promise<Conversation[]> {
  // The empty id keeps the list of an `in` from being empty.
  const ids = (column: 'contactId' | 'partyId'): string[] => ['', ...rows.flatMap((row) => row[column] ?? [])];
  const contacts = await books.select('contacts').select(['id', 'name']).where('id', 'in', ids('contactId')).execute();
  const parties = await books.select('parties').select(['id', 'title']).where('id', 'in', ids('partyId')).execute();
  return rows.map(({ accountId, secret, entryKey, lastSeq, lastMessageAt, ...conversation }) => ({
    ...conversation,
    blocked: Boolean(conversation.blocked),
    contactName: contacts.find(({ id }) => id === conversation.contactId)?.name ?? null,
    partyTitle: parties.find(({ id }) => id === conversation.partyId)?.title ?? null,
    lastMessageAt: iso(lastMessageAt),
  }));
}

export async function loadConversation(books: Books, id: string): Promise<Conversation> {
  const [conversation] = await withNames(books, [await loadConversationRow(books, id)]);
  return found(conversation, 'conversation');
}

export async function listConversations(books: Books, query: ConversationQuery): Promise<Page<Conversation>> {
  let rows = books.select('conversations').selectAll();
  if (query.partyId) rows = rows.where('partyId', '=', query.partyId);
  if (query.unread) rows = rows.where('unread', '>', sql.lit(0));
  const page = await readPage(rows, { by: { lastMessageAt: 'int', id: 'text' }, descending: true }, query);
  return { ...page, items: await withNames(books, page.items) };
}
