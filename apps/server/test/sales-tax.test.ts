import type { Order } from '@direct-sales/domain';
import { beforeEach, expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;
let productId: string;

const COUNTY = { id: 'county', name: 'County', percent: 8.25 };
const CITY = { id: 'city', name: 'City', percent: 10 };

beforeEach(async () => {
  shop = await openShop(server, { practice: true });
  await shop.call('updateSettings', { body: { taxPercent: 7, shippingRateCents: 1000, taxRates: [COUNTY, CITY] } });
  productId = await shop.product({ priceCents: 5000, qty: 20 });
});

const one = () => [{ productId, qty: 1 }];
const taxShipping = (on = true) => shop.call('updateSettings', { body: { taxShipping: on } });
const returnAll = ({ id, lines }: Order) =>
  shop.call('returnOrder', { params: { id }, body: { lines: [{ lineId: lines[0]!.id, qty: 1, restock: true }] } });

test('T6: $50 and $10 shipping at 7% is $3.50, and $4.20 once she taxes shipping', async () => {
  const frozen = await shop.pay(await shop.order(one()), { amountCents: 100 });
  const open = await shop.order(one());
  await taxShipping();
  expect(await shop.reload(open)).toMatchObject({ taxCents: 420, totalCents: 6420 });
  expect(await shop.reload(frozen)).toMatchObject({ taxCents: 350, totalCents: 6350 });
});

test('the tax on shipping goes back with the shipping, and stays while that does', async () => {
  await taxShipping();
  expect((await returnAll(await shop.sell(one()))).refundCents).toBe(6420);
  const order = await shop.sell(one());
  await shop.call('deliverOrder', { params: order, body: { lines: [{ lineId: order.lines[0]!.id, qty: 1 }] } });
  expect((await returnAll(order)).refundCents).toBe(5350);
  const { total } = await shop.call('getSalesTax');
  expect(total).toEqual({ taxableCents: 1000, untaxedCents: 0, collectedCents: 840, refundedCents: 770, netCents: 70 });
});

test('splitting off dropship shares the tax on shipping, and dropping the shipping drops its tax', async () => {
  await taxShipping();
  const lines = [...one(), { productId, qty: 2, fulfillment: 'dropship' as const }];
  const whole = await shop.order(lines);
  await shop.call('splitOffDropship', { params: whole });
  const halves = (await shop.call('listOrders')).items;
  expect(halves.map(({ taxCents }) => taxCents).sort((a, b) => a - b)).toEqual([373, 747]);
  expect(halves[0]!.totalCents + halves[1]!.totalCents).toBe(whole.totalCents);

  const handed = await shop.call('makeDropshipOpenOrder', { params: await shop.order(lines, { handOver: true }) });
  expect(handed).toMatchObject({ shippingCents: 0, taxCents: 1050, totalCents: 16_050 });
});

test('an order takes its own rate, then that of where the goods go, then her usual one', async () => {
  const contactId = await shop.contact('Test Customer', { taxRateId: COUNTY.id });
  const party = { type: 'inPerson' as const, title: 'Party', startsAt: new Date().toISOString(), taxRateId: CITY.id };
  const creditRule = { percent: 0, thresholdCents: 0 };
  const { id: partyId } = await shop.call('createParty', { body: { ...party, hostIds: [contactId], creditRule } });
  const rateOf = async (more: object) => {
    const { taxName, taxPercent } = await shop.order(one(), more);
    return [taxName, taxPercent];
  };
  expect(await rateOf({})).toEqual([null, 7]);
  expect(await rateOf({ contactId })).toEqual(['County', 8.25]);
  expect(await rateOf({ contactId, partyId })).toEqual(['City', 10]);
  expect(await rateOf({ contactId, partyId, handOver: false })).toEqual(['County', 8.25]);
  expect(await rateOf({ contactId, taxRateId: CITY.id })).toEqual(['City', 10]);
  expect(await rateOf({ contactId, taxPercent: 0 })).toEqual([null, 0]);

  await shop.order(one(), { partyId, address: '1 Main St' });
  const sheet = String(await shop.call('exportSheet', { params: { name: 'orders' } }));
  expect(sheet).toContain('Tax rate,Tax place,Address,Party');
  expect(sheet).toContain(',10,City,1 Main St,Party');

  await shop.call('updateSettings', { body: { taxRates: [CITY] } });
  expect(await rateOf({ contactId })).toEqual([null, 7]);
  const refusal = await shop.refused('createContact', { body: { name: 'Another', taxRateId: COUNTY.id } });
  expect(refusal.status).toBe(422);
});

test('a frozen order keeps its rate when the rate changes, until she picks another on it', async () => {
  const order = await shop.pay(await shop.order(one(), { taxRateId: COUNTY.id }), { amountCents: 100 });
  await shop.call('updateSettings', { body: { taxRates: [{ ...COUNTY, percent: 9 }, CITY] } });
  const update = (body: object) => shop.call('updateOrder', { params: order, body });
  expect(await update({ note: 'Later', taxRateId: COUNTY.id })).toMatchObject({ taxCents: 413 });
  expect(await update({ taxRateId: CITY.id })).toMatchObject({ taxName: 'City', taxCents: 500 });
});

test('a sale recorded afterwards keeps the percentage and the tax on shipping that she sold at', async () => {
  const sold = { taxRateId: COUNTY.id, taxPercent: 8, taxShipping: true, soldAt: new Date().toISOString() };
  const { order } = await shop.call('recordSale', { body: { lines: one(), ...sold } });
  expect(order).toMatchObject({ taxName: 'County', taxCents: 480 });
});

test('B3: the report goes by rate, leaves a voided sale out, and shows the tax paid to the company', async () => {
  await shop.sell(one(), { taxRateId: CITY.id });
  await returnAll(await shop.sell(one(), { taxRateId: CITY.id, handOver: true }));
  await shop.sell(one(), { taxPercent: 0, handOver: true });
  const { id, payments } = await shop.sell(one());
  await shop.call('voidPayment', { params: { id, paymentId: payments[0]!.id } });
  const cart = await shop.call('addToWholesaleCart', { body: { productId, qty: 2 } });
  await shop.call('updateOrder', { params: cart, body: { taxCents: 165 } });
  await shop.checkOut();

  const none = { collectedCents: 0, refundedCents: 0, netCents: 0 };
  const city = { taxableCents: 5000, untaxedCents: 1000, collectedCents: 1000, refundedCents: 500, netCents: 500 };
  expect(await shop.call('getSalesTax')).toEqual({
    rates: [
      { taxName: null, taxPercent: 0, taxableCents: 0, untaxedCents: 5000, ...none },
      { taxName: 'City', taxPercent: 10, ...city },
    ],
    total: { ...city, untaxedCents: 6000 },
    collectedByCompanyCents: 0,
    paidToCompanyCents: 165,
  });
  expect((await shop.call('getSalesTax', { query: { to: '2020-01-01' } })).rates).toEqual([]);
});
