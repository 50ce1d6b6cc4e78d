import { expect, test } from 'vitest';
import { Client } from './support/client';
import { useServer } from './support/server';

const server = useServer();

test('a sample account is a practice account with a month of business and something behind every Home tile', async () => {
  const { token, user } = await new Client(server).call('openSampleAccount', { body: { timeZone: 'UTC' } });
  expect(user).toMatchObject({ practice: true, merchantStatus: 'active', expiresAt: expect.any(String) });

  const sample = new Client(server, token);
  const home = await sample.call('getHome');
  expect(home).toMatchObject({
    ordersToFulfill: 2,
    unpaidInvoices: 1,
    todaysParties: 1,
    unreadChats: 1,
    wholesaleOrdersDue: 1,
  });
  expect(Math.min(home.lowStock, home.wholesaleCartProducts)).toBeGreaterThan(0);

  const { items } = await sample.call('listOrders');
  expect(Date.now() - Date.parse(items.at(-1)!.createdAt)).toBeGreaterThan(28 * 86_400_000);
  expect((await sample.call('getCreditTotals')).outstandingCents).toBeGreaterThan(0);
});
