import { OPERATOR_ID } from '../db/account';
import type { Database } from '../db/database';
import { codeOf } from '../db/faults';
import { LATEST_VERSION, versionOf } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { copyTables } from './copy-tables';
import { withSqliteFile } from './sqlite-file';

/** Copies the embedded database into an unused one. A server still running on it would take sales that stay behind. */
export async function moveInto(target: Database, embeddedFile: string): Promise<void> {
  const accounts = target.reader.selectFrom('accounts').select('id').where('id', '!=', OPERATOR_ID);
  if (await accounts.limit(1).executeTakeFirst()) {
    throw new OperatorError('That PostgreSQL database already has accounts. Move into an empty one.');
  }
  await withSqliteFile(embeddedFile, async (source, connection) => {
    try {
      connection.exec('pragma busy_timeout = 0; pragma locking_mode = EXCLUSIVE; begin exclusive; commit');
    } catch (error) {
      throw codeOf(error) === 'SQLITE_BUSY' ? new OperatorError('The server is running. Stop it first.') : error;
    }
    if ((await versionOf(source, source.reader)) < LATEST_VERSION) {
      throw new OperatorError('Start this version of the server once, so that it upgrades the database, then move.');
    }
    await copyTables(source, target);
  });
}
