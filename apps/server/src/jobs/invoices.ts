import type { App } from '../app';
import { followUp, invoicesToFollowUp } from '../services/invoices/follow-up';
import { cancelIfAbandoned, unfinishedCheckouts } from '../services/links/abandoned';
import { forgetOldVisits } from '../services/links/clicks';
import { findOldRequests, lapseRequest } from '../services/requests/requests';
import { forEachAccount, type Job } from './job';

async function followUpInvoices(app: App): Promise<void> {
  const invoices = await invoicesToFollowUp(app);
  await forEachAccount(app, invoices, (books, { id }) => books.transact((tx) => followUp(tx, id)));
}

async function cancelAbandonedCheckouts(app: App): Promise<void> {
  const orders = await unfinishedCheckouts(app);
  await forEachAccount(app, orders, (books, { id }) => books.transact((tx) => cancelIfAbandoned(tx, id)));
}

async function lapseOldRequests(app: App): Promise<void> {
  const requests = await findOldRequests(app);
  await forEachAccount(app, requests, (books, { orderId }) => books.transact((tx) => lapseRequest(tx, orderId)));
}

export const invoiceJobs: Job[] = [
  // Hourly, since each account's day begins at its own midnight.
  { name: 'invoice reminders', everyMinutes: 60, run: followUpInvoices },
  { name: 'old requests', everyMinutes: 60, run: lapseOldRequests },
  { name: 'old link visits', everyMinutes: 24 * 60, run: forgetOldVisits },
  { name: 'abandoned checkouts', everyMinutes: 24 * 60, run: cancelAbandonedCheckouts },
];
