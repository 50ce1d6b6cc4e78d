import { routes, type RouteName } from '@direct-sales/contract';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { restore } from '../src/backups/restore';
import { unpackFixture } from './support/fixtures';
import { useServer } from './support/server';
import { PASSWORD, Shop } from './support/shop';

/*
 * A database as a release left it: one account that has lived the sample month. The fixture never changes, and every
 * later release must open it whole. Restoring runs the same migrations as starting on it does, on either database.
 */

const server = useServer();

test('the database of 0.1.0 opens with its figures, and business goes on', async () => {
  await restore(server.app, unpackFixture('database-0.1.0.sqlite', server.app.config.dataDir));

  const shop = new Shop(server);
  Object.assign(shop, await shop.call('signIn', { body: { email: 'released@example.com', password: PASSWORD } }));
  const lists = (Object.keys(routes) as RouteName[]).filter(
    (name) => routes[name].method === 'GET' && !routes[name].path.includes(':'),
  );
  for (const name of lists) await shop.call(name);

  expect(await shop.call('getTakings')).toMatchObject({
    takenCents: 159657,
    sales: { orders: 17, profitCents: 61339 },
  });
  expect(await shop.call('getShelfValue')).toMatchObject({ qty: 113, costCents: 89506 });
  expect(await shop.call('getCreditTotals')).toEqual({ outstandingCents: 5530, overdrawnCents: 0, halfPriceItems: 2 });

  const partPaid = (await shop.call('listOrders', { query: { status: 'awaitingPayment' } })).items.find(
    (order) => order.paidCents > 0,
  )!;
  expect((await shop.pay(partPaid)).status).toBe('paid');
});

test('the waiting messages of 0.1.0 keep their kind, and a link with a discount stays whole', async () => {
  const file = unpackFixture('busy-0.1.0.sqlite', server.app.config.dataDir);
  // The fixture has no invoice reminder and no discounted link, so they are added as 0.1.0 stored them.
  const released = new Sqlite(file);
  released.exec(`
    create temp table reminder as select * from outbox where subject like 'Invoice%';
    update reminder set id = 'reminder', subject = 'Reminder: invoice #20 from Busy Shop';
    insert into outbox select * from reminder;
    create temp table deal as select * from links;
    update deal set id = 'deal', slug = 'deal', title = 'Deal',
      cart = json_set(cart, '$.lines[0].discount', json('{"type":"percent","value":10}'));
    insert into links select * from deal;`);
  released.close();
  await restore(server.app, file);

  const shop = new Shop(server);
  Object.assign(shop, await shop.call('signIn', { body: { email: 'busy@example.com', password: PASSWORD } }));
  const waiting = (await shop.call('listOutbox', { query: { ready: true } })).items;
  expect(Object.fromEntries(waiting.map(({ subject, kind }) => [subject, kind]))).toEqual({
    'Invoice #20 from Busy Shop': 'invoice',
    'Reminder: invoice #20 from Busy Shop': 'invoiceReminder',
    'Reminder: Coming Party': 'partyReminder',
  });
  expect(waiting.map(({ openedAt }) => openedAt)).toEqual([null, null, null, null, null]);
  const links = (await shop.call('listLinks')).items;
  expect(Object.fromEntries(links.map(({ title, fixed }) => [title, fixed]))).toEqual({
    Deal: true,
    'Winter Offer': false,
  });
});
