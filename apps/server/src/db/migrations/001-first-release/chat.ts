import { PostgresAdapter, sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

export async function createChatTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('conversations', ['id'], {
    id: 'text',
    secret: 'text',
    entryKey: 'text',
    contactId: 'text?',
    partyId: 'text?',
    visitorName: 'text',
    lastSeq: 'int',
    lastMessageAt: 'int',
    lastText: 'text?',
    unread: 'int',
    cartOrderId: 'text?',
  });
  await schema.index('conversationsBySecret', 'conversations', ['secret'], { unique: true });
  await schema.index('conversationsByEntry', 'conversations', ['accountId', 'entryKey'], { unique: true });
  await schema.index('conversationsByTime', 'conversations', ['accountId', 'lastMessageAt', 'id']);
  await schema.index('conversationsByParty', 'conversations', ['accountId', 'partyId', 'lastMessageAt', 'id']);
  await schema.index('unreadConversations', 'conversations', ['accountId', 'lastMessageAt', 'id'], {
    where: 'unread > 0',
  });

  await schema.accountTable('chatMessages', ['conversationId', 'seq'], {
    conversationId: 'text',
    seq: 'int',
    clientId: 'text',
    sender: 'text',
    text: 'text',
    cartUrl: 'text?',
    at: 'int',
  });
  await schema.index('chatMessagesByClientId', 'chatMessages', ['accountId', 'conversationId', 'clientId', 'sender'], {
    unique: true,
  });
  await schema.index('notificationsBySubject', 'notifications', ['accountId', 'refId']);

  await schema.accountTable('salesPages', [], { document: 'text' });

  // Socket.IO's adapter passes events that are too large for NOTIFY through this table, and empties it by itself.
  if (schema.db.getExecutor().adapter instanceof PostgresAdapter) {
    await sql`create unlogged table socket_io_attachments
      (id bigserial primary key, created_at timestamptz default now(), payload bytea)`.execute(schema.db);
  }
}
