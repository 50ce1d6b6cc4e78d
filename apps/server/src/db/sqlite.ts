import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import type { Database } from './database';
import { groupCommits } from './group-commit';
import { PatientSqliteDialect } from './sqlite-dialect';
import { keepingStatements } from './sqlite-statements';
import type { Tables } from './tables';

const WRITER_CACHE_KB = 2000;

/** On macOS an ordinary fsync leaves the data in the drive's own cache, which `fullfsync` empties too. */
const PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'fullfsync = ON', 'foreign_keys = ON', 'busy_timeout = 0'];

function connect(connection: BetterSqlite.Database, role: 'reader' | 'writer'): Kysely<Tables> {
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  return new Kysely({ dialect: new PatientSqliteDialect({ database: keepingStatements(connection) }, role) });
}

export function openSqlite(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, 'direct-sales.sqlite');
  const connections = [new BetterSqlite(file), new BetterSqlite(file)] as const;
  // Some commits walk the whole page cache, so with a large one a sale costs more as the data grows.
  connections[1].pragma(`cache_size = -${WRITER_CACHE_KB}`);
  // Otherwise each command of a group writes the pages that it may have to undo to a temporary file.
  connections[1].pragma('temp_store = MEMORY');
  const [reader, writer] = [connect(connections[0], 'reader'), connect(connections[1], 'writer')];
  return {
    kind: 'sqlite',
    reader,
    writer,
    transact: groupCommits(writer, () => 'the whole file'),
    async snapshot(read) {
      const own = connect(new BetterSqlite(file), 'reader');
      try {
        return await own.transaction().execute(read);
      } finally {
        await own.destroy();
      }
    },
    async close() {
      // Kysely closes only a connection that it has used.
      await Promise.all([reader.destroy(), writer.destroy()]);
      for (const connection of connections) connection.close();
    },
  };
}
