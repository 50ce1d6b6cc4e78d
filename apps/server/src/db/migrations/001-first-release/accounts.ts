import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

export async function createAccountTables(schema: SchemaBuilder): Promise<void> {
  await schema.table('accounts', ['id'], {
    id: 'text',
    email: 'text',
    emailConfirmed: 'int',
    passwordHash: 'text?',
    slug: 'text',
    practice: 'int',
    merchantStatus: 'text',
    merchantAccountId: 'text?',
    revision: 'int',
    lastOrderNumber: 'int',
    createdAt: 'int',
    expiresAt: 'int?',
    settings: 'text',
    cart: 'text',
  });
  await schema.index('accountsByEmail', 'accounts', ['email'], { unique: true });
  await schema.index('accountsBySlug', 'accounts', ['slug'], { unique: true });
  await schema.index('accountsByMerchant', 'accounts', ['merchantAccountId'], { unique: true });
  await sql`insert into accounts values ('operator', 'operator', 0, null, 'operator', 0, 'none', null, 0, 0, 0, null, '{}', '{}')`.execute(
    schema.db,
  );

  await schema.accountTable('sessions', ['tokenHash'], { tokenHash: 'text', lastUsedAt: 'int' });
  await schema.index('sessionsByToken', 'sessions', ['tokenHash'], { unique: true });

  await schema.accountTable('idempotencyKeys', ['path', 'key'], {
    path: 'text',
    key: 'text',
    requestHash: 'text',
    at: 'int',
    answer: 'text?',
  });
  await schema.index('idempotencyKeysByAge', 'idempotencyKeys', ['at']);

  await schema.accountTable('notifications', ['id'], {
    id: 'text',
    kind: 'text',
    refId: 'text',
    text: 'text',
    read: 'int',
    at: 'int',
  });
  await schema.index('unreadNotifications', 'notifications', ['accountId'], { where: 'read = 0' });

  await schema.accountTable('uploads', ['id'], { id: 'text', mediaType: 'text', size: 'int' });
  await schema.index('uploadsById', 'uploads', ['id'], { unique: true });
  await schema.accountTable('uploadChunks', ['uploadId', 'start'], { uploadId: 'text', start: 'int', bytes: 'bytes' });

  await schema.table('jobRuns', ['job', 'period'], { job: 'text', period: 'int' });
}
