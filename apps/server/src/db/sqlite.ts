import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database } from './database';
import type { Tables } from './tables';

const KEPT_STATEMENTS = 400;
const LONGEST_KEPT_SQL = 4000;

function connect(file: string): Kysely<Tables> {
  const connection = new BetterSqlite(file);
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) connection.pragma(pragma);

  // Kysely prepares every query anew, which costs more than running most of them.
  const statements = new Map<string, BetterSqlite.Statement>();
  const prepare = (sql: string): BetterSqlite.Statement => {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    if (statements.size >= KEPT_STATEMENTS) statements.clear();
    if (sql.length <= LONGEST_KEPT_SQL) statements.set(sql, statement);
    return statement;
  };
  return new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }) });
}

export function openSqlite(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, 'direct-sales.sqlite');
  const [writer, reader] = [connect(file), connect(file)];
  return {
    kind: 'sqlite',
    reader,
    writer,
    async close() {
      await reader.destroy();
      await writer.destroy();
    },
  };
}
