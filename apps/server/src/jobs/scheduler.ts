import { Cron } from 'croner';
import type { App } from '../app';
import { describeError } from '../log';
import { MINUTE } from '../time';
import { backupJobs } from './backups';
import { fileJobs } from './files';
import { invoiceJobs } from './invoices';
import type { Job } from './job';
import { messageJobs } from './messages';
import { partyJobs } from './parties';
import { paymentJobs } from './payments';
import { storageJobs, upkeepJobs } from './upkeep';

const JOBS: Job[] = [...paymentJobs, ...invoiceJobs, ...partyJobs, ...messageJobs, ...fileJobs, ...upkeepJobs];

/** Of several processes, only the one that inserts a period's row runs the job in that period. */
async function claim({ database }: App, job: Job): Promise<boolean> {
  const period = Math.floor(Date.now() / (job.everyMinutes * MINUTE));
  const claimed = await database.writer
    .insertInto('jobRuns')
    .values({ job: job.name, period })
    .onConflict((conflict) => conflict.doNothing())
    .returning('period')
    .executeTakeFirst();
  if (!claimed) return false;
  await database.writer
    .deleteFrom('jobRuns')
    .where('job', '=', job.name)
    .where('period', '<', period - 1)
    .execute();
  return true;
}

/** Runs the jobs whose period has come or, at start-up, all but those that would hold up the start. */
export async function runJobs(app: App, which: 'due' | 'all'): Promise<void> {
  for (const job of which === 'all' ? JOBS : [...JOBS, ...storageJobs, ...backupJobs]) {
    try {
      if ((await claim(app, job)) || which === 'all') await job.run(app);
    } catch (error) {
      app.log.error(`The job "${job.name}" failed`, describeError(error));
    }
  }
}

export async function startJobs(app: App): Promise<{ stop(): Promise<void> }> {
  let running = runJobs(app, 'all');
  await running;
  const cron = new Cron('* * * * *', { protect: true }, () => (running = runJobs(app, 'due')));
  return {
    stop() {
      cron.stop();
      return running;
    },
  };
}
