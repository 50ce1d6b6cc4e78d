import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;
let productId: string;

const noonOf = (day: number) => `2026-03-0${day}T12:00:00Z`;
const on = (day: number) => vi.setSystemTime(noonOf(day));

async function handOver(qty: number, soldAt?: string) {
  const payments = [{ method: 'cash', amountCents: qty * 2000 } as const];
  const body = { lines: [{ productId, qty }], handOver: true, soldAt, payments };
  return (await shop.call('recordSale', { body })).order;
}

async function countOn(day: number, counted: number) {
  on(day);
  await shop.count(productId, counted);
  on(day + 1);
}

async function books() {
  const { netCents } = await shop.call('getProfit', { query: { from: '2026-03-01', to: '2026-03-31' } });
  return { qty: (await shop.item(productId)).qty, netCents };
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  on(1);
  shop = await openShop(server);
  productId = await shop.product({ qty: 5 });
  on(2);
});
afterEach(() => vi.useRealTimers());

describe('P14: a mistake that her stock was already put right for', () => {
  test('a sale rung up twice goes back to stock once, and the next one taken back in full', async () => {
    const [first, second] = [await handOver(2), await handOver(2)];
    await countOn(3, 3);
    await shop.call('voidSale', { params: second });
    expect(await books()).toEqual({ qty: 3, netCents: 2000 });
    await shop.call('voidSale', { params: first });
    expect(await books()).toEqual({ qty: 5, netCents: 0 });
  });

  test('also when the units that the count found have been sold since', async () => {
    const params = await handOver(2);
    await countOn(3, 5);
    await handOver(5);
    await shop.call('voidSale', { params });
    expect(await books()).toEqual({ qty: 0, netCents: 5000 });
  });

  test('a sale dated before a count took nothing, and brings nothing back', async () => {
    await countOn(3, 5);
    await shop.call('voidSale', { params: await handOver(2, noonOf(2)) });
    expect(await books()).toEqual({ qty: 5, netCents: 0 });
  });

  test('a sale of 11 where she had 5 takes its correction with it', async () => {
    on(3);
    await shop.call('voidSale', { params: await handOver(11, noonOf(2)) });
    expect(await books()).toEqual({ qty: 5, netCents: 0 });
  });

  test('units that were marked as delivered and then counted are set aside', async () => {
    const params = await handOver(2);
    await countOn(3, 5);
    await shop.call('undoOrderStep', { params });
    expect(await books()).toEqual({ qty: 3, netCents: 2000 });
  });

  test('a return that a count has missed is not taken off again', async () => {
    const params = await handOver(5);
    await shop.call('returnOrder', {
      params,
      body: { lines: [{ lineId: params.lines[0]!.id, qty: 1, restock: true }] },
    });
    await countOn(3, 0);
    await shop.call('undoReturn', { params });
    expect(await books()).toEqual({ qty: 0, netCents: 5000 });
  });

  test('what a count found before the sale stays found', async () => {
    await countOn(3, 7);
    await shop.call('voidSale', { params: await handOver(2) });
    expect(await books()).toEqual({ qty: 7, netCents: 2000 });
  });
});
