import { expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

test.each([
  ['a plain draft', {}],
  ['one with a coupon', { couponCodes: ['Ten'] }],
  ['one with its own tax and shipping', { taxPercent: 8.25, shippingRateCents: 500 }],
  ['one that follows the settings', { taxPercent: null, shippingRateCents: null, address: null, creditCents: 0 }],
])('reading %s changes nothing, so the next change goes through', async (_, entered) => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 5 });
  await shop.call('createCoupon', { body: { code: 'Ten', scope: 'cart', type: 'percent', value: 10 } });
  let order = await shop.order([{ productId, qty: 1 }], entered);

  for (const fulfillment of ['inventory', 'dropship', 'openOrder'] as const) {
    expect(await shop.call('getOrder', { params: order })).toEqual(order);
    const lines = [{ productId, qty: 2, fulfillment, discount: { type: 'percent', value: 5 } as const }];
    order = await shop.call('updateOrder', { params: order, body: { ...entered, lines, revision: order.revision } });
  }
  expect(await shop.call('getOrder', { params: order })).toEqual(order);
});
