import type { App } from '../app';
import { expireCredit, findCreditDue } from '../services/credits/expiry';
import { findPartiesToRemind, remindADayAhead } from '../services/parties/reminders';
import { forEachAccount, type Job } from './job';

export const partyJobs: Job[] = [
  {
    name: 'party reminders',
    everyMinutes: 10,
    async run(app: App): Promise<void> {
      const parties = await findPartiesToRemind(app);
      await forEachAccount(app, parties, (books, { id }) => books.transact((tx) => remindADayAhead(tx, id)));
    },
  },
  {
    name: 'host credit expiry',
    everyMinutes: 10,
    async run(app: App): Promise<void> {
      const due = await findCreditDue(app);
      await forEachAccount(app, due, (books, { contactId }) => books.transact((tx) => expireCredit(tx, contactId)));
    },
  },
];
