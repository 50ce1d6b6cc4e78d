import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { backUp } from '../src/backups/back-up';
import { restore } from '../src/backups/restore';
import { runJobs } from '../src/jobs/scheduler';
import { finishMailing, mailOutbox } from '../src/services/messages/delivery';
import { MAY_HAVE_GONE } from '../src/services/messages/queue';
import { planParty } from './support/parties';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { confirmSender, useSmtp } from './support/smtp';

const smtp = useSmtp();
const server = useServer(smtp.settings);
afterEach(() => vi.useRealTimers());

async function runJobsOn(day: string) {
  await finishMailing(server.app);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(`${day}T18:00:00Z`) });
  await runJobs(server.app, 'all');
  await mailOutbox(server.app);
}

test('R2: a restore mails nothing twice, and the reminders after it go as usual', async () => {
  await runJobsOn('2040-03-01');
  const shop = await openShop(server);
  await confirmSender(server.app, shop.user.id);
  const lines = [{ productId: await shop.product({ qty: 5 }), qty: 1 }];
  const addresses = ['billed@example.com', 'retried@example.com', 'guest@example.com'] as const;
  const bill = async (email: string, dueDate: string) => {
    const body = { contactId: await shop.contact(email, { email }), lines, dueDate };
    await shop.call('sendInvoice', { params: await shop.call('createInvoice', { body }) });
    await mailOutbox(server.app);
  };
  await bill(addresses[0], '2040-03-10');
  smtp.refusals.set(addresses[1], 451);
  await bill(addresses[1], '2040-04-30');
  smtp.refusals.clear();
  const party = await planParty(shop, { startsAt: '2040-03-08T12:00:00Z' });
  await shop.postForm(party.rsvpUrl, { name: 'Guest', response: 'yes', email: addresses[2] });
  const mailed = () => addresses.map((address) => smtp.mailTo(address).length);
  const file = join(server.app.config.dataDir, 'copy.sqlite');
  await backUp(server.app.database, file);
  await runJobsOn('2040-03-07');
  expect(mailed()).toEqual([2, 1, 1]);

  await restore(server.app, file);
  await runJobsOn('2040-03-07');
  expect(mailed()).toEqual([2, 1, 1]);
  await shop.signIn();
  const { items } = await shop.call('listOutbox', { query: { ready: true } });
  expect(items.map(({ problem }) => problem)).toEqual([MAY_HAVE_GONE, MAY_HAVE_GONE, MAY_HAVE_GONE]);

  await runJobsOn('2040-03-10');
  expect(mailed()).toEqual([3, 1, 1]);
});
