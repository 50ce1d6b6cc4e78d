import { routes, type RouteName } from '@direct-sales/contract';
import { assertStockValue, MAX_PRICE_CENTS, MAX_QTY, MAX_STOCK_CENTS } from '@direct-sales/domain';
import { expect, test } from 'vitest';
import { inDays } from './support/route-samples/records';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();

const TOO_MUCH = 'can be worth at most $100,000,000.00';
const DEAREST = MAX_STOCK_CENTS / MAX_QTY;

const setCost = (shop: Shop, id: string, wholesaleCents: number) =>
  shop.call('updateProduct', { params: { id }, body: { wholesaleCents } });

test('a count, an adjustment or an arrival cannot take an item past $100,000,000', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ wholesaleCents: MAX_PRICE_CENTS, qty: 100 });
  await expect(shop.count(productId, MAX_QTY)).rejects.toThrow(TOO_MUCH);
  const body = { productId, kind: 'adjust', delta: 1, cause: 'correction' } as const;
  expect(await shop.refused('addStockMove', { body })).toMatchObject({ status: 409, code: 'tooLarge' });
  await shop.call('addToWholesaleCart', { body: { productId, qty: 1 } });
  await expect(shop.receive(await shop.checkOut(), productId, 1)).rejects.toThrow(TOO_MUCH);
  expect((await shop.item(productId)).qty).toBe(100);
});

test('nor can a first cost, on what she has or on what she had', async () => {
  const shop = await openShop(server);
  const id = await shop.product({ wholesaleCents: null, qty: MAX_QTY });
  await expect(setCost(shop, id, DEAREST + 1)).rejects.toThrow(TOO_MUCH);
  await shop.count(id, 1);
  await expect(setCost(shop, id, DEAREST + 1)).rejects.toThrow(TOO_MUCH);
  await setCost(shop, id, DEAREST);
  expect((await shop.item(id)).costCents).toBe(DEAREST);
});

test('a customer’s units come back to a shelf that is full', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ wholesaleCents: MAX_PRICE_CENTS, qty: 100 });
  const { id } = await shop.sell([{ productId, qty: 1 }]);
  await shop.count(productId, 100);
  await shop.call('cancelOrder', { params: { id } });
  expect((await shop.count(productId, 100)).delta).toBeLessThanOrEqual(0);
  expect((await shop.item(productId)).qty).toBe(100);
});

test('stock that was stored dearer can stay or shrink', () => {
  const stored = 2 * MAX_STOCK_CENTS;
  for (const cents of [stored - 1, stored]) expect(() => assertStockValue('Soap', cents, stored)).not.toThrow();
  expect(() => assertStockValue('Soap', stored + 1, stored)).toThrow(TOO_MUCH);
});

test('every report adds up many items at the limit', async () => {
  const shop = await openShop(server);
  const rows = Array.from({ length: 120 }, (_, index) => `S${index},Item ${index},1000000,${DEAREST / 100},${MAX_QTY}`);
  const body = Buffer.from(['SKU,Name,Price,Cost,On hand', ...rows].join('\n'));
  const { id } = await shop.call('previewProducts', { query: { filename: 'stock.csv' }, body });
  await shop.call('applyImport', { params: { id }, body: {} });

  expect((await shop.call('getShelfValue', { query: { date: inDays(0) } })).costCents).toBe(120 * MAX_STOCK_CENTS);
  const reads = (Object.keys(routes) as RouteName[]).filter((name) => routes[name].method === 'GET');
  for (const name of reads.filter((each) => !routes[each].path.includes(':'))) await shop.call(name);
});
