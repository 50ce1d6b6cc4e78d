import type { Order } from '@direct-sales/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';
import { buy, ledgerOf, place } from './support/stock';

const server = useServer();
let shop: Shop;
beforeEach(async () => {
  shop = await openShop(server, { practice: true });
});

const close = (params: Order) => shop.call('setOrderStatus', { params, body: { status: 'completed' } });
const undo = (params: Order) => shop.call('undoOrderStep', { params });
const receive = (params: Order, line: { productId: string; qty: number } & Record<string, unknown>) =>
  shop.call('receiveOrder', { params, body: { lines: [line] } });

describe('S10: a wholesale order’s total follows what came', () => {
  test('of 10 at $4, paid, 6 come and she closes it: $16 is due back, and the rest are in the cart again', async () => {
    const productId = await shop.product({ wholesaleCents: 400 });
    const placed = await shop.pay(await place(shop, productId, 10));
    await shop.receive(placed, productId, 6);
    expect(await close(placed)).toMatchObject({
      ...{ status: 'completed', totalCents: 2400, balanceCents: 0 },
      refunds: [{ amountCents: 1600, status: 'due' }],
    });
    expect(await shop.cart(productId)).toEqual({ manual: 4 });
  });

  test('an unpaid order asks only for what came, with its share of coupon and tax, and the shipping', async () => {
    const productId = await shop.product({ wholesaleCents: 400 });
    const coupon = { owner: 'corporate', code: 'QUARTER', scope: 'cart', type: 'percent', value: 25 } as const;
    await shop.call('createCoupon', { body: coupon });
    const cart = await shop.call('addToWholesaleCart', { body: { productId, qty: 21 } });
    await shop.call('updateOrder', {
      params: cart,
      body: { couponCodes: ['QUARTER'], shippingRateCents: 300, taxPercent: 10 },
    });
    const placed = await shop.checkOut();
    await shop.receive(placed, productId, 1);
    const closed = await close(placed);
    expect(closed).toMatchObject({ taxCents: 30, totalCents: 630, balanceCents: 630, refunds: [] });
    expect((await shop.pay(closed)).balanceCents).toBe(0);
  });

  test('4 paid for at $10 and billed at $8.50 leave $6 due back, and billed at $11 leave $4 to pay', async () => {
    const productId = await shop.product();
    const cheaper = await receive(await shop.pay(await place(shop, productId, 4)), {
      productId,
      qty: 4,
      unitCents: 850,
    });
    expect(cheaper).toMatchObject({ totalCents: 3400, refunds: [{ amountCents: 600 }] });
    expect((await shop.item(productId)).costCents).toBe(850);

    const dearer = await receive(await shop.pay(await place(shop, productId, 4)), {
      productId,
      qty: 4,
      unitCents: 1100,
    });
    expect(dearer).toMatchObject({ status: 'completed', totalCents: 4400, balanceCents: 400 });
    expect((await shop.pay(dearer)).balanceCents).toBe(0);
  });

  test('damaged units are refunded or her loss, as she says, and those added by hand return to the cart', async () => {
    const productId = await shop.product();
    const placed = await shop.pay(await place(shop, productId, 5));
    expect(await receive(placed, { productId, qty: 1, damagedQty: 1 })).toMatchObject({ totalCents: 5000 });
    expect(await receive(placed, { productId, qty: 1, damagedQty: 2, damageRefunded: true })).toMatchObject({
      ...{ status: 'completed', totalCents: 3000, refundedCents: 2000 },
    });
    expect(await shop.cart(productId)).toEqual({ manual: 3 });
    expect(await ledgerOf(shop)).toEqual({ purchase: 3000, used: -1000 });
  });

  test('one delivery can bill the same product at two prices', async () => {
    const productId = await shop.product();
    const lines = [
      { productId, qty: 2, unitCents: 500 },
      { productId, qty: 1 },
    ];
    const received = await shop.call('receiveOrder', { params: await place(shop, productId, 3), body: { lines } });
    expect(received).toMatchObject({ status: 'completed', totalCents: 2000 });
  });
});

