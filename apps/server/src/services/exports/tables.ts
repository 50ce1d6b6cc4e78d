import { sql } from 'kysely';
import { accountTables, untyped, type AccountTable } from '../../db/account-tables';
import type { Books } from '../../db/books';
import { pagesOf } from './pages';

/** Sign-ins, what is kept for retries and for phones, waiting imports, and uploads' bytes, which go in as files. */
const NOT_HER_RECORDS = ['sessions', 'idempotencyKeys', 'keptAnswers', 'changes', 'imports', 'uploadChunks'];
const SECRET_COLUMN = /hash|secret|token|password/i;

/** The account's own row, and every table of her records. */
export async function exportedTables({ app }: Books): Promise<AccountTable[]> {
  return (await accountTables(app.database)).filter(({ name }) => !NOT_HER_RECORDS.includes(name));
}

/** Her rows of one table as a JSON array, in pieces. */
export async function* tableAsJson(books: Books, table: AccountTable): AsyncGenerator<string> {
  const rows = untyped(books.db).selectFrom(table.name).selectAll().where(table.owner, '=', books.account.id);
  const shown = [...table.types.keys()].filter((column) => !SECRET_COLUMN.test(column) && column !== 'accountId');
  const texts = shown.filter((column) => /text/i.test(table.types.get(column) ?? ''));
  const sizes = texts.map((column) => sql`coalesce(octet_length(${sql.ref(column)}), 0)`);
  const bytes = sql<number>`${sql.join([sql`0`, ...sizes], sql` + `)}`;
  let before = '[\n';
  for await (const page of pagesOf(rows, { ...table.key, bytes }, 200)) {
    yield before + page.map((row) => JSON.stringify(row, shown)).join(',\n');
    before = ',\n';
  }
  yield before === '[\n' ? '[]\n' : '\n]\n';
}
