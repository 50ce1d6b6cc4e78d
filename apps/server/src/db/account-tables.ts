import { sql, type Kysely } from 'kysely';
import type { Database } from './database';
import type { Sort } from './paging';
import type { Tables } from './tables';

export interface AccountTable {
  name: string;
  /** The column that holds the account's id. */
  owner: string;
  types: Map<string, string>;
  /** What tells one account's rows apart. */
  key: Sort;
}

/** Kysely cannot type a query on a table that is only known by a variable. */
export function untyped(db: Kysely<Tables>): Kysely<Record<string, Record<string, unknown>>> {
  return db as unknown as Kysely<Record<string, Record<string, unknown>>>;
}

async function primaryKeyOf({ kind, reader }: Database, table: string): Promise<string[]> {
  const query =
    kind === 'sqlite'
      ? sql<{ name: string }>`select name from pragma_table_info(${table}) where pk > 0 order by pk`
      : sql<{ name: string }>`select column_name as name from information_schema.key_column_usage
          where table_schema = current_schema() and constraint_name = ${`${table}Key`} order by ordinal_position`;
  return (await query.execute(reader)).rows.map(({ name }) => name);
}

/** `accounts` and every table with rows of an account. Asked of the database, so that a new table is never left out. */
export async function accountTables(database: Database): Promise<AccountTable[]> {
  const tables: AccountTable[] = [];
  for (const { name, columns } of await database.reader.introspection.getTables()) {
    const types = new Map(columns.map((column) => [column.name, column.dataType]));
    const owner = name === 'accounts' ? 'id' : 'accountId';
    if (!types.has(owner)) continue;
    const key = (await primaryKeyOf(database, name)).filter((column) => column !== owner);
    const by = (key.length > 0 ? key : [owner]).map(
      (column) => [column, /int/i.test(types.get(column) ?? '') ? 'int' : 'text'] as const,
    );
    tables.push({ name, owner, types, key: { by: Object.fromEntries(by) } });
  }
  return tables;
}
