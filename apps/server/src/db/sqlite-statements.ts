import type BetterSqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';

const KEPT_STATEMENTS = 400;
const LONGEST_KEPT_SQL = 8000;

/** better-sqlite3 makes arrays twice as fast as objects, so rows get their columns' names here. */
function readingArrays(statement: BetterSqlite.Statement, schemaVersion: () => unknown): SqliteStatement {
  let columns = { version: undefined as unknown, names: [] as string[], blank: {} };
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
    all(parameters) {
      // A migration changes what `select *` means.
      const version = schemaVersion();
      const rows = statement.raw().all(parameters) as unknown[][];
      if (version !== columns.version) {
        const names = statement.columns().map(({ name }) => name);
        columns = { version, names, blank: Object.fromEntries(names.map((name) => [name, null])) };
      }
      const { names, blank } = columns;
      return rows.map((values) => {
        const row: Record<string, unknown> = { ...blank };
        names.forEach((name, index) => (row[name] = values[index]));
        return row;
      });
    },
  };
}

/** Kysely prepares every query anew, which adds about a sixth to the processor time of a request. */
export function keepingStatements(connection: BetterSqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  const version = connection.prepare('pragma schema_version').pluck();

  function prepare(sql: string): SqliteStatement {
    const prepared = connection.prepare(sql);
    const statement = prepared.reader ? readingArrays(prepared, () => version.get()) : prepared;
    if (statements.size >= KEPT_STATEMENTS) statements.clear();
    if (sql.length <= LONGEST_KEPT_SQL) statements.set(sql, statement);
    return statement;
  }
  return { prepare: (sql) => statements.get(sql) ?? prepare(sql), close: () => connection.close() };
}