describe('P14: undoing an arrival', () => {
  test('reverses its units, its cost, its bill and its refund, by new moves', async () => {
    const productId = await shop.product({ wholesaleCents: 1200 });
    await buy(shop, productId, 10, 500);
    const placed = await shop.pay(await place(shop, productId, 6));
    await receive(placed, { productId, qty: 5, damagedQty: 1, unitCents: 1100 });

    const { lines, totalCents, status, refunds } = placed;
    expect(await undo(placed)).toMatchObject({ lines, totalCents, status, refunds, balanceCents: 0 });
    expect(await shop.item(productId)).toMatchObject({ qty: 10, incoming: 6, costCents: 500, inCart: 0 });
    expect(await ledgerOf(shop)).toEqual({ purchase: 5000 });
    expect((await shop.call('listStockMoves', { query: { productId } })).items.map(({ delta }) => delta)).toEqual([
      -5, 5, 10,
    ]);
    expect(await shop.refused('undoOrderStep', { params: placed })).toMatchObject({ status: 409 });
    expect((await shop.call('cancelOrder', { params: placed })).refundedCents).toBe(7200);
  });

  test('takes the latest first, and an emptied shelf goes back to the cost that it had', async () => {
    const productId = await shop.product();
    const placed = await place(shop, productId, 10);
    await receive(placed, { productId, qty: 3, unitCents: 9900 });
    await close(placed);
    expect(await undo(placed)).toMatchObject({ status: 'fulfilling', totalCents: 36_700 });
    expect(await undo(placed)).toMatchObject({ status: 'awaitingPayment', totalCents: 10_000 });
    expect(await shop.item(productId)).toMatchObject({ qty: 0, incoming: 10, costCents: 1000, inCart: 0 });
  });

  test('a refund that she has already had is owed again', async () => {
    const productId = await shop.product();
    const closed = await close(await shop.pay(await place(shop, productId, 2), { cardToken: 'test_succeeded' }));
    expect(await undo(closed)).toMatchObject({ status: 'awaitingPayment', balanceCents: 2000 });
  });

  test('is refused with the way out where fewer units are free than arrived', async () => {
    const productId = await shop.product();
    const received = await buy(shop, productId, 3, 1000);
    const sale = await shop.sell([{ productId, qty: 1 }]);
    expect((await shop.refused('undoOrderStep', { params: received })).message).toMatch(/only 2 .* Cancel or return/);
    await shop.call('cancelOrder', { params: sale });
    expect((await undo(received)).status).toBe('awaitingPayment');
  });

  test('units that a customer was waiting for are owed again, until they have been handed over', async () => {
    const productId = await shop.product({ qty: 1, minQty: 1 });
    const sale = await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    const params = await shop.checkOut();
    const books = async () => [
      { ...(await shop.item(productId)), updatedAt: null },
      await shop.cart(productId),
      await ledgerOf(shop),
      (await shop.call('getOrderProgress', { params: sale })).waitingFor,
    ];
    const before = await books();
    await shop.call('receiveOrder', { params, body: { lines: [{ productId, qty: 3, unitCents: 9900 }] } });
    await undo(params);
    expect(await books()).toEqual(before);

    await shop.receive(params, productId, 3);
    await shop.call('deliverOrder', { params: sale, body: { lines: [{ lineId: sale.lines[0]!.id, qty: 3 }] } });
    expect((await shop.refused('undoOrderStep', { params })).message).toMatch(/3 units .* only 1 /);
  });

  test('customers’ units are on their way again, and return to the cart once if the order is cancelled', async () => {
    const productId = await shop.product({ qty: 1 });
    await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    await shop.sell([{ productId, qty: 4, fulfillment: 'dropship' }]);
    const placed = await shop.checkOut();
    await close(placed);
    expect(await shop.cart(productId)).toEqual({ customerOrder: 2 });
    await undo(placed);
    expect(await shop.cart(productId)).toEqual({});
    await shop.call('cancelOrder', { params: placed });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 3, dropship: 4 });
  });
});

test('S12: a first cost leaves what she was billed for damaged units', async () => {
  const productId = await shop.product({ wholesaleCents: undefined });
  const lines = [{ productId, qty: 0, damagedQty: 1, unitCents: 400 }];
  await shop.call('receiveOrder', { params: await place(shop, productId, 1), body: { lines } });
  await shop.count(productId, 1);
  await shop.call('setMinimum', { params: { productId }, body: { costCents: 900 } });
  expect(await ledgerOf(shop)).toEqual({ opening: 900, purchase: 400, used: -400 });
});

describe('the cart', () => {
  test('a skipped refill that is ordered by hand leaves no row', async () => {
    const productId = await shop.product({ minQty: 3 });
    await shop.call('changeWholesaleCartRow', { params: { productId }, body: { refillQty: 0 } });
    await place(shop, productId, 3);
    expect((await shop.call('getWholesaleCart')).rows).toEqual([]);
  });

  test(
    'of 620 dropship lines it holds 500, says that more wait, and has the rest next',
    { timeout: 120_000 },
    async () => {
      const productId = await shop.product();
      const sell = () => shop.sell([{ productId, qty: 1, fulfillment: 'dropship' }]);
      for (let batch = 0; batch < 20; batch++) await Promise.all(Array.from({ length: 31 }, sell));
      const cart = await shop.call('getWholesaleCart');
      expect([cart.lines.length, cart.moreProducts]).toEqual([500, 1]);
      await shop.checkOut();
      const next = await shop.call('getWholesaleCart');
      expect([next.lines.length, next.moreProducts]).toEqual([120, 0]);
    },
  );
});
