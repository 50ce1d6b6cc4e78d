import { routes, type RouteName } from '@direct-sales/contract';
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
