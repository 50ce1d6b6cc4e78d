import { afterEach, describe, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
afterEach(() => vi.useRealTimers());

const setClock = (time: string) => vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(time) });
const adjustment = (productId: string, delta: number) => ({
  body: { productId, kind: 'adjust' as const, delta, cause: 'damaged' as const },
});

test('S1: the history explains the quantity, with a running balance across pages', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 5 });
  const order = await shop.sell([{ productId, qty: 2 }]);
  await shop.call('addStockMove', adjustment(productId, -1));

  const first = await shop.call('listStockMoves', { query: { productId, limit: 2 } });
  const second = await shop.call('listStockMoves', { query: { productId, limit: 2, cursor: first.nextCursor! } });
  expect([...first.items, ...second.items]).toMatchObject([
    { delta: -1, reason: 'adjust', cause: 'damaged', balance: 2 },
    { delta: -2, reason: 'retail', refId: order.id, orderNumber: 1, balance: 3 },
    { delta: 5, reason: 'adjust', kind: 'count', balance: 5 },
  ]);
  expect(second.nextCursor).toBeNull();
});

describe('S6: no overselling', () => {
  async function withHold() {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 3 });
    const holder = await shop.pay(await shop.order([{ productId, qty: 3 }]), { amountCents: 100 });
    return { shop, productId, holder };
  }

  test('want 3, have 1: refused before money moves, then 1 from inventory and 2 as open-order', async () => {
    const shop = await openShop(server, { practice: true });
    const productId = await shop.product({ qty: 1 });
    const order = await shop.order([{ productId, qty: 3, discount: { type: 'percent', value: 33.333 } }]);
    const body = { method: 'card' as const, amountCents: 100, cardToken: 'test_succeeded' };
    expect(await shop.refused('payOrder', { params: order, body })).toMatchObject({
      status: 409,
      code: 'outOfStock',
      details: { shortages: [{ wanted: 3, available: 1 }] },
    });
    expect((await shop.reload(order)).payments).toEqual([]);

    const covered = await shop.call('coverShortages', { params: order });
    expect(covered.totalCents).toBe(order.totalCents);
    expect(covered.lines).toMatchObject([
      { fulfillment: 'inventory', qty: 1 },
      { fulfillment: 'openOrder', qty: 2 },
    ]);
    await shop.pay(covered);
    expect(await shop.item(productId)).toMatchObject({ qty: -2, owed: 2 });
  });

  test('a part payment holds its units against sales and adjustments, until it is cancelled', async () => {
    const { shop, productId, holder } = await withHold();
    expect(await shop.item(productId)).toMatchObject({ qty: 3, held: 3 });
    await expect(shop.sell([{ productId, qty: 1 }])).rejects.toThrow('outOfStock');
    expect(await shop.refused('addStockMove', adjustment(productId, -1))).toMatchObject({ status: 409 });

    await shop.call('cancelOrder', { params: holder });
    expect((await shop.sell([{ productId, qty: 3 }])).status).toBe('paid');
  });

  test('a later open-order sale bears the shortage itself', async () => {
    const { shop, productId, holder } = await withHold();
    const later = await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
    await shop.pay(holder);
    expect((await shop.call('listFulfillmentQueue')).items).toMatchObject([
      { id: holder.id, waitingFor: [] },
      { id: later.id, waitingFor: [{ qty: 2, reason: 'toOrder' }] },
    ]);
  });

  test('a held unit that a count finds gone becomes open-order, and she is told', async () => {
    const { shop, productId, holder } = await withHold();
    expect((await shop.count(productId, 1)).notice).toContain('2 units meant for order #1');
    expect((await shop.call('listNotifications')).items).toMatchObject([{ kind: 'stockShort', refId: holder.id }]);

    const paid = await shop.pay(await shop.reload(holder));
    expect(paid).toMatchObject({
      status: 'paid',
      totalCents: 6000,
      lines: [{ qty: 1 }, { qty: 2, fulfillment: 'openOrder' }],
    });
    expect(await shop.cart(productId)).toEqual({ customerOrder: 2 });
  });

  test('a declined card holds nothing', async () => {
    const shop = await openShop(server, { practice: true });
    const productId = await shop.product({ qty: 1 });
    await shop.pay(await shop.order([{ productId, qty: 1 }]), { cardToken: 'test_failed' });
    expect(await shop.item(productId)).toMatchObject({ qty: 1, held: 0 });
  });
});

