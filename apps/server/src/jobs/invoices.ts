import { followUp, invoicesToFollowUp } from '../services/invoices/follow-up';
import { forgetOldVisits } from '../services/links/clicks';
import { forEachAccount, type Job } from './job';

export const invoiceJobs: Job[] = [
  {
    name: 'invoice reminders',
    // Each account's day begins at its own midnight.
    everyMinutes: 60,
    async run(app) {
      const invoices = await invoicesToFollowUp(app);
      await forEachAccount(app, invoices, (books, { id }) => books.transact((tx) => followUp(tx, id)));
    },
  },
  { name: 'old link visits', everyMinutes: 24 * 60, run: forgetOldVisits },
];
