import { afterEach, expect, test, vi } from 'vitest';
import { importSharedCatalog } from '../src/services/imports/operator';
import { returnUnits } from './support/parties';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

test('each first step stays until it is done or dismissed', async () => {
  const shop = await openShop(server);
  const left = async () => (await shop.call('getHome')).firstSteps;
  expect(await left()).toEqual(['products', 'count', 'discount', 'tax', 'waysToPay']);
  const productId = await shop.product();
  expect(await left()).toEqual(['count', 'discount', 'tax', 'waysToPay']);
  await shop.count(productId, 3);
  await shop.call('updateSettings', { body: { wholesaleDiscountPercent: 40, dismissedSteps: ['waysToPay'] } });
  expect(await left()).toEqual(['tax']);
  await shop.call('updateSettings', { body: { taxPercent: 7 } });
  expect(await left()).toEqual([]);
  await shop.call('updateSettings', { body: { taxPercent: 0, taxRates: [{ id: 'a', name: 'Cook', percent: 9 }] } });
  expect(await left()).toEqual([]);
});

test('sales are those of her own day and month, less returns', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2026-02-01T05:00:00Z') });
  const shop = await openShop(server, { timeZone: 'America/Chicago' });
  const productId = await shop.product({ qty: 20 });
  await shop.sell([{ productId, qty: 1 }]);
  vi.setSystemTime('2026-02-02T05:00:00Z');
  await shop.sell([{ productId, qty: 2 }]);
  vi.setSystemTime('2026-02-02T07:00:00Z');
  await returnUnits(shop, await shop.sell([{ productId, qty: 5 }]), 1);
  expect(await shop.call('getHome')).toMatchObject({ salesTodayCents: 8000, salesThisMonthCents: 12_000 });
});

test('where the operator has a catalog, the other first steps remain', async () => {
  await importSharedCatalog(server.app, { filename: 'list.csv', bytes: Buffer.from('SKU,Name,Retail\nA,Soap,4') });
  const shop = await openShop(server);
  expect((await shop.call('getHome')).firstSteps).toEqual(['count', 'discount', 'tax', 'waysToPay']);
});
