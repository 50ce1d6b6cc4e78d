import type { AdjustmentCause, Order } from '@direct-sales/domain';
import { parse } from 'csv-parse/sync';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openBooks } from '../src/db/books';
import { nonZero, profitOf, yearOf } from './support/results';
import { party } from './support/route-samples/records';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date('2025-12-10T18:00:00Z') }));
afterEach(() => void vi.useRealTimers());

const goTo = (day: string) => vi.setSystemTime(new Date(`${day}T18:00:00Z`));
const use = (shop: Shop, productId: string, cause: AdjustmentCause, partyId?: string) =>
  shop.call('addStockMove', { body: { productId, kind: 'adjust', delta: -1, cause, partyId } });
const giveBack = (shop: Shop, { id, lines }: Order, index = 0) =>
  shop.call('returnOrder', { params: { id }, body: { lines: [{ lineId: lines[index]!.id, qty: 1, restock: true }] } });

async function buy(shop: Shop, productId: string, qty: number, shippingRateCents = 0) {
  await shop.call('addToWholesaleCart', { body: { productId, qty } });
  await shop.call('updateOrder', { params: await shop.call('getWholesaleCart'), body: { shippingRateCents } });
  return shop.checkOut();
}

test('B1: $200 of goods that cost $100, a $19 prize, $11.95 of freight and a $25 booth fee leave $44.05', async () => {
  const shop = await openShop(server);
  const [lipstick, prize] = [await shop.product(), await shop.product({ qty: 2, wholesaleCents: 1900 })];
  const partyId = (await party(shop)).id;
  await shop.receive(await buy(shop, lipstick, 10, 1195), lipstick, 10);
  await shop.sell([{ productId: lipstick, qty: 6 }], { partyId, taxPercent: 8.25 });
  await shop.sell([{ productId: lipstick, qty: 4 }]);
  await use(shop, prize, 'gift', partyId);
  await use(shop, prize, 'personalUse');
  await shop.call('createExpense', { body: { on: '2025-12-10', category: 'Booth', amountCents: 2500, partyId } });

  const all = await profitOf(shop, { from: '2025-12-10', to: '2025-12-10' });
  expect(all.netCents).toBe(4405);
  expect(nonZero(all.lines)).toEqual({
    ...{ goods: 20000, costOfGoods: -10000, gift: -1900, freight: -1195, expense: -2500 },
    personalUse: -1900,
  });
  const summary = parse(await shop.call('getYearSummaryCsv'), { bom: true });
  expect(summary).toContainEqual(['Sales tax: 8.25%', 'Tax collected', '9.90']);
  expect(summary).toContainEqual(['Expenses by category', 'Booth', '25.00']);
  expect((await profitOf(shop, { partyId })).netCents).toBe(12000 - 6000 - 1900 - 2500);
  expect(nonZero((await profitOf(shop, { from: '2025-12-11' })).lines)).toEqual({});
});

test('B1: a first count is no gain; later counts, damage on arrival, loans, miles and income count', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 10 });
  await shop.count(productId, 9);
  await shop.receive(await buy(shop, productId, 3), productId, 1, 2);
  await shop.call('cancelOrder', { params: await buy(shop, productId, 1, 700), body: {} });
  const body = { consultant: 'Dana', direction: 'lent' as const, lines: [{ productId, qty: 1 }] };
  await shop.call('settleLoan', { params: await shop.call('createLoan', { body }), body: { moneyCents: 1250 } });
  const entry = { on: '2025-12-10', category: 'Other' };
  await shop.call('createExpense', { body: { ...entry, miles: 10, centsPerMile: 70 } });
  await shop.call('createExpense', { body: { ...entry, kind: 'income', amountCents: 9000 } });
  await use(shop, await shop.product({ qty: 1, wholesaleCents: null }), 'sample');

  const profit = await profitOf(shop);
  expect(nonZero(profit.lines)).toEqual({ counts: -1000, damaged: -2000, loans: 250, mileage: -700, income: 9000 });
  expect(profit).toMatchObject({ netCents: 5550, uncostedItems: 1 });
});

test('B2: unpaid deliveries, dropship, owed units and corrected costs each have their line', async () => {
  const shop = await openShop(server, { practice: true });
  const [productId, awaited] = [await shop.product({ qty: 10 }), await shop.product({ wholesaleCents: 400 })];
  const onAccount = await shop.place(await shop.order([{ productId, qty: 2 }]), true);
  const mixed = await shop.sell([
    { productId, qty: 1 },
    { productId, qty: 3, fulfillment: 'dropship' },
  ]);
  await shop.sell([{ productId: awaited, qty: 1, fulfillment: 'openOrder' }]);
  goTo('2026-01-05');
  await shop.pay(onAccount);
  await giveBack(shop, mixed, 1);
  await shop.call('setMinimum', { params: { productId }, body: { costCents: 1100 } });
  const lines = [{ productId: awaited, qty: 1, unitCents: 450 }];
  await shop.call('receiveOrder', { params: await shop.checkOut(), body: { lines } });

  const [first, second] = [(await yearOf(shop, 2025)).stock, (await yearOf(shop, 2026)).stock];
  expect(first).toMatchObject({ openingCents: 0, closingCents: 7000 });
  expect(nonZero(first.lines)).toEqual({
    ...{ firstCounts: 10000, costOfGoods: -4400, dropship: 3000 },
    ...{ deliveredUnpaid: -2000, owedUnits: 400 },
  });
  expect(second).toMatchObject({ openingCents: 7000, closingCents: 7700 });
  expect(nonZero(second.lines)).toEqual({
    ...{ purchases: 450, costOfGoods: -1000, dropship: -1000, deliveredApart: 2000 },
    ...{ revalued: 700, owedUnits: -400, owedCost: -50 },
  });

  const rows = parse(await shop.call('getYearSummaryCsv', { query: { year: 2025 } }), { bom: true });
  expect(rows).toContainEqual(['Profit', 'Net profit', '56.00']);
  expect(rows).toContainEqual(['Inventory at cost', 'Closing stock', '70.00']);
  expect((await shop.call('getYearSummaryPdf')).subarray(0, 5).toString()).toBe('%PDF-');
});

