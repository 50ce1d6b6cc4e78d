import { setTimeout } from 'node:timers/promises';
import { dayOf, shiftDay, type Order } from '@direct-sales/domain';
import { describe, expect, test } from 'vitest';
import { importSharedCatalog } from '../src/services/imports/operator';
import { iso } from '../src/time';
import { planParty } from './support/parties';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

/* Where one feature meets another. */

const server = useServer();

function voidLast(shop: Shop, order: Order): Promise<Order> {
  return shop.call('voidPayment', { params: { id: order.id, paymentId: order.payments.at(-1)!.id } });
}

describe('a payment that is voided and recorded again', () => {
  test.each([
    ['still in the cart', 0, 0, { customerOrder: 3 }],
    ['ordered', 3, 0, {}],
    ['partly here', 3, 2, {}],
    ['here', 3, 3, {}],
  ])('S3: buys open-order units that are %s only once', async (_, ordered, arrived, cart) => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1 });
    let order = await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    const placed = ordered > 0 && (await shop.checkOut());
    if (placed && arrived > 0) await shop.receive(placed, productId, arrived);

    for (let round = 0; round < 2; round++) {
      order = await voidLast(shop, order);
      expect(await shop.cart(productId)).toEqual({});
      order = await shop.pay(await shop.reload(order));
      expect(await shop.cart(productId)).toEqual(cart);
    }
  });

  test('S3: buys only the part of a bundle that was left out of the checkout', async () => {
    const shop = await openShop(server);
    const [ordered, leftOut] = [await shop.product(), await shop.product()];
    const components = [ordered, leftOut].map((productId) => ({ productId, qty: 2 }));
    const bundle = await shop.product({ source: 'bundle', components });
    const order = await shop.sell([{ productId: bundle, qty: 2, fulfillment: 'openOrder' }]);
    await shop.call('checkOutWholesaleCart', { body: { leaveOut: [leftOut] } });

    await shop.pay(await voidLast(shop, order));
    expect([await shop.cart(ordered), await shop.cart(leftOut)]).toEqual([{}, { customerOrder: 4 }]);
  });

  test('S3: still asks for what is owed when the wholesale order is cancelled afterwards', async () => {
    const shop = await openShop(server);
    const productId = await shop.product();
    const order = await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    const placed = await shop.checkOut();
    await shop.pay(await voidLast(shop, order));

    await shop.call('cancelOrder', { params: placed });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 3 });
  });

  test('leaves an order that reading does not change', async () => {
    const shop = await openShop(server);
    const voided = await voidLast(shop, await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }]));
    expect(await shop.reload(voided)).toEqual(voided);
  });
});

describe('S7, S8: an offline count of held units keeps what is owed', () => {
  async function countedWhileHeld() {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 2 });
    const held = await shop.pay(await shop.order([{ productId, qty: 2 }]), { amountCents: 100 });
    await shop.sell([{ productId, qty: 1, fulfillment: 'openOrder' }]);
    await setTimeout(3);
    const countedAt = iso(Date.now());
    await setTimeout(3);
    return { shop, productId, held, sync: () => shop.count(productId, 2, countedAt) };
  }

  test('when their order is paid off before it syncs', async () => {
    const { shop, productId, held, sync } = await countedWhileHeld();
    await shop.pay(held);
    expect(await sync()).toMatchObject({ delta: 0 });
    expect(await shop.item(productId)).toMatchObject({ qty: -1, owed: 1 });
  });

  test('when the owed unit arrives before it syncs', async () => {
    const { shop, productId, sync } = await countedWhileHeld();
    await shop.receive(await shop.checkOut(), productId, 1);
    expect(await sync()).toMatchObject({ delta: 0 });
  });
});

test('S5: one change can drop spare open-order units and skip the refill that would replace them', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 3, minQty: 3 });
  await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
  await shop.call('changeWholesaleCartRow', { params: { productId }, body: { waiting: 0, refillQty: 0 } });
  expect(await shop.cart(productId)).toEqual({});
});

test('P9: an order whose unit went to a party guest waits for ordering, not for a parcel', async () => {
  const shop = await openShop(server);
  const productId = await shop.product();
  const lines = [{ productId, qty: 1, fulfillment: 'openOrder' as const }];
  const first = await shop.sell(lines);
  const placed = await shop.checkOut();
  await shop.sell(lines, { partyId: (await planParty(shop)).id });
  await shop.receive(placed, productId, 1);

  expect(await shop.item(productId)).toMatchObject({ owed: 1, incoming: 0 });
  expect((await shop.call('getOrderProgress', { params: first })).waitingFor).toMatchObject([{ reason: 'toOrder' }]);
});