describe('S7: counts and adjustments', () => {
  test('what is owed stays owed: at −2, a count of 0 leaves −2 and a count of 3 gives 1', async () => {
    const shop = await openShop(server);
    const productId = await shop.product();
    await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
    await shop.count(productId, 0);
    expect((await shop.item(productId)).qty).toBe(-2);
    await shop.count(productId, 3);
    expect(await shop.item(productId)).toMatchObject({ qty: 1, owed: 0, setAside: 2 });
  });

  test('an item says what to leave out and what to count in', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 9 });
    await shop.sell([{ productId, qty: 2 }]);
    await shop.order([{ productId, qty: 3 }], { handOver: true });
    expect(await shop.item(productId)).toMatchObject({ qty: 7, setAside: 2, handedOver: 3 });
  });

  test('an adjustment cannot take the quantity below zero', async () => {
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 1 });
    expect(await shop.refused('addStockMove', adjustment(productId, -2))).toMatchObject({ code: 'notEnoughStock' });
  });
});

describe('S8: an offline count', () => {
  async function soldAfterCount() {
    setClock('2027-03-01T08:00:00Z');
    const shop = await openShop(server);
    const productId = await shop.product({ qty: 12 });
    setClock('2027-03-01T09:30:00Z');
    const order = await shop.sell([{ productId, qty: 2 }]);
    setClock('2027-03-01T10:00:00Z');
    return { shop, productId, order };
  }

  test('10 at 9:00, a sale of 2 at 9:30, synced at 10:00: 8, applied once', async () => {
    const { shop, productId } = await soldAfterCount();
    const request = {
      key: 'count-1',
      body: { productId, kind: 'count' as const, counted: 10, countedAt: '2027-03-01T09:00:00Z' },
    };
    expect(await shop.call('addStockMove', request)).toEqual(await shop.call('addStockMove', request));
    expect((await shop.call('listStockMoves', { query: { productId } })).items.map(({ balance }) => balance)).toEqual([
      8, 10, 12,
    ]);
  });

  test('one older than a count already applied changes nothing', async () => {
    const { shop, productId } = await soldAfterCount();
    await expect(shop.count(productId, 1, '2027-03-01T07:00:00Z')).rejects.toThrow('countSuperseded');
    expect((await shop.item(productId)).qty).toBe(10);
  });

  test('a time in the future is taken as now', async () => {
    const { shop, productId } = await soldAfterCount();
    expect((await shop.count(productId, 4, '2027-03-02T00:00:00Z')).at).toBe('2027-03-01T10:00:00.000Z');
  });

  test('units sold since that were never there become owed', async () => {
    const { shop, productId, order } = await soldAfterCount();
    await shop.count(productId, 1, '2027-03-01T09:00:00Z');
    expect(await shop.item(productId)).toMatchObject({ qty: -1, owed: 1 });
    expect((await shop.reload(order)).lines).toMatchObject([
      { fulfillment: 'inventory' },
      { fulfillment: 'openOrder' },
    ]);
  });

  test('units handed over since were there, so the quantity stops at zero', async () => {
    const { shop, productId, order } = await soldAfterCount();
    await shop.call('setOrderStatus', { params: order, body: { status: 'completed' } });
    expect((await shop.count(productId, 1, '2027-03-01T09:00:00Z')).notice).toContain('Count again');
    expect((await shop.item(productId)).qty).toBe(0);
  });
});

