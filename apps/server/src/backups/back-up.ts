import { mkdir, open, readdir, rename, rm, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { migrate, versionOf } from '../db/migrate';
import { iso } from '../time';
import { copyTables } from './copy-tables';
import { fileOf, withSqliteFile } from './sqlite-file';

const FLUSH_MS = 10;

/** Page by page, so that requests get their turn. The open read keeps every page as of one moment. */
async function copyEmbedded(database: Database, file: string, written: FileHandle): Promise<void> {
  await withSqliteFile(await fileOf(database), async (_store, connection) => {
    connection.exec('begin; select count(*) from accounts');
    let copying = true;
    // SQLite ends by waiting for the disk on this thread. Flushing all along leaves it little to wait for.
    const flush = async (): Promise<void> => {
      while (copying) await Promise.all([written.sync(), setTimeout(FLUSH_MS)]);
    };
    await Promise.all([connection.backup(file).finally(() => (copying = false)), flush()]);
  });
  // Without a write-ahead log the copy is one file, which opens on read-only media too.
  await withSqliteFile(file, async (_store, connection) => connection.pragma('journal_mode = DELETE'));
}

function copyPostgres(database: Database, file: string): Promise<void> {
  return withSqliteFile(file, async (copy, connection) => {
    // Waiting for the disk here would stop the server. `backUp` does it for the whole file.
    connection.pragma('synchronous = OFF');
    await migrate(copy, await versionOf(database, database.reader));
    await copyTables(database, copy);
  });
}

/** A backup is an SQLite file, whichever database it is of. It gets its name only once it is whole. */
export async function backUp(database: Database, file: string): Promise<void> {
  const partial = `${file}.partial`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const written = await open(partial, 'w', 0o600);
  try {
    try {
      await (database.kind === 'sqlite' ? copyEmbedded(database, partial, written) : copyPostgres(database, partial));
      await written.sync();
    } finally {
      await written.close();
    }
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** A new backup in the backup folder, named by its occasion and time. */
export async function backUpFor(occasion: string, database: Database, { backupDir }: Config): Promise<string> {
  const file = join(backupDir, `${occasion}-${iso(Date.now()).replace(/[:.]/g, '-')}.sqlite`);
  await backUp(database, file);
  return file;
}

/** Makes today's backup unless it is there, and only then drops the oldest, with anything a crash left half written. */
export async function backUpDaily(database: Database, { backupDir, backupsKept }: Config): Promise<void> {
  const today = `daily-${iso(Date.now()).slice(0, 10)}.sqlite`;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const earlier = (await readdir(backupDir)).filter((name) => /^daily-[\d-]{10}\.sqlite/.test(name)).sort();
  if (earlier.includes(today)) return;
  await backUp(database, join(backupDir, today));

  const whole = earlier.filter((name) => name.endsWith('.sqlite'));
  const kept = [...whole, today].slice(-backupsKept);
  for (const name of earlier) if (!kept.includes(name)) await rm(join(backupDir, name), { force: true });
}
