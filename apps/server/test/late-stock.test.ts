import { afterCounts } from '@direct-sales/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';
import { buy, ledgerOf } from './support/stock';

const server = useServer();
let shop: Shop;

const time = (clock: string, day = 1) => `2026-03-0${day}T${clock}:00Z`;
const at = (clock: string, day = 1) => vi.setSystemTime(time(clock, day));
const soldAt = (clock: string, productId: string, qty: number, handOver = true) =>
  shop.call('recordSale', {
    body: {
      lines: [{ productId, qty }],
      handOver,
      soldAt: time(clock),
      payments: [{ method: 'cash', amountCents: qty * 2000 }],
    },
  });
const hold = async (productId: string, qty: number) =>
  shop.pay(await shop.order([{ productId, qty }]), { amountCents: 100 });

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  at('08:00');
  shop = await openShop(server);
});
afterEach(() => vi.useRealTimers());

describe('P11: a sale dated in the past', () => {
  test('10 in stock, 2 handed over at 10:00, 8 counted at 12:00, recorded at 13:00: 8, and no loss', async () => {
    const productId = await shop.product({ qty: 10 });
    at('12:00');
    await shop.count(productId, 8);
    at('13:00');
    expect((await soldAt('10:00', productId, 2)).notices).toEqual([]);
    expect((await shop.item(productId)).qty).toBe(8);
    expect(await ledgerOf(shop)).toEqual({ opening: 10_000, sale: -2000 });
  });

  test('the count comes before any shortage, and does not cover units that were still on the shelf', async () => {
    const productId = await shop.product({ qty: 4 });
    at('12:00');
    await shop.count(productId, 1);
    at('13:00');
    expect((await soldAt('10:00', productId, 3)).notices).toEqual([]);
    await soldAt('11:00', productId, 1, false);
    expect(await shop.item(productId)).toMatchObject({ qty: 0, setAside: 1 });
  });

  test('takes the cost of its day, and other sales keep theirs', async () => {
    const productId = await shop.product({ qty: 10, wholesaleCents: 500 });
    at('09:00', 2);
    await buy(shop, productId, 10, 1100);
    const later = await shop.sell([{ productId, qty: 1 }]);
    expect((await soldAt('10:00', productId, 2)).order.lines[0]!.costCents).toBe(1000);
    expect((await shop.reload(later)).lines[0]!.costCents).toBe(800);
    expect(await shop.call('getShelfValue', { query: { date: '2026-03-01' } })).toMatchObject({
      qty: 8,
      costCents: 4000,
    });
    expect(await shop.call('getShelfValue')).toMatchObject({ qty: 17, costCents: 14_200 });
  });
});

describe('P13: goods that she has handed over are a fact', () => {
  test('the books say 3 and she sold 4: qty 0, with a correction of +1', async () => {
    const productId = await shop.product({ qty: 3, name: 'Balm' });
    at('13:00');
    expect((await soldAt('10:00', productId, 4)).notices).toEqual([expect.stringContaining('1 more unit of Balm')]);
    expect((await shop.call('listStockMoves', { query: { productId } })).items).toMatchObject([
      { kind: 'sale', delta: -4, balance: 0 },
      { cause: 'correction', delta: 1 },
      { kind: 'count' },
    ]);
  });

  test('units held or set aside for others go first, and those orders become open-order', async () => {
    const productId = await shop.product({ qty: 4 });
    const paid = await shop.sell([{ productId, qty: 1 }]);
    const open = await shop.sell([{ productId, qty: 1, fulfillment: 'openOrder' }]);
    const holder = await hold(productId, 1);
    at('13:00');
    expect((await soldAt('10:00', productId, 5)).notices).toEqual([
      expect.stringContaining(`order #${open.number}, which now waits`),
      expect.stringContaining(`order #${holder.number}, now open-order`),
      expect.stringContaining(`order #${paid.number}, now open-order`),
      expect.stringContaining('1 more unit'),
    ]);
    expect(await shop.item(productId)).toMatchObject({ qty: -2, owed: 2, held: 0, setAside: 0 });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 2 });
    expect((await shop.reload(paid)).lines).toMatchObject([{ fulfillment: 'openOrder', costCents: 1000 }]);
  });
});

describe('S8: offline counts', () => {
  test.each([[[3, 3]], [[3, 1]], [[1, 1, 1]], [[0, 5, 2]]])('the phone and the server agree on %j', async (counts) => {
    const productId = await shop.product({ qty: 1 });
    await hold(productId, 1);
    await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
    const { qty, owed, held, setAside } = afterCounts(await shop.item(productId), counts);
    at('10:00');
    for (const [index, counted] of counts.entries()) await shop.count(productId, counted, time(`09:0${index}`));
    expect(await shop.item(productId)).toMatchObject({ qty, owed, held, setAside });
  });

  test('a hold that is cancelled before the count syncs was still there when she counted', async () => {
    const productId = await shop.product({ qty: 3 });
    const holder = await hold(productId, 3);
    await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
    at('09:30');
    await shop.call('cancelOrder', { params: holder });
    at('10:00');
    await shop.count(productId, 3, time('09:00'));
    expect(await shop.item(productId)).toMatchObject({ qty: 1, setAside: 2 });
  });

  test('an open-order sale made since bears what the count did not find', async () => {
    const productId = await shop.product({ qty: 3 });
    at('09:30');
    await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    at('10:00');
    expect((await shop.count(productId, 1, time('09:00'))).notice).toBeNull();
    expect(await shop.item(productId)).toMatchObject({ qty: -2, owed: 2 });
  });

  test.each([undefined, time('07:10')])('with the server’s clock set back, a count of 7 gives 7', async (countedAt) => {
    const productId = await shop.product({ qty: 10 });
    await shop.sell([{ productId, qty: 3 }]);
    at('07:11');
    await shop.count(productId, 7, countedAt);
    expect((await shop.item(productId)).qty).toBe(7);
  });
});
