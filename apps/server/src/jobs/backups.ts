import type { App } from '../app';
import type { Job } from './job';

async function backUpOnce({ database, config }: App): Promise<void> {
  if (config.backupsKept === 0) return;
  await (await import('../backups/back-up')).backUpDaily(database, config);
}

// It looks every hour, so that a backup that failed is tried again the same day.
export const backupJobs: Job[] = [{ name: 'daily backup', everyMinutes: 60, run: backUpOnce }];
