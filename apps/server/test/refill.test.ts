import { describe, expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

describe('S2: the refill is recomputed', () => {
  test('qty 5, min 3: selling 4 asks for 2, and one more for 3 on the same line', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 5, minQty: 3 });
    await shop.sell([{ productId, qty: 4 }]);
    expect(await shop.item(productId)).toMatchObject({ qty: 1, minQty: 3, incoming: 0, owed: 0 });
    expect(await shop.cart(productId)).toEqual({ minStock: 2 });

    await shop.sell([{ productId, qty: 1 }]);
    expect((await shop.call('getWholesaleCart')).lines).toMatchObject([{ tag: 'minStock', qty: 3, unitCents: 1000 }]);
  });

  test('placed units are not asked for again, and come back when their order is cancelled', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1, minQty: 3 });
    const placed = await shop.checkOut();
    await shop.sell([{ productId, qty: 1 }]);
    expect(await shop.cart(productId)).toEqual({ minStock: 1 });

    await shop.call('cancelOrder', { params: placed });
    expect(await shop.cart(productId)).toEqual({ minStock: 3 });
  });

  test('a lower minimum or a higher count shrinks the line or removes it', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1, minQty: 5 });
    await shop.call('setMinimum', { params: { productId }, body: { minQty: 3 } });
    expect(await shop.cart(productId)).toEqual({ minStock: 2 });
    await shop.count(productId, 3);
    expect(await shop.cart(productId)).toEqual({});
  });

  test('a discontinued product sells from the shelf and no longer refills', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 2, minQty: 3 });
    await shop.call('updateProduct', { params: { id: productId }, body: { discontinued: true } });
    await shop.sell([{ productId, qty: 1 }]);
    expect(await shop.cart(productId)).toEqual({});
    const lines = [{ productId, qty: 1, fulfillment: 'openOrder' as const }];
    expect(await shop.refused('createOrder', { body: { lines } })).toMatchObject({ status: 422 });
  });
});

describe('S3: open-order lines', () => {
  async function soldShort() {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1, minQty: 3 });
    const order = await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    return { shop, productId, order };
  }

  test('qty 1, min 3, sell 3: qty −2, owed 2, cart 3 + 2, and never twice', async () => {
    const { shop, productId } = await soldShort();
    expect(await shop.item(productId)).toMatchObject({ qty: -2, owed: 2, setAside: 1 });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 3, minStock: 2 });

    const placed = await shop.checkOut();
    expect(await shop.cart(productId)).toEqual({});
    await shop.call('cancelOrder', { params: placed });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 3, minStock: 2 });
  });

  test('what is still owed after damage or a short close comes back under its tag', async () => {
    const { shop, productId } = await soldShort();
    const placed = await shop.checkOut();
    await shop.receive(placed, productId, 0, 4);
    expect(await shop.cart(productId)).toEqual({ customerOrder: 1, minStock: 3 });

    await shop.call('setOrderStatus', { params: placed, body: { status: 'completed' } });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 2, minStock: 3 });
  });

  test('units of a cancelled customer order do not come back with a cancelled wholesale order', async () => {
    const { shop, productId, order } = await soldShort();
    const placed = await shop.checkOut();
    await shop.call('cancelOrder', { params: order });
    await shop.call('cancelOrder', { params: placed });
    expect(await shop.cart(productId)).toEqual({ minStock: 2 });
  });
});

test('S4: dropship lines skip stock, keep a line per order, and are not among arrivals', async () => {
  const shop = await openShop(server, { practice: true });
  const productId = await shop.product({ qty: 2, minQty: 3 });
  await shop.sell([{ productId, qty: 2, fulfillment: 'dropship' }], { address: '1 Elm St' });
  await shop.sell([{ productId, qty: 1, fulfillment: 'dropship' }]);
  expect((await shop.call('getWholesaleCart')).lines).toMatchObject([
    { tag: 'minStock', qty: 1 },
    { tag: 'customerOrder', fulfillment: 'dropship', qty: 2, shipTo: { address: '1 Elm St' } },
    { tag: 'customerOrder', fulfillment: 'dropship', qty: 1, shipTo: { address: null } },
  ]);

  const placed = await shop.checkOut();
  expect(await shop.item(productId)).toMatchObject({ qty: 2, incoming: 1 });
  const tooMany = await shop.refused('receiveOrder', { params: placed, body: { lines: [{ productId, qty: 2 }] } });
  expect(tooMany.status).toBe(409);
  expect((await shop.receive(placed, productId, 1)).status).toBe('completed');
  expect(await shop.cart(productId)).toEqual({});
});

