import BetterSqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';
import type { Store } from './copy-tables';

/** Opens an SQLite file on one connection, for as long as `work` takes. */
export async function withSqliteFile<T>(
  file: string,
  work: (store: Store, connection: BetterSqlite.Database) => Promise<T>,
): Promise<T> {
  const connection = new BetterSqlite(file);
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: connection }) });
  try {
    return await work({ kind: 'sqlite', reader: db, writer: db }, connection);
  } finally {
    connection.close();
  }
}

/** Where the embedded database is. */
export async function fileOf({ writer }: Database): Promise<string> {
  const files = writer.selectFrom(sql<{ file: string }>`pragma_database_list`.as('files')).select('files.file');
  return (await files.executeTakeFirstOrThrow()).file;
}
