import { sql, type Kysely } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Database } from './database';
import { firstRelease } from './migrations/001-first-release';
import { secondRelease } from './migrations/002-second-release';
import { SchemaBuilder } from './migrations/schema-builder';
import type { Tables } from './tables';

/** In order. A released migration never changes. A database's version is the number of these that it has had. */
const MIGRATIONS = [firstRelease, secondRelease];

export const LATEST_VERSION = MIGRATIONS.length;

/** 0 for an empty database. It only reads, and refuses a database that this program is too old for. */
export async function versionOf({ kind }: Pick<Database, 'kind'>, db: Kysely<Tables>): Promise<number> {
  const lookUp =
    kind === 'sqlite'
      ? sql`select 1 from sqlite_master where name = 'migrations'`
      : sql`select 1 from pg_tables where tablename = 'migrations' and schemaname = current_schema()`;
  if ((await lookUp.execute(db)).rows.length === 0) return 0;
  const version = (await db.selectFrom('migrations').select('version').execute()).length;
  if (version > LATEST_VERSION) {
    throw new OperatorError('This data is from a newer version of Direct Sales Manager. Upgrade to open it.');
  }
  return version;
}

/**
 * All of it in one transaction. Kysely's own migrator records a migration on SQLite only after committing it, and a
 * crash in between would leave a database that can never start again.
 */
export async function migrate(database: Pick<Database, 'kind' | 'writer'>, target = LATEST_VERSION): Promise<void> {
  await database.writer.transaction().execute(async (db) => {
    // Of several processes that start together, the later ones wait here and then find nothing to do.
    if (database.kind === 'postgres') await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(db);
    const schema = new SchemaBuilder(db as unknown as Kysely<unknown>, database.kind);
    let version = await versionOf(database, db);
    if (version === 0) await schema.table('migrations', ['version'], { version: 'int', at: 'int' });
    for (const migration of MIGRATIONS.slice(version, target)) {
      await migration(schema);
      await db.insertInto('migrations').values({ version: ++version, at: Date.now() }).execute();
    }
  });
}
