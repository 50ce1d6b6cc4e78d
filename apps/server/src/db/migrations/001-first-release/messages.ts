import type { SchemaBuilder } from '../schema-builder';

export async function createMessageTables(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('outbox', ['id'], {
    id: 'text',
    refId: 'text',
    status: 'text',
    attempts: 'int',
    dueAt: 'int?',
    triedAt: 'int?',
    createdAt: 'int',
    sentAt: 'int?',
    name: 'text',
    email: 'text?',
    phone: 'text?',
    problem: 'text?',
    subject: 'text',
    text: 'text',
  });
  await schema.index('outboxByRef', 'outbox', ['accountId', 'refId', 'id']);
  await schema.index('outboxReady', 'outbox', ['accountId', 'id'], { where: `status = 'ready'` });
  await schema.index('outboxDue', 'outbox', ['dueAt'], { where: '"dueAt" is not null' });
  await schema.index('outboxTried', 'outbox', ['accountId', 'triedAt'], { where: '"triedAt" is not null' });
}
