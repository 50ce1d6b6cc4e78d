import { isOnAccount, wallClock } from '@direct-sales/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { Client } from './support/client';
import { useServer } from './support/server';

const server = useServer();
afterEach(() => vi.useRealTimers());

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

test('opened before dawn, it has parties at likely hours, pictures, and something of every kind', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-03-20T09:30:00Z') });
  const timeZone = 'America/Chicago';
  const sample = new Client(server, (await new Client(server).call('openSampleAccount', { body: { timeZone } })).token);

  const parties = (await sample.call('listParties')).items;
  const hours = parties.map(({ startsAt, status }) => `${wallClock(Date.parse(startsAt), timeZone)} ${status}`);
  expect(hours.sort()).toEqual([
    '2027-02-27 18:30:00 completed',
    '2027-03-20 18:00:00 active',
    '2027-03-29 10:30:00 upcoming',
  ]);
  expect(parties.filter(({ bookedFromId }) => bookedFromId)).toHaveLength(1);

  const products = (await sample.call('listProducts')).items;
  expect(products.filter(({ imageUrl, category }) => !imageUrl || !category)).toEqual([]);
  expect(products.flatMap(({ variant }) => variant ?? [])).toEqual(['Coral', 'Plum', 'Rose']);
  expect((await fetch(server.url + products[0]!.imageUrl)).headers.get('content-type')).toBe('image/webp');

  const kinds = (await sample.call('listFollowUps')).items.map(({ kind }) => kind);
  expect(new Set(kinds)).toEqual(new Set(['thankYou', 'checkIn', 'birthday', 'date', 'backInStock']));
  expect((await sample.call('listOrders')).items.filter(isOnAccount).map((order) => order.contactName)).toContain(
    'June Carver',
  );
  const taxNames = (await sample.call('listOrders')).items.flatMap(({ taxName }) => taxName ?? []);
  expect(new Set(taxNames)).toEqual(new Set(['Lakeside', 'Millbrook']));
  const expenses = (await sample.call('listExpenses')).items;
  expect(new Set(expenses.map(({ kind }) => kind))).toEqual(new Set(['expense', 'mileage', 'income']));
  expect(await sample.call('getHome')).toMatchObject({ firstSteps: [], todaysParties: 1 });
});
