import type { TakingsQuery } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-03-10T18:00:00Z') }));
afterEach(() => void vi.useRealTimers());

const day = (date: string) => ({ from: date, to: date });

/** The takings, which must always account for the whole gap between sales and money. */
async function takings(shop: Shop, query: TakingsQuery = {}) {
  const report = await shop.call('getTakings', { query });
  const { sales, companyChargedCents, partPaidCents, takenEarlierCents } = report;
  expect(report.takenCents).toBe(sales.totalCents - companyChargedCents + partPaidCents - takenEarlierCents);
  return report;
}

function returnOne(shop: Shop, { id, lines }: Order) {
  return shop.call('returnOrder', { params: { id }, body: { lines: [{ lineId: lines[0]!.id, qty: 1 }] } });
}

async function shopWithStock(options?: Parameters<typeof openShop>[1]) {
  const shop = await openShop(server, options);
  const productId = await shop.product({ qty: 50 });
  return { shop, productId, units: (qty: number) => [{ productId, qty }] };
}

test('takings add up by tender, with tax, shipping, cost and profit', async () => {
  const { shop, productId, units } = await shopWithStock({ practice: true });
  await shop.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
  const lines = [{ productId, qty: 2, discount: { type: 'amount' as const, value: 500 } }];
  let order = await shop.order(lines, { couponCodes: ['TEN'], taxPercent: 8.25, shippingRateCents: 700 });
  order = await shop.pay(order, { cardToken: 'test_failed' });
  order = await shop.pay(order, { cardToken: 'test_succeeded', amountCents: 3000 });
  await shop.pay(order, { method: 'other', label: 'Venmo' });
  await shop.pay(await shop.order(units(1)), { method: 'other', label: 'venmo' });
  await shop.pay(await shop.order(units(1)), { method: 'check', label: '1041' });
  await shop.pay(await shop.order(units(3)), { cardToken: 'test_pending' });

  expect(await takings(shop, day('2026-03-10'))).toMatchObject({
    takenCents: 8110,
    tenders: [
      { method: 'other', label: expect.stringMatching(/venmo/i), payments: 2, paidCents: 3110, refundedCents: 0 },
      { method: 'card', label: null, payments: 1, paidCents: 3000 },
      { method: 'check', label: null, payments: 1, paidCents: 2000 },
    ],
    sales: { orders: 3, goodsCents: 7150, taxCents: 260, shippingCents: 700, costCents: 4000, profitCents: 3150 },
    pendingCents: 6000,
    partPaidCents: 0,
  });
  expect((await takings(await openShop(server))).takenCents).toBe(0);
});

test('a deposit is money on its day, and the sale comes on the day it is paid off', async () => {
  const { shop, units } = await shopWithStock();
  const order = await shop.pay(await shop.order(units(2)), { amountCents: 1500 });
  vi.setSystemTime('2026-03-11T18:00:00Z');
  await shop.pay(order);

  const [first, second] = [await takings(shop, day('2026-03-10')), await takings(shop, day('2026-03-11'))];
  expect(first).toMatchObject({ takenCents: 1500, partPaidCents: 1500, sales: { totalCents: 0 } });
  expect(second).toMatchObject({ takenCents: 2500, takenEarlierCents: 1500, sales: { totalCents: 4000 } });
  expect(await takings(shop)).toMatchObject({ takenCents: 4000, partPaidCents: 0, takenEarlierCents: 0 });
});

test('a return counts on its own day, and a voided payment never happened', async () => {
  const { shop, units } = await shopWithStock();
  const [kept, mistaken] = [await shop.sell(units(2)), await shop.sell(units(1))];
  vi.setSystemTime('2026-03-11T18:00:00Z');
  const { order } = await returnOne(shop, kept);
  await shop.call('voidPayment', { params: { id: mistaken.id, paymentId: mistaken.payments[0]!.id } });

  expect(await takings(shop, day('2026-03-10'))).toMatchObject({ takenCents: 4000, sales: { orders: 1 } });
  const returned = {
    takenCents: -2000,
    tenders: [{ paidCents: 0, refundedCents: 2000 }],
    sales: { profitCents: -1000 },
  };
  expect(await takings(shop, day('2026-03-11'))).toMatchObject({ ...returned, refundsOpenCents: 2000 });
  await shop.call('markRefunded', { params: { id: order.id, refundId: order.refunds[0]!.id } });
  expect(await takings(shop, day('2026-03-11'))).toMatchObject({ ...returned, refundsOpenCents: 0 });
});

