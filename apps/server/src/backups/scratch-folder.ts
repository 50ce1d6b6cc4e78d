import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config';

/** A place for a passing copy of the data. The system's temporary folder may be in memory, and too small. */
export async function withScratchFolder<T>({ backupDir }: Config, work: (folder: string) => Promise<T>): Promise<T> {
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(backupDir, 'scratch-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}
