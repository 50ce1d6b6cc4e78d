import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import type { App } from '../app';
import { backUp, backUpFor } from '../backups/back-up';
import { moveInto } from '../backups/move';
import { restore } from '../backups/restore';
import { withScratchFolder } from '../backups/scratch-folder';
import { fileOf } from '../backups/sqlite-file';
import { readConfig } from '../config';
import { OperatorError } from '../operator-error';
import { checkBooks } from '../services/check/check-books';
import { withApp, withExistingDatabase } from './installation';

async function reportOnBooks(app: App): Promise<void> {
  const problems = await checkBooks(app);
  for (const { email, problem } of problems) console.log(`${email}: ${problem}`);
  if (problems.length > 0) throw new OperatorError('The books do not balance.');
  console.log('The books balance.');
}

export function checkCommand(): Promise<void> {
  const config = readConfig(process.env);
  return withExistingDatabase(config, (database) => {
    if (database.kind === 'postgres') return withApp(reportOnBooks);
    // The check locks each account in turn, which on SQLite would hold up every write. So it reads a copy.
    return withScratchFolder(config, async (dataDir) => {
      await backUp(database, join(dataDir, basename(await fileOf(database))));
      await withApp(reportOnBooks, { ...config, dataDir, backupDir: dataDir });
    });
  });
}

export function backupCommand(name?: string): Promise<void> {
  const config = readConfig(process.env);
  if (name && existsSync(name)) throw new OperatorError(`${name} is already there. Name a new file.`);
  return withExistingDatabase(config, async (database) => {
    if (name) await backUp(database, name);
    console.log(`Backed up to ${name ? resolve(name) : await backUpFor('manual', database, config)}`);
  });
}

export function restoreCommand(file: string): Promise<void> {
  return withApp(async (app) => {
    const replaced = await restore(app, file);
    console.log(`Restored ${file}. The data that it replaced is in ${replaced}`);
    console.log('Everyone is signed out. Accounts that were here keep their present address and password.');
    await reportOnBooks(app);
  });
}

export async function moveCommand(url: string): Promise<void> {
  if (!url.startsWith('postgres')) throw new OperatorError('Give the address as postgres://user@host/database.');
  const target = readConfig({ ...process.env, DATABASE_URL: url });
  const file = await withExistingDatabase({ ...target, databaseUrl: undefined }, fileOf);
  await withApp(async (app) => {
    await moveInto(app.database, file);
    console.log(`Moved. Start the server with DATABASE_URL set to that address. ${file} is no longer needed.`);
    await reportOnBooks(app);
  }, target);
}