describe('S9: bundles', () => {
  async function withBundle() {
    const shop = await openShop(server);
    const part = await shop.product({ qty: 5, minQty: 4 });
    const bundle = await shop.product({ source: 'bundle', components: [{ productId: part, qty: 2 }] });
    return { shop, part, bundle };
  }

  test('a bundle shows how many can be made, and competes with a loose unit of its component', async () => {
    const { shop, part, bundle } = await withBundle();
    expect((await shop.call('getProduct', { params: { id: bundle } })).available).toBe(2);
    const lines = [{ productId: bundle, qty: 2 }];
    await expect(shop.sell([...lines, { productId: part, qty: 2 }])).rejects.toThrow('outOfStock');
    await shop.sell([...lines, { productId: part, qty: 1 }]);
    expect(await shop.cart(part)).toEqual({ minStock: 4 });
  });

  test('a return puts back the components as they were sold', async () => {
    const { shop, part, bundle } = await withBundle();
    const order = await shop.sell([{ productId: bundle, qty: 1 }]);
    await shop.call('updateProduct', { params: { id: bundle }, body: { components: [{ productId: part, qty: 4 }] } });
    await shop.call('returnOrder', {
      params: order,
      body: { lines: [{ lineId: order.lines[0]!.id, qty: 1, restock: true }] },
    });
    expect((await shop.item(part)).qty).toBe(5);
  });

  test('a bundle has no stock of its own, and cannot contain a bundle', async () => {
    const { shop, bundle } = await withBundle();
    await expect(shop.count(bundle, 1)).rejects.toThrow('bundleHasNoStock');
    await expect(shop.product({ source: 'bundle', components: [{ productId: bundle, qty: 1 }] })).rejects.toThrow(
      '422',
    );
  });

  test('R7: a product in a bundle or on an open order stays, and past orders keep its name and price', async () => {
    const { shop, part, bundle } = await withBundle();
    const remove = (id: string) => ({ params: { id } });
    expect((await shop.refused('deleteProduct', remove(part))).message).toContain('is in the bundle');
    const order = await shop.sell([{ productId: bundle, qty: 1 }]);
    expect((await shop.refused('deleteProduct', remove(bundle))).message).toContain('open order #1');

    const done = await shop.call('setOrderStatus', { params: order, body: { status: 'completed' } });
    await shop.call('deleteProduct', remove(bundle));
    await shop.call('deleteProduct', remove(part));
    expect(await shop.reload(order)).toEqual(done);
    expect((await shop.call('listInventory')).items).toEqual([]);
    expect((await shop.call('getWholesaleCart')).lines).toEqual([]);
  });
});

test('search ignores case and accents, takes wildcards as text, and combines with the filters', async () => {
  const shop = await openShop(server);
  await shop.product({ name: 'Crème Brûlée Candle', sku: '007-A', barcode: '012345678905', qty: 1, minQty: 2 });
  await shop.product({ name: 'Cream 100% Shea', qty: 4 });
  await shop.product({ name: 'Sold out' });
  const names = async (query: object) => (await shop.call('listInventory', { query })).items.map(({ name }) => name);
  expect(await names({ q: 'candle CREME' })).toEqual(['Crème Brûlée Candle']);
  expect(await names({ q: '007-a' })).toEqual(['Crème Brûlée Candle']);
  expect(await names({ q: '%' })).toEqual(['Cream 100% Shea']);
  expect(await names({ q: 'cre', low: true })).toEqual(['Crème Brûlée Candle']);
  expect(await names({ out: true })).toEqual(['Sold out']);
  expect((await shop.call('listProducts', { query: { code: '0012345678905' } })).items).toMatchObject([
    { sku: '007-A' },
  ]);
});

test('a duplicate SKU is refused at its field, whatever its case', async () => {
  const shop = await openShop(server);
  await shop.product({ sku: 'ab-1', name: 'First' });
  const body = { sku: " 'AB-1 ", name: 'Second', priceCents: 1 };
  expect(await shop.refused('createProduct', { body })).toMatchObject({
    status: 409,
    fields: { sku: 'First already has this SKU.' },
  });
});
