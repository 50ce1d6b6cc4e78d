import type { App } from '../app';
import { followUp, invoicesToFollowUp } from '../services/invoices/follow-up';
import { cancelIfAbandoned, unfinishedCheckouts } from '../services/links/abandoned';
import { forgetOldVisits } from '../services/links/clicks';
import { forEachAccount, type Job } from './job';

async function followUpInvoices(app: App): Promise<void> {
  const invoices = await invoicesToFollowUp(app);
  await forEachAccount(app, invoices, (books, { id }) => books.transact((tx) => followUp(tx, id)));
}

async function cancelAbandonedCheckouts(app: App): Promise<void> {
  const orders = await unfinishedCheckouts(app);
  await forEachAccount(app, orders, (books, { id }) => books.transact((tx) => cancelIfAbandoned(tx, id)));
}

export const invoiceJobs: Job[] = [
  // Hourly, since each account's day begins at its own midnight.
  { name: 'invoice reminders', everyMinutes: 60, run: followUpInvoices },
  { name: 'old link visits', everyMinutes: 24 * 60, run: forgetOldVisits },
  { name: 'abandoned checkouts', everyMinutes: 24 * 60, run: cancelAbandonedCheckouts },
];