test('a ledger that is read in several slices is counted once, also where many rows share a moment', async () => {
  const shop = await openShop(server);
  const { id: orderId } = await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }]);
  const books = await openBooks(server.app, shop.user.id);
  await books.transact(async (tx) => {
    const { accountId, ...sale } = await tx.select('sales').selectAll().executeTakeFirstOrThrow();
    const copy = (n: number) => ({ ...sale, orderId, id: `copy-${n}`, at: sale.at + Math.max(0, n - 2500) });
    await tx.insert(
      'sales',
      Array.from({ length: 6999 }, (_, n) => copy(n)),
    );
  });
  expect(await shop.call('getSales')).toMatchObject({ orders: 7000, goodsCents: 7000 * 2000 });
  expect((await shop.call('getSalesTax')).total.untaxedCents).toBe(7000 * 2000);
  const ids: string[] = [];
  for (let cursor: string | undefined, more = true; more; more = cursor !== undefined) {
    const page = await shop.call('listProfitEntries', { query: { cursor, limit: 200 } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  }
  expect([ids.length, new Set(ids).size, ids[0]]).toEqual([7000, 7000, 'copy-6998']);
  await books.transact((tx) => tx.delete('sales').where('id', 'like', 'copy-%').execute());
});

test('best sellers, best customers and a contact’s spend leave out what came back or was never paid', async () => {
  const shop = await openShop(server);
  const soap = await shop.product({ name: 'Soap', qty: 20, priceCents: 500 });
  const lamp = await shop.product({ name: 'Lamp', qty: 20 });
  const [ann, bea] = [await shop.contact('Ann'), await shop.contact('Bea')];
  const discount = { type: 'amount' as const, value: 100 };
  await giveBack(shop, await shop.sell([{ productId: lamp, qty: 3, discount }], { contactId: ann }));
  for (const qty of [1, 1]) await shop.sell([{ productId: soap, qty }], { contactId: ann });
  await shop.sell([{ productId: soap, qty: 2 }], { contactId: bea });
  await shop.order([{ productId: soap, qty: 9 }], { contactId: bea });
  const cancelled = await shop.sell([{ productId: lamp, qty: 5 }], { contactId: bea });
  await shop.call('cancelOrder', { params: cancelled, body: {} });

  expect((await shop.call('getBestSellers')).products).toMatchObject([
    { name: 'Lamp', qty: 2, goodsCents: 3933 },
    { name: 'Soap', qty: 4, goodsCents: 2000 },
  ]);
  expect((await shop.call('getBestCustomers')).customers).toMatchObject([
    { name: 'Ann', orders: 3, goodsCents: 4933 },
    { name: 'Bea', orders: 1, goodsCents: 1000 },
  ]);
  expect(await shop.call('getContactSpend', { params: { id: ann } })).toMatchObject({
    ...{ orders: 3, goodsCents: 4933, lastOn: '2025-12-10' },
    usual: [{ name: 'Soap', orders: 2 }, { name: 'Lamp' }],
  });
  expect((await shop.call('getBestSellers', { query: { from: '2025-12-11' } })).products).toEqual([]);
});

test('stock does not move if she has had it for 90 days and sold none', async () => {
  const shop = await openShop(server);
  const [dusty, selling] = [await shop.product({ name: 'Dusty', qty: 5 }), await shop.product({ qty: 5 })];
  await shop.sell([{ productId: dusty, qty: 1 }]);
  goTo('2026-02-10');
  await shop.sell([{ productId: selling, qty: 1 }]);
  await shop.product({ name: 'New', qty: 5 });
  goTo('2026-03-15');
  expect(await shop.call('getSlowStock')).toMatchObject({
    ...{ itemCount: 1, costCents: 4000 },
    items: [{ name: 'Dusty', qty: 4, lastSoldOn: '2025-12-10' }],
  });
});

test('her target counts the company’s products that she ordered in its month or quarter', async () => {
  const shop = await openShop(server);
  const [productId, own] = [await shop.product(), await shop.product({ source: 'custom' })];
  const progress = async (period: 'month' | 'quarter') => {
    await shop.call('updateSettings', { body: { wholesaleTarget: { period, amountCents: 22500 } } });
    return (await shop.call('getWholesaleTarget')).target;
  };
  expect((await shop.call('getWholesaleTarget')).target).toBeNull();
  await buy(shop, productId, 9);
  goTo('2026-01-05');
  await buy(shop, productId, 3, 995);
  goTo('2026-02-05');
  await shop.call('addToWholesaleCart', { body: { productId: own, qty: 1 } });
  await buy(shop, productId, 2);
  expect(await progress('month')).toMatchObject({ from: '2026-02-01', orderedCents: 2000 });
  expect(await progress('quarter')).toMatchObject({ from: '2026-01-01', to: '2026-03-31', orderedCents: 5000 });
});
