import { sql, type Kysely } from 'kysely';
import type { App } from '../../app';
import { accountTables, type AccountTable } from '../../db/account-tables';
import type { Transaction } from '../../db/books';
import type { Tables } from '../../db/tables';
import { forEachAccount } from '../../jobs/job';
import { orphanSessions } from './sessions';

const ROWS_AT_ONCE = 100;
/** How long one transaction goes on deleting. SQLite does that on the thread that answers everyone. */
const TURN_MS = 10;

/** Deletes rows of one table for a turn, and tells whether any may be left. */
async function eraseSome(db: Kysely<Tables>, { name, key }: AccountTable, accountId: string): Promise<boolean> {
  const columns = sql.join(Object.keys(key.by).map((column) => sql.ref(column)));
  const hers = sql`${sql.table(name)} where "accountId" = ${accountId}`;
  const some = sql`delete from ${hers} and (${columns}) in (select ${columns} from ${hers} limit ${sql.lit(ROWS_AT_ONCE)})`;
  const end = performance.now() + TURN_MS;
  while (Number((await some.execute(db)).numAffectedRows) === ROWS_AT_ONCE) {
    if (performance.now() > end) return true;
  }
  return false;
}

/** Every row goes with the account's. On SQLite that would be one long statement, so most are taken away first. */
async function erase({ database }: App, accountId: string): Promise<void> {
  const tables = database.kind === 'sqlite' ? await accountTables(database) : [];
  for (const table of tables.filter(({ name }) => name !== 'accounts')) {
    while (await database.transact(accountId, (db) => eraseSome(db, table, accountId)));
  }
  await database.writer.deleteFrom('accounts').where('id', '=', accountId).execute();
}

/** The commit shuts the account and its pages, and frees its address. Its rows are erased after that. */
export async function deleteAccount(
  tx: Transaction,
  cause: 'accountDeleted' | 'accountMoved' = 'accountDeleted',
): Promise<void> {
  const { id } = tx.account;
  await orphanSessions(tx, cause);
  await tx.updateAccount({ email: `${id}@deleted.invalid`, passwordHash: null, deletedAt: tx.now });
  tx.afterCommit(() => tx.app.events.emit('accountDeleted', id));
  tx.afterCommit(() => erase(tx.app, id));
}

/** Also finishes any deletion that a crash cut short. */
export async function removeExpiredAccounts(app: App): Promise<void> {
  const accounts = app.database.reader.selectFrom('accounts').select('id as accountId');
  for (const { accountId } of await accounts.where('deletedAt', 'is not', null).execute()) await erase(app, accountId);
  const expired = await accounts.where('expiresAt', '<', Date.now()).execute();
  await forEachAccount(app, expired, (books) => books.transact(deleteAccount));
}
