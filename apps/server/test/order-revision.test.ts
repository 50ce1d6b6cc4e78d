import type { RouteName } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop } from './support/shop';
import { place } from './support/stock';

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

test('a step that two devices take from the same sight of an order counts once', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 5 });
  const sale = await shop.place(await shop.order([{ productId, qty: 5 }]));
  const refill = await place(shop, productId, 5);
  const one = { lines: [{ lineId: sale.lines[0]!.id, productId, qty: 1, restock: true }] };
  const steps: [RouteName, Order, object?][] = [
    ['deliverOrder', sale, one],
    ['deliverOrder', sale, one],
    ['undoOrderStep', sale],
    ['returnOrder', sale, one],
    ['returnOrder', sale, one],
    ['undoReturn', sale],
    ['receiveOrder', refill, one],
    ['receiveOrder', refill, one],
    ['undoOrderStep', refill],
  ];
  for (const [name, { id }, body] of steps) {
    const { revision } = await shop.call('getOrder', { params: { id } });
    const send = async () => (await shop.send(name, { params: { id }, query: { revision }, body })).status;
    expect([(await send()) < 300, await send()], name).toEqual([true, 409]);
  }
  expect(await shop.item(productId)).toMatchObject({ qty: 5, held: 3, incoming: 4 });
});

test.each(['voidSale', 'cancelOrder', 'writeOffOrder'] as const)(
  '%s is refused over a payment that she has not seen',
  async (name) => {
    const shop = await openShop(server);
    const params = await shop.place(await shop.order([{ productId: await shop.product({ qty: 1 }), qty: 1 }]));
    await shop.pay(params, { amountCents: 500 });
    expect((await shop.refused(name, { params, query: { revision: params.revision } })).code).toBe('staleOrder');
  },
);

test('a loan’s step that two devices undo is undone once', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 5 });
  const lines = [{ productId, qty: 2 }];
  const params = await shop.call('createLoan', { body: { consultant: 'Kim', direction: 'lent', lines } });
  await shop.call('returnLoan', { params, query: { steps: 1 }, body: { lines } });
  await shop.call('undoLoanStep', { params, query: { steps: 2 } });
  expect((await shop.refused('undoLoanStep', { params, query: { steps: 2 } })).code).toBe('staleLoan');
  expect((await shop.item(productId)).qty).toBe(3);
});
