import { chmod, copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { App } from '../app';
import { codeOf } from '../db/faults';
import { migrate, versionOf } from '../db/migrate';
import { OperatorError } from '../operator-error';
import { MAY_HAVE_GONE, WAITING } from '../services/messages/queue';
import { backUpFor } from './back-up';
import { copyTables } from './copy-tables';
import { keepSignIns } from './keep-sign-ins';
import { withScratchFolder } from './scratch-folder';
import { withSqliteFile } from './sqlite-file';

/** Replaces all data with a backup's, and answers where it has kept what was there. The backup stays as it is. */
export function restore({ database, config }: App, file: string): Promise<string> {
  const unusable = new OperatorError(`${file} is not a backup, or is damaged. Nothing was changed.`);
  return withScratchFolder(config, async (folder) => {
    // An older backup has to be brought up to date first, which happens on a copy.
    const copy = join(folder, 'backup.sqlite');
    await copyFile(file, copy);
    await chmod(copy, 0o600);
    return withSqliteFile(copy, async (backup, connection) => {
      try {
        const intact = connection.pragma('integrity_check', { simple: true }) === 'ok';
        if (!intact || (await versionOf(backup, backup.reader)) === 0) throw unusable;
      } catch (error) {
        throw /^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(codeOf(error)) ? unusable : error;
      }
      await migrate(backup);
      await backup.writer.updateTable('accounts').set({ restoredAt: Date.now() }).execute();
      const waiting = backup.writer.updateTable('outbox').where('status', 'in', [...WAITING, 'mailing']);
      await waiting.set({ status: 'ready', dueAt: null, problem: MAY_HAVE_GONE }).execute();
      const replaced = await backUpFor('before-restore', database, config);
      await copyTables(backup, database, keepSignIns);
      return replaced;
    });
  });
}
