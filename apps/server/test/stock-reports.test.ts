import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;

const on = (day: string, time = '18:00') => vi.setSystemTime(`2026-${day}T${time}:00Z`);
const valueOn = (date?: string) => shop.call('getShelfValue', { query: { date } });
const insightOf = (productId: string) => shop.call('getItemInsight', { params: { productId } });

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  on('03-01');
  shop = await openShop(server, { timeZone: 'America/Chicago' });
});
afterEach(() => vi.useRealTimers());

test('S11: a past day is valued at the quantity, cost and price of that day', async () => {
  const id = await shop.product({ qty: 10 });
  on('03-05');
  await shop.sell([{ productId: id, qty: 4 }]);
  on('03-10');
  await shop.call('updateProduct', { params: { id }, body: { priceCents: 2500, wholesaleCents: 1300 } });
  await shop.call('addToWholesaleCart', { body: { productId: id, qty: 4 } });
  await shop.call('createCoupon', {
    body: { owner: 'corporate', code: 'HALF', scope: 'cart', type: 'percent', value: 50 },
  });
  const cart = await shop.call('getWholesaleCart');
  await shop.call('updateOrder', { params: { id: cart.id }, body: { couponCodes: ['HALF'] } });
  await shop.receive(await shop.checkOut(), id, 4);
  on('03-20');
  await shop.call('updateProduct', { params: { id }, body: { priceCents: 3000 } });

  expect(await valueOn('2026-02-28')).toMatchObject({ qty: 0, costCents: 0, retailCents: 0, largest: [] });
  expect(await valueOn('2026-03-04')).toMatchObject({ qty: 10, costCents: 10_000, retailCents: 20_000 });
  expect(await valueOn('2026-03-05')).toMatchObject({ qty: 6, costCents: 6000, retailCents: 12_000 });
  expect(await valueOn('2026-03-10')).toMatchObject({ qty: 10, costCents: 10_400, retailCents: 25_000 });
  expect(await valueOn()).toMatchObject({ date: '2026-03-20', qty: 10, costCents: 10_400, retailCents: 30_000 });
});

test('a day ends at midnight in her time zone, and a later day is refused', async () => {
  on('03-03', '05:30');
  await shop.product({ qty: 2 });
  on('03-04');
  expect((await valueOn('2026-03-01')).qty).toBe(0);
  expect((await valueOn('2026-03-02')).qty).toBe(2);
  expect(await shop.refused('getShelfValue', { query: { date: '2026-03-05' } })).toMatchObject({ status: 422 });
});

test('owed units and other accounts add nothing, and a deleted product keeps its past value', async () => {
  const owed = await shop.product();
  await shop.sell([{ productId: owed, qty: 3, fulfillment: 'openOrder' }]);
  await shop.product({ name: 'Small', qty: 1 });
  const id = await shop.product({ name: 'Large', qty: 5 });
  await (await openShop(server)).product({ qty: 99 });
  on('03-02');
  await shop.call('deleteProduct', { params: { id } });

  expect(await valueOn('2026-03-01')).toMatchObject({
    itemCount: 2,
    costCents: 6000,
    largest: [{ name: 'Large' }, { name: 'Small' }],
  });
  expect(await valueOn()).toMatchObject({ itemCount: 1, costCents: 1000 });
});

test('an item with no history has nothing to suggest', async () => {
  const insight = await insightOf(await shop.product());
  expect(insight).toMatchObject({ soldUnits: 0, deliveriesMeasured: 0, weeksOfCover: null, suggestion: null });
  expect(new Set(insight.levels.map(({ qty }) => qty))).toEqual(new Set([0]));
});

test('the suggested minimum follows her sales, less returns, and her delivery time', async () => {
  const productId = await shop.product({ qty: 10 });
  const other = await shop.product();
  await shop.call('addToWholesaleCart', { body: { productId, qty: 6 } });
  const placed = await shop.checkOut();
  on('03-08');
  await shop.receive(placed, productId, 5);
  await shop.sell([{ productId, qty: 8 }]);
  on('03-15');
  await shop.receive(placed, productId, 1);
  const cancelled = await shop.sell([{ productId, qty: 2 }]);
  await shop.call('cancelOrder', { params: { id: cancelled.id } });
  await shop.call('addStockMove', { body: { productId, kind: 'adjust', delta: -1, cause: 'damaged' } });
  on('03-29');

  const { levels, ...insight } = await insightOf(productId);
  expect(insight).toEqual({
    soldUnits: 8,
    days: 28,
    deliveryDays: 7,
    deliveriesMeasured: 1,
    weeksOfCover: 3.5,
    suggestion: { minQty: 6, coverDays: 14, expectedUnits: 4, spareUnits: 2 },
  });
  expect([0, 6, 7, 28].map((day) => levels[day])).toEqual([
    { date: '2026-03-01', qty: 10 },
    { date: '2026-03-07', qty: 10 },
    { date: '2026-03-08', qty: 7 },
    { date: '2026-03-29', qty: 7 },
  ]);
  expect((await insightOf(other)).deliveriesMeasured).toBe(1);
  const stranger = await openShop(server);
  expect(await stranger.refused('getItemInsight', { params: { productId } })).toMatchObject({ status: 404 });
});
