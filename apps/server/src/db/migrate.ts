import { Migrator, type Kysely, type Migration } from 'kysely';
import type { Database } from './database';
import { firstRelease } from './migrations/001-first-release';
import { SchemaBuilder } from './migrations/schema-builder';

/** In order. A released migration never changes. */
const MIGRATIONS = { '001-first-release': firstRelease };

export async function migrate({ kind, writer }: Database): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, run]): [string, Migration] => [
    name,
    // Kysely wraps a migration in a transaction on PostgreSQL only.
    {
      up: (db: Kysely<unknown>) =>
        db.isTransaction
          ? run(new SchemaBuilder(db, kind))
          : db.transaction().execute((trx) => run(new SchemaBuilder(trx, kind))),
    },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) };
  const { error } = await new Migrator({ db: writer, provider }).migrateToLatest();
  if (error) throw error;
}
