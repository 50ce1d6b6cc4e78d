import { PostgresAdapter, sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

export async function createOperationTables({ db }: SchemaBuilder): Promise<void> {
  // The counts that several processes share, in rate-limiter-flexible's layout. They need not outlive a crash.
  if (db.getExecutor().adapter instanceof PostgresAdapter) {
    await sql`create unlogged table "rateLimits" (key text primary key, points integer not null, expire bigint)`.execute(
      db,
    );
  }
}
