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

test('P13: a cart that was paid meanwhile is one order, and what she took too much is hers to refund', async () => {
  const cart = await shop.pay(await shop.order([{ productId, qty: 1 }]));
  const { order, notices } = await sell({ orderId: cart.id, soldAt: now() });
  expect(order).toMatchObject({ id: cart.id, status: 'completed', totalCents: 4000, paidCents: 6000 });
  expect(order.refunds).toMatchObject([{ paymentId: order.payments[1]!.id, amountCents: 2000, status: 'due' }]);
  expect(notices).toEqual([expect.stringContaining('one order'), expect.stringContaining('$20.00 too much')]);
  expect(await shop.item(productId)).toMatchObject({ qty: 3, held: 0 });
});

test.each([true, false])('P13: units that the cart holds by now are its own (handed over: %s)', async (handOver) => {
  const cart = await shop.pay(await shop.order([{ productId, qty: 2 }]), { amountCents: 1000 });
  const other = await shop.pay(await shop.order([{ productId, qty: 3 }]), { amountCents: 1000 });
  const { order, notices } = await sell({ orderId: cart.id, soldAt: now(), handOver });
  expect(notices).toHaveLength(2);
  for (const { lines } of [order, await shop.reload(other)])
    expect(lines).toMatchObject([{ fulfillment: 'inventory' }]);
  expect(await shop.item(productId)).toMatchObject({ qty: 3, held: 3 });
});

test('P13: the same cart sold on two phones moves its stock once, and voiding one payment ends the refund', async () => {
  const { id } = await shop.order([{ productId, qty: 2 }]);
  await sell({ orderId: id, soldAt: now() });
  const { order } = await sell({ orderId: id, soldAt: now() });
  const voided = await shop.call('voidPayment', { params: { id, paymentId: order.payments[0]!.id } });
  expect(voided).toMatchObject({ status: 'completed', paidCents: 4000, refunds: [] });
  expect(await shop.item(productId)).toMatchObject({ qty: 3, held: 0 });
});

test('a cart that was paid for more goods meanwhile stays, and only a sale that has happened goes beside it', async () => {
  const cart = await shop.pay(await shop.order([{ productId, qty: 3 }]));
  await expect(sell({ orderId: cart.id })).rejects.toThrow('no longer a draft');
  const { order, notices } = await sell({ orderId: cart.id, soldAt: now() });
  expect(order.id).not.toBe(cart.id);
  expect(notices).toEqual([expect.stringContaining('not counted twice')]);
  expect(await shop.call('getOrder', { params: { id: cart.id } })).toMatchObject({ paidCents: 6000 });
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
