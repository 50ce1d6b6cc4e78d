import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';
import { buy, ledgerOf, place } from './support/stock';

const server = useServer();
let shop: Shop;

const on = (day: string) => vi.setSystemTime(`2026-${day}T12:00:00Z`);
const worth = async (day?: string) =>
  (await shop.call('getShelfValue', { query: { date: day && `2026-${day}` } })).costCents;
const profit = async (day: string) =>
  (await shop.call('getProfit', { query: { from: `2026-${day}`, to: `2026-${day}` } })).netCents;
const setCost = (productId: string, costCents: number, costWasWrong?: boolean) =>
  shop.call('setMinimum', { params: { productId }, body: { costCents, costWasWrong } });
const setDiscount = (wholesaleDiscountPercent: number, discountWasWrong?: boolean) =>
  shop.call('updateSettings', { body: { wholesaleDiscountPercent, discountWasWrong } });

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  on('03-01');
  shop = await openShop(server, { practice: true });
});
afterEach(() => vi.useRealTimers());

describe('S16: a mistaken discount', () => {
  test('5% for 50% is taken back from stock, sales and dropship, also after a new price', async () => {
    const productId = await shop.product({ qty: 5, wholesaleCents: undefined });
    const shipped = await shop.product({ wholesaleCents: undefined });
    await shop.sell([{ productId, qty: 2 }]);
    await setDiscount(5);
    await shop.sell([{ productId: shipped, qty: 1, fulfillment: 'dropship' }]);
    expect([await profit('03-01'), await worth()]).toEqual([300, 5700]);

    on('03-02');
    await shop.call('updateProduct', { params: { id: productId }, body: { priceCents: 2200 } });
    await setDiscount(50, true);
    expect([await profit('03-01'), await profit('03-02'), await worth('03-01')]).toEqual([3000, 0, 3000]);
    expect(await ledgerOf(shop)).toEqual({ opening: 5000, sale: -2000 });
  });

  test('costs from an earlier discount, from a product and from her own word stand', async () => {
    await setDiscount(40);
    await shop.product({ qty: 1, wholesaleCents: undefined });
    await setDiscount(5);
    await shop.product({ qty: 1, wholesaleCents: 1900 });
    await setCost(await shop.product({ qty: 1, wholesaleCents: undefined }), 700);
    await setDiscount(50, true);
    expect(await worth()).toBe(1200 + 1900 + 700);
  });
});

describe('S16: a mistaken cost', () => {
  /** The books after a week's trade in an item whose cost was given as this, and taken back as $9.50. */
  async function weekFrom(typedCents: number) {
    on('03-01');
    shop = await openShop(server);
    const productId = await shop.product({ qty: 10, wholesaleCents: typedCents });
    const bundle = await shop.product({ source: 'bundle', components: [{ productId, qty: 2 }] });
    const order = await shop.sell([
      { productId, qty: 1 },
      { productId: bundle, qty: 1 },
    ]);
    const lines = [{ productId, qty: 2 }];
    const loan = await shop.call('createLoan', { body: { consultant: 'Jo', direction: 'lent', lines } });
    on('03-02');
    await buy(shop, productId, 5, 1100);
    await shop.call('addStockMove', { body: { productId, kind: 'adjust', delta: -1, cause: 'gift' } });
    on('03-03');
    const back = [{ lineId: order.lines[1]!.id, qty: 1, restock: true }];
    await shop.call('returnOrder', { params: order, body: { lines: back } });
    await shop.call('returnLoan', { params: loan, body: { lines } });
    on('03-04');
    await shop.sell([{ productId, qty: 15, fulfillment: 'openOrder' }]);
    await buy(shop, productId, 4, 1200);
    on('03-05');
    if (typedCents !== 950) await setCost(productId, 950, true);
    const days = [];
    for (const day of ['03-01', '03-02', '03-03', '03-04', '03-05']) days.push([await profit(day), await worth(day)]);
    return { days, ledger: await ledgerOf(shop), costCents: (await shop.item(productId)).costCents };
  }

  test('leaves every day as if $9.50 had been typed in place of $95', async () => {
    const corrected = await weekFrom(9500);
    expect(corrected.days[0]).toEqual([4000 - 2850, 4750]);
    expect(corrected).toEqual(await weekFrom(950));
  });

  test('that her product gave is gone from the wholesale cart too', async () => {
    const productId = await shop.product({ qty: 2, minQty: 3, wholesaleCents: 4500 });
    await setCost(productId, 450, true);
    expect((await shop.call('getWholesaleCart')).totalCents).toBe(450);
  });

  test('replaces a correction too, and the cost of units that came with no price', async () => {
    const productId = await shop.product({ wholesaleCents: undefined });
    await shop.receive(await place(shop, productId, 4), productId, 4);
    await setCost(productId, 9500);
    await shop.sell([{ productId, qty: 1 }]);
    await setCost(productId, 900);
    expect((await setCost(productId, 950, true)).costCents).toBe(950);
    expect(await ledgerOf(shop)).toEqual({ purchase: 3800, sale: -950 });
  });

  test('that came from a delivery’s bill does not come back with the undone delivery', async () => {
    const productId = await shop.product({ wholesaleCents: undefined });
    await shop.sell([{ productId, qty: 1, fulfillment: 'openOrder' }]);
    const params = await shop.checkOut();
    await shop.call('receiveOrder', { params, body: { lines: [{ productId, qty: 1, unitCents: 9500 }] } });
    await shop.call('undoOrderStep', { params });
    expect((await setCost(productId, 950, true)).costCents).toBe(950);
    expect(await ledgerOf(shop)).toEqual({ sale: -950 });
  });

  test('counts from now on where deliveries alone have set the cost', async () => {
    const productId = await shop.product();
    await buy(shop, productId, 2, 1100);
    await shop.sell([{ productId, qty: 1 }]);
    await setCost(productId, 950, true);
    expect([await profit('03-01'), await worth()]).toEqual([900, 950]);
  });
});

test('S16: a count that puts a first count of 50 right to 5 is no loss, once she says so', async () => {
  const productId = await shop.product({ qty: 50 });
  const params = await shop.count(productId, 5);
  expect(await profit('03-01')).toBe(-45_000);
  await shop.call('setCountEntry', { params, body: { entry: 'opening' } });
  expect([await profit('03-01'), await ledgerOf(shop)]).toEqual([0, { opening: 5000 }]);
});

test('S16: a count takes along to opening stock what a late sale has reversed of it', async () => {
  const productId = await shop.product({ qty: 50 });
  on('03-03');
  const params = await shop.count(productId, 4);
  const payments = [{ method: 'cash', amountCents: 2000 } as const];
  const sale = { lines: [{ productId, qty: 1 }], handOver: true, soldAt: '2026-03-02T12:00:00Z', payments };
  await shop.call('recordSale', { body: sale });
  await shop.call('setCountEntry', { params, body: { entry: 'opening' } });
  expect(await ledgerOf(shop)).toEqual({ opening: 5000, sale: -1000 });
});
