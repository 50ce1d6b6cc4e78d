import type { Job } from './job';

export const backupJobs: Job[] = [
  {
    name: 'daily backup',
    // It looks every hour, so that a backup that failed is tried again the same day.
    everyMinutes: 60,
    async run({ database, config }) {
      if (database.kind !== 'sqlite' || config.backupsKept === 0) return;
      await (await import('../backups/back-up')).backUpDaily(database, config);
    },
  },
];
