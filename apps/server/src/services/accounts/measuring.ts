import { sumOf } from '@direct-sales/domain';
import { sql, type SqlBool } from 'kysely';
import type { App } from '../../app';
import { accountTables, untyped, type AccountTable } from '../../db/account-tables';
import type { Books } from '../../db/books';
import { storedBytesOf } from '../../db/storage';
import { forEachAccount } from '../../jobs/job';
import { pagesOf } from '../exports/pages';

/** An account is measured once its writes come to this share of the limit. */
const DRIFT = 0.02;

async function measure({ app, db, account }: Books, tables: AccountTable[]): Promise<void> {
  let bytes = 0;
  for (const table of tables) {
    const rows = untyped(db).selectFrom(table.name).where(table.owner, '=', account.id);
    const sized = rows.select(Object.keys(table.key.by)).select(storedBytesOf(table).as('rowBytes'));
    for await (const page of pagesOf(sized, table.key)) bytes += sumOf(page, ({ rowBytes }) => rowBytes);
  }
  await app.database.writer
    .updateTable('accounts')
    .set({
      // What was written in the meantime still counts.
      storedBytes: sql`"storedBytes" + ${bytes - account.storedBytes}`,
      measuredBytes: bytes,
      measuredRevision: account.revision,
    })
    .where('id', '=', account.id)
    .where('measuredBytes', account.measuredBytes === null ? 'is' : '=', account.measuredBytes)
    .execute();
}

/**
 * A command adds all that it writes to `storedBytes`, even where it replaces a row, and a deletion takes nothing off.
 * This sets the figure right wherever it may have drifted, and wherever it is what stops her.
 */
export async function measureAccounts(app: App): Promise<void> {
  const limit = app.config.accountBytes;
  const due = await app.database.reader
    .selectFrom('accounts')
    .select('id as accountId')
    .where('deletedAt', 'is', null)
    .where(
      sql<SqlBool>`("measuredBytes" is null or "storedBytes" - "measuredBytes" > ${Math.round(limit * DRIFT)}
        or ("storedBytes" > ${limit} and revision <> "measuredRevision"))`,
    )
    .execute();
  if (due.length === 0) return;
  const tables = await accountTables(app.database);
  await forEachAccount(app, due, (books) => measure(books, tables));
}
