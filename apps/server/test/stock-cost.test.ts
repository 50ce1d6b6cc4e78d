import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { importFile } from './support/importing';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';
import { buy, ledgerOf, place } from './support/stock';

const server = useServer();
let shop: Shop;

const on = (day: string, time = '12:00') => vi.setSystemTime(`2026-${day}T${time}:00Z`);
const shelf = (day?: string) => shop.call('getShelfValue', { query: { date: day && `2026-${day}` } });
const worth = async (day?: string) => (await shelf(day)).costCents;
const setCost = (productId: string, costCents: number) =>
  shop.call('setMinimum', { params: { productId }, body: { costCents } });
const takings = (day?: string) =>
  shop.call('getTakings', { query: day ? { from: `2026-${day}`, to: `2026-${day}` } : {} });
const giveBack = (order: { id: string; lines: { id: string }[] }, qty: number) =>
  shop.call('returnOrder', { params: order, body: { lines: [{ lineId: order.lines[0]!.id, qty, restock: true }] } });

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  on('03-01');
  shop = await openShop(server, { practice: true });
});
afterEach(() => vi.useRealTimers());

describe('S11: the shelf is worth what she paid', () => {
  test('sell 5 that cost $10, receive 5 at $5, cancel the sale: $75', async () => {
    const productId = await shop.product({ qty: 5 });
    const order = await shop.sell([{ productId, qty: 5 }]);
    await buy(shop, productId, 5, 500);
    await shop.call('cancelOrder', { params: order });
    expect(await worth()).toBe(7500);
  });

  test('buy 10 at $5, sell 5, buy 5 at $11, take the 5 back: $105', async () => {
    const productId = await shop.product();
    await buy(shop, productId, 10, 500);
    const order = await shop.sell([{ productId, qty: 5 }]);
    await buy(shop, productId, 5, 1100);
    await giveBack(order, 5);
    expect(await worth()).toBe(10_500);
    expect((await shop.item(productId)).costCents).toBe(700);
  });

  test('the parts of a bundle each bring their own cost back', async () => {
    const [a, b] = [await shop.product({ qty: 2, wholesaleCents: 300 }), await shop.product({ qty: 4 })];
    const components = [
      { productId: a, qty: 1 },
      { productId: b, qty: 2 },
    ];
    const order = await shop.sell([{ productId: await shop.product({ source: 'bundle', components }), qty: 2 }]);
    expect(order.lines[0]).toMatchObject({ costCents: 4600, partCosts: [600, 4000] });
    await buy(shop, a, 1, 900);
    await giveBack(order, 1);
    expect((await shelf()).largest.map(({ costCents }) => costCents)).toEqual([2000, 1200]);
  });

  test('no cent is made or lost: units sold one by one cost what they were bought for', async () => {
    const productId = await shop.product();
    await buy(shop, productId, 2, 333);
    await buy(shop, productId, 5, 101);
    for (let sold = 0; sold < 7; sold++) await shop.sell([{ productId, qty: 1 }]);
    expect((await takings()).sales.costCents).toBe(1171);
    expect(await ledgerOf(shop)).toEqual({ purchase: 1171, sale: -1171 });
  });

  test('a corrected cost counts from then on, also after a delivery', async () => {
    const productId = await shop.product();
    await buy(shop, productId, 4, 1000);
    await shop.sell([{ productId, qty: 1 }]);
    on('03-02');
    expect(await setCost(productId, 800)).toMatchObject({ costCents: 800, minQty: 0 });
    await shop.sell([{ productId, qty: 1 }]);

    expect([await worth('03-01'), await worth()]).toEqual([3000, 1600]);
    expect((await takings()).sales.costCents).toBe(1800);
    expect((await shop.call('listStockMoves', { query: { productId } })).items[1]).toMatchObject({
      ...{ kind: 'cost', entry: 'revaluation', delta: 0, valueCents: -600, costCents: 800 },
    });
  });

  test('a product’s cost revalues counted units from that day, and never those that a delivery has priced', async () => {
    const id = await shop.product({ qty: 2 });
    const reprice = (wholesaleCents: number) =>
      shop.call('updateProduct', { params: { id }, body: { wholesaleCents } });
    on('03-02');
    await reprice(600);
    expect([await worth('03-01'), await worth()]).toEqual([2000, 1200]);
    await buy(shop, id, 2, 600);
    await reprice(900);
    expect(await worth()).toBe(2400);
  });

  test('a count saved after a delivery takes the cost of its own day', async () => {
    const productId = await shop.product({ qty: 10, wholesaleCents: 500 });
    on('03-02');
    await buy(shop, productId, 10, 1100);
    await shop.count(productId, 8, '2026-03-01T15:00:00Z');
    expect([await worth('03-01'), await worth()]).toEqual([4000, 15_000]);
  });

  test('a count that is dated before a corrected cost leaves that cost standing', async () => {
    const productId = await shop.product({ qty: 10, wholesaleCents: 500 });
    on('03-02');
    await setCost(productId, 800);
    await shop.count(productId, 8, '2026-03-01T15:00:00Z');
    expect([await worth('03-01'), await worth()]).toEqual([4000, 6400]);
  });
});