test('what the company charged, and what she paid it, are not takings', async () => {
  const { shop, productId } = await shopWithStock();
  const dropship = await shop.order([{ productId, qty: 2, fulfillment: 'dropship' }], { taxPercent: 10 });
  await returnOne(shop, await shop.pay(dropship, { method: 'company', confirmationNumber: 'C-1' }));
  await shop.call('addToWholesaleCart', { body: { productId, qty: 3 } });
  await shop.pay(await shop.checkOut());

  expect(await takings(shop)).toMatchObject({
    takenCents: 0,
    tenders: [],
    sales: { totalCents: 2200, profitCents: 1000 },
    companyChargedCents: 2200,
    companyTaxCents: 200,
    wholesalePaidCents: 3000,
  });
  expect(await shop.call('getBalances')).toEqual({ owedCents: 0, refundsDueCents: 0 });
});

test('R3: days and months are those of her time zone, across a daylight-saving change', async () => {
  const { shop, units } = await shopWithStock({ timeZone: 'America/Chicago' });
  const moments = ['2026-03-01T05:59:59Z', '2026-03-08T06:00:00Z', '2026-03-09T04:59:59Z', '2026-03-09T05:00:00Z'];
  for (const moment of moments) {
    vi.setSystemTime(moment);
    await shop.sell(units(1));
  }
  expect((await takings(shop, day('2026-03-08'))).takenCents).toBe(4000);
  const { months } = await shop.call('getMonthlySales');
  expect(months).toHaveLength(12);
  expect(months.slice(-2)).toMatchObject([
    { from: '2026-02-01', to: '2026-02-28', goodsCents: 2000, profitCents: 1000 },
    { from: '2026-03-01', to: '2026-03-31', goodsCents: 6000, profitCents: 3000 },
  ]);
  const backwards = await shop.refused('getTakings', { query: { from: '2026-03-09', to: '2026-03-08' } });
  expect(backwards).toMatchObject({ status: 422, fields: { to: 'The end cannot be before the start.' } });
});

test('balances list who owes her, the largest first, and the refunds that she owes', async () => {
  const { shop, units } = await shopWithStock({ practice: true });
  const contactId = await shop.contact('Ana');
  await shop.pay(await shop.order(units(1), { contactId }), { amountCents: 500 });
  await shop.pay(await shop.order(units(2), { contactId }), { cardToken: 'test_pending', amountCents: 1000 });
  const walkUp = await shop.pay(await shop.order(units(1)), { amountCents: 1 });
  await shop.order(units(9), { contactId });
  const { order } = await returnOne(shop, await shop.sell(units(2), { contactId }));

  expect(await shop.call('getBalances')).toEqual({ owedCents: 7499, refundsDueCents: 2000 });
  const first = await shop.call('listDebtors', { query: { limit: 1 } });
  expect(first.items).toMatchObject([
    { name: 'Ana', owedCents: 5500, pendingCents: 1000, orders: [{ balanceCents: 1500 }, { balanceCents: 4000 }] },
  ]);
  expect(await shop.call('listDebtors', { query: { cursor: first.nextCursor! } })).toMatchObject({
    items: [{ id: walkUp.id, name: null, owedCents: 1999 }],
    nextCursor: null,
  });
  expect((await shop.call('listRefundsDue')).items).toMatchObject([
    { id: order.refunds[0]!.id, orderNumber: 5, name: 'Ana', method: 'cash', amountCents: 2000 },
  ]);

  await shop.call('addToWholesaleCart', { body: { ...units(1)[0]!, qty: 3 } });
  await shop.call('cancelOrder', { params: await shop.pay(await shop.checkOut()) });
  const fromCompany = await shop.call('listRefundsDue', { query: { kind: 'wholesale' } });
  expect(fromCompany.items).toMatchObject([{ orderNumber: 6, amountCents: 3000 }]);
  expect((await shop.call('listRefundsDue')).items).toHaveLength(1);
});
