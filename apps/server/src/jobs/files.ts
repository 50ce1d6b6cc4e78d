import type { App } from '../app';
import type { Job } from './job';

async function removeExpiredImports({ database }: App): Promise<void> {
  await database.writer.deleteFrom('imports').where('expiresAt', '<=', Date.now()).execute();
}

export const fileJobs: Job[] = [{ name: 'expired import previews', everyMinutes: 60, run: removeExpiredImports }];
