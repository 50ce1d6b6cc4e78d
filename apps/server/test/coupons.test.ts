import { afterEach, expect, test, vi } from 'vitest';
import { OPERATOR_ID } from '../src/db/account';
import { openBooks } from '../src/db/books';
import { createProduct } from '../src/services/catalog/products';
import { createCoupon } from '../src/services/coupons/coupons';
import { DAY } from '../src/time';
import { daysAgo, stepsOf } from './support/selling';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

/** $5 off, and a cart of 2 × $20 to use it on. */
async function fiveOff(terms = {}) {
  const shop = await openShop(server, { practice: true });
  const lines = [{ productId: await shop.product({ qty: 20 }), qty: 2 }];
  const coupon = await shop.call('createCoupon', {
    body: { code: 'FIVE', scope: 'cart', type: 'amount', value: 500, ...terms },
  });
  return {
    ...{ shop, lines, ...stepsOf(shop) },
    cart: (more = {}) => shop.order(lines, { couponCodes: ['FIVE'], ...more }),
    switchTo: (active: boolean) => shop.call('updateCoupon', { params: coupon, body: { active } }),
    uses: async () => (await shop.call('getCoupon', { params: coupon })).uses,
  };
}

test('T9, P6: voiding a $37.89 check the day after its coupon ended leaves exactly $37.89 due', async () => {
  const { shop, cart, voidPayment } = await fiveOff({ endsAt: daysAgo(0).slice(0, 10) });
  const paid = await shop.pay(await cart({ taxPercent: 8.25 }), { method: 'check' });
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + DAY });
  await voidPayment(paid);
  expect([paid.totalCents, (await shop.reload(paid)).balanceCents]).toEqual([3789, 3789]);
});

test('T2: a coupon that is switched off stays on saved orders and links, with the reason, and applies again', async () => {
  const { shop, lines, cart, switchTo, change } = await fiveOff();
  const order = await cart();
  const link = await shop.call('createLink', { body: { cartLines: lines, couponCodes: ['FIVE'] } });
  await switchTo(false);
  const couponEntries = [{ code: 'FIVE', problem: 'FIVE is switched off.' }];
  expect(await shop.reload(order)).toMatchObject({ totalCents: 4000, coupons: [], couponEntries });
  await change(order, { lines, couponCodes: ['FIVE'] });
  expect(await shop.call('updateLink', { params: link, body: { couponCodes: ['FIVE'] } })).toMatchObject({
    couponCodes: ['FIVE'],
    couponProblems: ['FIVE is switched off.'],
  });
  await switchTo(true);
  expect((await shop.reload(order)).totalCents).toBe(3500);
  expect((await shop.call('getLink', { params: link })).totalCents).toBe(3500);
});

test('T2: a minimum spend is on goods after line discounts', async () => {
  const { lines, cart, change } = await fiveOff({ minSpendCents: 4000 });
  const less = [{ ...lines[0]!, discount: { type: 'amount' as const, value: 1 } }];
  await expect(cart({ lines: less, shippingRateCents: 700 })).rejects.toThrow('$40.00 or more: add $0.01');
  const order = await cart();
  expect([order.couponCents, (await change(order, { lines: less })).couponCents]).toEqual([500, 0]);
  expect((await change(order, { lines })).couponCents).toBe(500);
});

test('T2: an order takes its use when it freezes, and gives it back if it is declined or cancelled', async () => {
  const { shop, cart, uses, switchTo } = await fiveOff({ maxUses: 1 });
  const [first, second] = [await cart(), await cart()];
  await shop.pay(first, { cardToken: 'test_failed' });
  expect(await uses()).toBe(0);
  await shop.place(first);
  expect((await switchTo(true)).uses).toBe(1);
  await expect(cart()).rejects.toThrow('FIVE is used up');
  await expect(shop.pay(second)).rejects.toThrow('totalChanged');
  await shop.call('cancelOrder', { params: first });
  expect([(await shop.pay(await shop.reload(second))).totalCents, await uses()]).toEqual([3500, 1]);
});

test('T2: 50% off $100 of the company’s goods and $20 of her own is $70', async () => {
  const shop = await openShop(server);
  await shop.call('createCoupon', {
    body: { code: 'HALF', owner: 'corporate', scope: 'cart', type: 'percent', value: 50 },
  });
  await shop.call('addToWholesaleCart', { body: { productId: await shop.product(), qty: 10 } });
  const cart = await shop.call('addToWholesaleCart', {
    body: { productId: await shop.product({ source: 'custom' }), qty: 2 },
  });
  await stepsOf(shop).change(cart, { couponCodes: ['HALF'] });
  expect((await shop.checkOut()).totalCents).toBe(7000);
});

test('R5: a shared product coupon covers her own product of that SKU', async () => {
  const shop = await openShop(server);
  const own = await shop.product({ sku: 'lip-1' });
  await (
    await openBooks(server.app, OPERATOR_ID)
  ).transact(async (tx) => {
    const { id } = await createProduct(tx, { source: 'corporate', sku: 'LIP-1', name: 'Lipstick', priceCents: 2000 });
    await createCoupon(tx, {
      code: 'LIPS',
      owner: 'corporate',
      scope: 'product',
      type: 'percent',
      value: 20,
      productIds: [id],
    });
  });
  const cart = await shop.call('addToWholesaleCart', { body: { productId: own, qty: 1 } });
  expect((await stepsOf(shop).change(cart, { couponCodes: ['LIPS'] })).totalCents).toBe(800);
  expect((await shop.call('listCoupons')).items[0]?.productIds).toContain(own);
});
