import { hash as hashOf } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

interface StoredKey {
  accountId: string;
  path: string;
  key: string;
  at: number;
  answer: string | null;
}

/** An account's use of the disk is counted, and the answers kept for idempotency keys are compressed and shared. */
export async function upgradeStorage(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('accounts', {
    deletedAt: 'int?',
    storedBytes: ['int', 0],
    measuredBytes: 'int?',
    measuredRevision: 'int?',
  });

  await schema.accountTable('keptAnswers', ['hash'], { hash: 'text', at: 'int', deflated: 'bytes' });
  await schema.index('keptAnswersByAge', 'keptAnswers', ['at']);
  await schema.addColumns('idempotencyKeys', { answerHash: 'text?' });
  for await (const rows of schema.batches<StoredKey>('idempotencyKeys', ['accountId', 'path', 'key'])) {
    for (const { accountId, path, key, at, answer } of rows) {
      if (answer === null) continue;
      const hash = hashOf('sha256', answer, 'base64url');
      await sql`insert into "keptAnswers" values (${accountId}, ${hash}, ${at}, ${deflateRawSync(answer)})
        on conflict ("accountId", hash) do update set at = excluded.at where excluded.at > "keptAnswers".at`.execute(
        schema.db,
      );
      await sql`update "idempotencyKeys" set "answerHash" = ${hash}, answer = null
        where "accountId" = ${accountId} and path = ${path} and key = ${key}`.execute(schema.db);
    }
  }
  await schema.db.schema.alterTable('idempotencyKeys').dropColumn('answer').execute();
}