describe('S5: the cart', () => {
  test('units by hand come on top, and the row holds the sum behind the refill', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1, minQty: 3, source: 'custom' });
    const cart = await shop.call('addToWholesaleCart', { body: { productId, qty: 4 } });
    expect(cart.rows).toMatchObject([{ minQty: 3, qty: 1, incoming: 0, refillQty: 2, manualQty: 4, custom: true }]);
    expect(cart.totalCents).toBe(6000);
  });

  test('a lowered refill holds through checkout, until the stock or minimum changes', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1, minQty: 6 });
    await shop.call('changeWholesaleCartRow', { params: { productId }, body: { refillQty: 2 } });
    expect((await shop.checkOut()).lines).toMatchObject([{ qty: 2 }]);
    expect(await shop.cart(productId)).toEqual({});

    await shop.sell([{ productId, qty: 1 }]);
    expect(await shop.cart(productId)).toEqual({ minStock: 4 });
  });

  test('units that a customer waits for stay, but their row can be left out', async () => {
    const shop = await openShop(server);
    const [productId, other] = [await shop.product({ qty: 1 }), await shop.product({ minQty: 1 })];
    await shop.sell([{ productId, qty: 3, fulfillment: 'openOrder' }]);
    const lower = (waiting: number) => ({ params: { productId }, body: { waiting } });
    expect(await shop.refused('changeWholesaleCartRow', lower(1))).toMatchObject({ code: 'customerWaiting' });
    await shop.call('changeWholesaleCartRow', lower(2));

    const placed = await shop.call('checkOutWholesaleCart', { body: { leaveOut: [productId] } });
    expect(placed.lines).toMatchObject([{ productId: other }]);
    expect(await shop.cart(productId)).toEqual({ customerOrder: 2 });
  });

  test('an empty cart cannot be placed', async () => {
    const shop = await openShop(server);
    expect(await shop.refused('checkOutWholesaleCart', { body: {} })).toMatchObject({ status: 409, code: 'emptyCart' });
  });
});

describe('S10: receiving', () => {
  test('of 10, 6 good and 1 damaged: qty +6, incoming 3, and the damaged unit is asked for again', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ minQty: 10 });
    const placed = await shop.checkOut();
    expect((await shop.receive(placed, productId, 6, 1)).status).toBe('fulfilling');
    expect(await shop.item(productId)).toMatchObject({ qty: 6, incoming: 3 });
    expect(await shop.cart(productId)).toEqual({ minStock: 1 });

    const tooMany = await shop.refused('receiveOrder', { params: placed, body: { lines: [{ productId, qty: 4 }] } });
    expect(tooMany.message).toContain('3 still due');
    expect((await shop.receive(placed, productId, 3)).status).toBe('completed');
  });

  test('arrivals cover what is owed in queue order, and handing over moves no stock', async () => {
    const shop = await openShop(server);
    const productId = await shop.product();
    const lines = [{ productId, qty: 2, fulfillment: 'openOrder' as const }];
    const first = await shop.sell(lines, { contactId: await shop.contact('First') });
    const second = await shop.sell(lines);
    const { covered } = await shop.receive(await shop.checkOut(), productId, 3);
    expect(covered).toMatchObject([
      { orderId: first.id, contactName: 'First', qty: 2 },
      { orderId: second.id, qty: 1 },
    ]);

    const complete = { body: { status: 'completed' as const } };
    expect(await shop.refused('setOrderStatus', { params: second, ...complete })).toMatchObject({ code: 'notHereYet' });
    await shop.call('setOrderStatus', { params: first, ...complete });
    expect(await shop.item(productId)).toMatchObject({ qty: -1, owed: 1, setAside: 1 });
  });
});

describe('S11: cost', () => {
  test('is the moving average after corporate coupons, and is frozen on the line sold', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 2, wholesaleCents: 1000 });
    await shop.call('createCoupon', {
      body: { owner: 'corporate', code: 'FLYER', scope: 'cart', type: 'percent', value: 40 },
    });
    const cart = await shop.call('addToWholesaleCart', { body: { productId, qty: 2 } });
    await shop.call('updateOrder', {
      params: cart,
      body: { couponCodes: ['flyer'], shippingRateCents: 500, taxCents: 99 },
    });
    const placed = await shop.checkOut();
    expect(placed).toMatchObject({ id: cart.id, couponCents: 800, totalCents: 1799 });
    await shop.receive(placed, productId, 2);
    expect((await shop.item(productId)).costCents).toBe(800);

    const sold = await shop.sell([{ productId, qty: 3 }]);
    await shop.call('updateProduct', { params: { id: productId }, body: { wholesaleCents: 5000 } });
    expect((await shop.reload(sold)).lines[0]!.costCents).toBe(2400);
  });

  test('at a quantity of zero or less, the new cost stands alone', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ minQty: 1, wholesaleCents: 1000 });
    await shop.receive(await shop.checkOut(), productId, 1);
    await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
    await shop.call('updateProduct', { params: { id: productId }, body: { wholesaleCents: 700 } });
    await shop.receive(await shop.checkOut(), productId, 2);
    expect((await shop.item(productId)).costCents).toBe(700);
  });
});