describe('a discontinued product is not ordered in', () => {
  test('to cover a shortage', async () => {
    const shop = await openShop(server);
    const order = await shop.order([{ productId: await shop.product({ qty: 1, discontinued: true }), qty: 2 }]);
    expect(await shop.refused('coverShortages', { params: order })).toMatchObject({ code: 'discontinued' });
  });

  test('as part of a bundle', async () => {
    const shop = await openShop(server);
    const part = await shop.product({ qty: 1 });
    const productId = await shop.product({ source: 'bundle', components: [{ productId: part, qty: 1 }] });
    const lines = [{ productId, qty: 1, fulfillment: 'openOrder' as const }];
    const link = await shop.call('createLink', { body: { cartLines: lines } });
    await shop.call('updateProduct', { params: { id: part }, body: { discontinued: true } });

    expect(await shop.refused('createOrder', { body: { lines } })).toMatchObject({ status: 422 });
    expect((await shop.call('getLink', { params: link })).cartLines).toMatchObject([{ fulfillment: 'inventory' }]);
  });
});

test('R5: a product of hers that has left a shared SKU is not overwritten by the next to take it', async () => {
  await importSharedCatalog(server.app, { filename: 'list.csv', bytes: Buffer.from('SKU,Name,Price\nS-1,Shared,10') });
  const shop = await openShop(server);
  const id = await shop.product({ sku: 'S-1', name: 'Mine', qty: 4 });
  await shop.call('updateProduct', { params: { id }, body: { sku: 'M-1' } });

  const next = await shop.product({ sku: 'S-1', name: 'Next' });
  expect(await shop.item(id)).toMatchObject({ sku: 'M-1', name: 'Mine', qty: 4 });
  expect(await shop.item(next)).toMatchObject({ sku: 'S-1', name: 'Next', qty: 0 });
});

test('a bundle costs what its components cost today', async () => {
  const shop = await openShop(server);
  const part = await shop.product({ wholesaleCents: 300 });
  const id = await shop.product({ source: 'bundle', components: [{ productId: part, qty: 2 }] });
  await shop.call('updateProduct', { params: { id: part }, body: { wholesaleCents: 450 } });
  expect(await shop.call('getProduct', { params: { id } })).toMatchObject({ wholesaleCents: 900 });
});

test.each([
  ['a BOGO into 100% off the cart', { scope: 'bogo' }, { scope: 'cart' }],
  ['75 cents into 75%', { scope: 'cart', type: 'amount', value: 75 }, { type: 'percent' }],
] as const)('changing a coupon never turns %s', async (_, terms, body) => {
  const shop = await openShop(server);
  const coupon = await shop.call('createCoupon', { body: { code: 'SAVE', ...terms } });
  expect(await shop.refused('updateCoupon', { params: coupon, body })).toMatchObject({ status: 422 });
});

test('a link that has lost a product still takes a coupon', async () => {
  const shop = await openShop(server);
  const [gone, kept] = [await shop.product(), await shop.product()];
  const cartLines = [gone, kept].map((productId) => ({ productId, qty: 1 }));
  const link = await shop.call('createLink', { body: { cartLines } });
  await shop.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
  await shop.call('deleteProduct', { params: { id: gone } });
  const changed = await shop.call('updateLink', { params: link, body: { couponCodes: ['TEN'] } });
  expect(changed.totalCents).toBe(1800);
});

test('R4: an invoice that waits to be sent states the amount and due date that hold now', async () => {
  const shop = await openShop(server);
  const today = dayOf(Date.now(), 'UTC');
  const contactId = await shop.contact('Test Customer', { phone: '202-555-0100' });
  const lines = [{ productId: await shop.product({ qty: 1 }), qty: 1 }];
  const invoice = await shop.call('createInvoice', { body: { contactId, lines, dueDate: today } });
  await shop.call('sendInvoice', { params: invoice });
  const waiting = async () => (await shop.call('listOutbox', { query: { ready: true } })).items.map(({ text }) => text);

  await shop.call('updateInvoice', { params: invoice, body: { dueDate: shiftDay(today, 30) } });
  expect(await waiting()).toEqual([expect.stringContaining('It is due on')]);
  await shop.pay(await shop.reload({ id: invoice.orderId }), { amountCents: 500 });
  expect(await waiting()).toEqual([expect.stringContaining('$15.00')]);
});
