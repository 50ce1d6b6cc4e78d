import type { App } from '../app';
import { openBooks, type Books } from '../db/books';
import { describeError } from '../log';

/** Work that the server does by the clock, and once at start-up. Running a job twice must do nothing twice. */
export interface Job {
  name: string;
  everyMinutes: number;
  run(app: App): Promise<void>;
}

/** Does some work for each row's account. One that fails is logged, and does not hold up the others. */
export async function forEachAccount<Row extends { accountId: string }>(
  app: App,
  rows: readonly Row[],
  work: (books: Books, row: Row) => Promise<unknown>,
): Promise<void> {
  for (const row of rows) {
    try {
      await work(await openBooks(app, row.accountId), row);
    } catch (error) {
      app.log.error('A job failed for one account', { accountId: row.accountId, ...describeError(error) });
    }
    // SQLite answers without ever yielding, so requests get their turn here.
    await new Promise(setImmediate);
  }
}