describe('S12: a cost that she never gave', () => {
  const unknown = { wholesaleCents: undefined };

  test('is unknown: sell a $20 item, then enter $10, and the profit is $10 on the day of the sale', async () => {
    const productId = await shop.product({ qty: 3, ...unknown });
    await shop.product({ name: 'Never stocked', ...unknown });
    const order = await shop.sell([{ productId, qty: 1 }]);
    expect(order.lines[0]!.costCents).toBeNull();
    expect(await takings()).toMatchObject({ uncostedItems: 1 });
    expect(await shelf()).toMatchObject({ uncostedItems: 1, costCents: 0 });
    expect((await shop.call('listInventory', { query: { needsCost: true } })).items).toMatchObject([
      { productId, costCents: null, needsCost: true },
    ]);

    on('03-02');
    await shop.call('updateProduct', { params: { id: productId }, body: { wholesaleCents: 1000 } });
    expect(await takings('03-01')).toMatchObject({ uncostedItems: 0, sales: { profitCents: 1000 } });
    expect(await shelf('03-01')).toMatchObject({ uncostedItems: 0, costCents: 2000 });
    expect((await shop.reload(order)).lines[0]!.costCents).toBe(1000);
  });

  test('only the first cost fills in, and a return keeps its own day', async () => {
    const productId = await shop.product({ qty: 3, ...unknown });
    const order = await shop.sell([{ productId, qty: 3 }]);
    on('03-02');
    await giveBack(order, 1);
    await setCost(productId, 1000);
    await setCost(productId, 400);
    expect([(await takings('03-01')).sales.costCents, (await takings('03-02')).sales.costCents]).toEqual([3000, -1000]);
  });

  test('fills in for dropship lines and for one part of a bundle', async () => {
    const [blank, known] = [await shop.product({ qty: 2, ...unknown }), await shop.product({ qty: 1 })];
    const components = [
      { productId: blank, qty: 2 },
      { productId: known, qty: 1 },
    ];
    const bundle = await shop.product({ source: 'bundle', components });
    expect((await shop.call('getProduct', { params: { id: bundle } })).wholesaleCents).toBeNull();
    await shop.sell([{ productId: bundle, qty: 1 }]);
    await shop.sell([{ productId: blank, qty: 3, fulfillment: 'dropship' }]);
    await setCost(blank, 100);
    expect((await takings()).sales.costCents).toBe(1500);
  });

  test('a bill is a first cost too, also for what came with no price', async () => {
    const productId = await shop.product({ qty: 1, ...unknown });
    const placed = await place(shop, productId, 4);
    await shop.receive(placed, productId, 2);
    expect(await shelf()).toMatchObject({ uncostedItems: 1 });
    await shop.call('receiveOrder', { params: placed, body: { lines: [{ productId, qty: 2, unitCents: 700 }] } });
    expect(await shelf()).toMatchObject({ uncostedItems: 0, costCents: 3500 });
  });

  test('a 0 in a sheet is no first cost, and a later price list leaves her units as they are', async () => {
    const sheet = (cost: string) => importFile(shop, 'products', `SKU,Name,Price,Cost,On hand\nA1,Balm,20,${cost},2\n`);
    await sheet('');
    await sheet('0.00');
    expect(await shelf()).toMatchObject({ uncostedItems: 1 });
    await sheet('10');
    await sheet('11');
    expect(await shelf()).toMatchObject({ uncostedItems: 0, costCents: 2000 });
  });

  test('a cost of $0 that she gives is a cost', async () => {
    const productId = await shop.product({ qty: 2, wholesaleCents: 0 });
    await shop.sell([{ productId, qty: 1 }]);
    await setCost(productId, 500);
    expect(await takings()).toMatchObject({ uncostedItems: 0, sales: { costCents: 0 } });
  });
});

test('B2: every cent of the shelf’s value is on a line of the ledger', async () => {
  const productId = await shop.product({ qty: 5 });
  const [contactId, adjust] = [await shop.contact('Jen'), { productId, kind: 'adjust' as const, delta: -1 }];
  await shop.call('addStockMove', { body: { ...adjust, cause: 'demo', contactId } });
  expect((await shop.call('listStockMoves', { query: { productId } })).items[0]).toMatchObject({ contactName: 'Jen' });
  await shop.call('addStockMove', { body: { ...adjust, cause: 'correction' } });
  await shop.count(productId, 1);
  await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
  const placed = await place(shop, productId, 3);
  await shop.call('receiveOrder', {
    params: placed,
    body: { lines: [{ productId, qty: 5, damagedQty: 1, unitCents: 700 }] },
  });
  await setCost(productId, 800);

  expect(await ledgerOf(shop)).toEqual({
    ...{ opening: 5000, purchase: 4200, sale: -3000, used: -1700 },
    ...{ count: -2000, correction: -1000, owed: 600, revaluation: 300 },
  });
  expect(await worth()).toBe(2400);
});

test('an adjustment names only her own contacts and parties', async () => {
  const productId = await shop.product({ qty: 1 });
  const contactId = await (await openShop(server)).contact();
  const body = { productId, kind: 'adjust' as const, delta: -1, cause: 'gift' as const };
  expect(await shop.refused('addStockMove', { body: { ...body, contactId } })).toMatchObject({ status: 404 });
  expect(await shop.refused('addStockMove', { body: { ...body, partyId: contactId } })).toMatchObject({ status: 404 });
});
