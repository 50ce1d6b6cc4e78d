import { sql, type Kysely } from 'kysely';
import type { Books } from '../../db/books';
import type { Sort } from '../../db/paging';
import { pagesOf } from './pages';

/** Sign-ins, what is kept for retries and for phones' copies, files waiting to be imported, and uploads' bytes, which go in as files. */
const NOT_HER_RECORDS = ['sessions', 'idempotencyKeys', 'changes', 'imports', 'uploadChunks'];
const SECRET_COLUMN = /hash|secret|token|password/i;

export interface AccountTable {
  name: string;
  /** The column that holds the account's id. */
  owner: string;
  types: Map<string, string>;
}

/** Asked of the database, so that a table which is added later is exported too. */
export async function accountTables({ db }: Books): Promise<AccountTable[]> {
  return (await db.introspection.getTables()).flatMap((table) => {
    const types = new Map(table.columns.map(({ name, dataType }) => [name, dataType]));
    const owner = table.name === 'accounts' ? 'id' : 'accountId';
    return types.has(owner) && !NOT_HER_RECORDS.includes(table.name) ? [{ name: table.name, owner, types }] : [];
  });
}

async function keyOf({ app, db }: Books, { name, owner, types }: AccountTable): Promise<Sort> {
  const query =
    app.database.kind === 'sqlite'
      ? sql<{ name: string }>`select name from pragma_table_info(${name}) where pk > 0 order by pk`
      : sql<{ name: string }>`select column_name as name from information_schema.key_column_usage
          where table_schema = current_schema() and constraint_name = ${`${name}Key`} order by ordinal_position`;
  const key = (await query.execute(db)).rows.map((column) => column.name).filter((column) => column !== owner);
  const columns = key.length > 0 ? key : [owner];
  return {
    by: Object.fromEntries(columns.map((column) => [column, /int/i.test(types.get(column) ?? '') ? 'int' : 'text'])),
  };
}

/** Her rows of one table as a JSON array, in pieces. */
export async function* tableAsJson(books: Books, table: AccountTable): AsyncGenerator<string> {
  const db = books.db as unknown as Kysely<Record<string, Record<string, unknown>>>;
  const rows = db.selectFrom(table.name).selectAll().where(table.owner, '=', books.account.id);
  const shown = [...table.types.keys()].filter((column) => !SECRET_COLUMN.test(column) && column !== 'accountId');
  let before = '[\n';
  for await (const page of pagesOf(rows, await keyOf(books, table), 200)) {
    yield before + page.map((row) => JSON.stringify(row, shown)).join(',\n');
    before = ',\n';
  }
  yield before === '[\n' ? '[]\n' : '\n]\n';
}
