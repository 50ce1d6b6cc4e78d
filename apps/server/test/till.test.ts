import { beforeEach, expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;
let productId: string;

const sell = (more: { orderId?: string; soldAt?: string; handOver?: boolean } = {}) =>
  shop.call('recordSale', {
    body: {
      lines: [{ productId, qty: 2 }],
      handOver: true,
      payments: [{ method: 'cash', amountCents: 4000 }],
      ...more,
    },
  });
const now = () => new Date().toISOString();

beforeEach(async () => {
  shop = await openShop(server);
  productId = await shop.product({ qty: 5 });
});

test('a sale finishes the stored cart that it names', async () => {
  const cart = await shop.order([{ productId, qty: 1 }]);
  const { order, notices } = await sell({ orderId: cart.id, soldAt: now() });
  expect([order, notices]).toMatchObject([{ id: cart.id, status: 'completed', paidCents: 4000 }, []]);
  expect((await shop.call('listOrders')).items).toHaveLength(1);
  expect(await shop.item(productId)).toMatchObject({ qty: 3, held: 0 });
});

test('a cart that was paid meanwhile stays, and only a sale that has happened is recorded beside it', async () => {
  const cart = await shop.pay(await shop.order([{ productId, qty: 1 }]));
  await expect(sell({ orderId: cart.id })).rejects.toThrow('no longer a draft');
  const { order, notices } = await sell({ orderId: cart.id, soldAt: now() });
  expect(order.id).not.toBe(cart.id);
  expect(notices).toEqual([expect.stringContaining('not counted twice')]);
  expect(await shop.call('getOrder', { params: { id: cart.id } })).toMatchObject({ paidCents: 2000 });
});

test.each([true, false])('a mistaken sale (handed over: %s) is taken back whole, and once', async (handOver) => {
  await shop.call('setMinimum', { params: { productId }, body: { minQty: 5 } });
  const params = { id: (await sell({ handOver, soldAt: now() })).order.id };
  expect(await shop.call('voidSale', { params })).toMatchObject({ status: 'cancelled', paidCents: 0, refunds: [] });
  expect(await shop.item(productId)).toMatchObject({ qty: 5, held: 0 });
  expect((await shop.call('getWholesaleCart')).lines).toEqual([]);
  expect(await shop.refused('voidSale', { params })).toMatchObject({ status: 409 });
});

test('a sale with a return is not taken back', async () => {
  const { order } = await sell();
  const params = { id: order.id };
  await shop.call('returnOrder', { params, body: { lines: [{ lineId: order.lines[0]!.id, qty: 1 }] } });
  expect((await shop.refused('voidSale', { params })).message).toMatch(/has a return/);
});
