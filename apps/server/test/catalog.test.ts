import type { ProductChange, ProductChoices } from '@direct-sales/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { importSharedCatalog } from '../src/services/imports/operator';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';
import { ledgerOf, place } from './support/stock';

const server = useServer();
let shop: Shop;

const change = (id: string, body: ProductChange) => shop.call('updateProduct', { params: { id }, body });
const changeAll = (productIds: string[], choices: ProductChoices) =>
  shop.call('updateProducts', { body: { productIds, ...choices } });
const discount = (wholesaleDiscountPercent: number | null) =>
  shop.call('updateSettings', { body: { wholesaleDiscountPercent } });
const changeRow = (productId: string, body: object) =>
  shop.call('changeWholesaleCartRow', { params: { productId }, body });
const listed = async (query: object) =>
  (await shop.call('listInventory', { query })).items.map(({ productId }) => productId);

beforeEach(async () => {
  shop = await openShop(server);
});

describe('S13: her discount', () => {
  test('a $20 lipstick costs $10 at 50%, and $11 at $22, while the units that she has keep their cost', async () => {
    await discount(50);
    const id = await shop.product({ wholesaleCents: null, qty: 2, minQty: 3 });
    const unstocked = await shop.product({ wholesaleCents: null });
    expect(await shop.call('getProduct', { params: { id } })).toMatchObject({
      wholesaleCents: 1000,
      costFromDiscount: true,
    });

    for (const each of [id, unstocked]) expect((await change(each, { priceCents: 2200 })).wholesaleCents).toBe(1100);
    expect([(await shop.item(id)).costCents, (await shop.item(unstocked)).costCents]).toEqual([1000, 1100]);
    const order = await shop.checkOut();
    expect(order.totalCents).toBe(1100);
    await shop.receive(order, id, 1);
    expect(await ledgerOf(shop)).toEqual({ opening: 2000, purchase: 1100 });
  });

  test('it rounds half-up, prices bundles, and leaves own costs and custom products alone', async () => {
    await discount(50);
    const odd = await shop.product({ priceCents: 1005, wholesaleCents: null });
    const own = await shop.product({ wholesaleCents: 700 });
    const custom = await shop.product({ source: 'custom', wholesaleCents: null });
    const components = [odd, own].map((productId) => ({ productId, qty: 2 }));
    const bundle = await shop.product({ source: 'bundle', components });
    const costs = [odd, own, custom, bundle].map(
      async (id) => (await shop.call('getProduct', { params: { id } })).wholesaleCents,
    );
    expect(await Promise.all(costs)).toEqual([503, 700, null, 2406]);
  });

  test('it is the first cost of what had none, reaches the phone’s copy, and leaves nothing behind when cleared', async () => {
    const sold = await shop.product({ wholesaleCents: null, qty: 3 });
    await shop.sell([{ productId: sold, qty: 1 }]);
    const { cursor } = await shop.call('listChanges');
    await discount(40);
    expect(await ledgerOf(shop)).toEqual({ opening: 3600, sale: -1200 });
    expect((await shop.call('listChanges', { query: { since: cursor } })).products).toMatchObject([
      { wholesaleCents: 1200 },
    ]);

    const unmoved = await shop.product({ wholesaleCents: null });
    await discount(null);
    expect([(await shop.item(sold)).costCents, (await shop.item(unmoved)).costCents]).toEqual([1200, null]);
  });
});

describe('S14: packs and discontinued products', () => {
  test('packs of 6, 8 short: 12, less whatever else is in the cart for her shelf', async () => {
    const productId = await shop.product({ packSize: 6, minQty: 8 });
    expect(await shop.cart(productId)).toEqual({ minStock: 12 });
    await changeRow(productId, { manualQty: 5 });
    expect(await shop.cart(productId)).toEqual({ minStock: 13, manual: 5 });
    await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }]);
    expect(await shop.cart(productId)).toEqual({ minStock: 11, manual: 5, customerOrder: 2 });
    await shop.checkOut();
    expect(await shop.cart(productId)).toEqual({});
  });

  test('a pack is filled with no minimum too, and a skipped refill stays skipped', async () => {
    const productId = await shop.product({ packSize: 6 });
    await changeRow(productId, { manualQty: 5 });
    expect(await shop.cart(productId)).toEqual({ minStock: 1, manual: 5 });
    await changeRow(productId, { refillQty: 0 });
    await changeRow(productId, { manualQty: 2 });
    expect(await shop.cart(productId)).toEqual({ manual: 2 });
  });

  test('retired stock is for clearance, and leaves Low stock and the cart but for what a customer waits for', async () => {
    const left = await shop.product({ name: 'A', qty: 2, minQty: 5 });
    const awaited = await shop.product({ name: 'B', qty: 1, minQty: 5, packSize: 6 });
    await changeRow(left, { manualQty: 4 });
    await shop.sell([{ productId: awaited, qty: 3, fulfillment: 'openOrder' }]);

    expect(await changeAll([left, awaited], { discontinued: true })).toEqual({ changedIds: [left, awaited] });
    expect([await shop.cart(left), await shop.cart(awaited)]).toEqual([{}, { customerOrder: 2 }]);
    expect([await listed({ low: true }), await listed({ clearance: true })]).toEqual([[], [left]]);
    expect((await shop.call('getHome')).lowStock).toBe(0);
    expect(await changeAll([left], { discontinued: true })).toEqual({ changedIds: [] });

    await changeAll([left], { discontinued: false });
    expect([await shop.cart(left), await listed({ low: true })]).toEqual([{ minStock: 3 }, [left]]);
  });
});

describe('names, categories and codes', () => {
  test('a shade is part of the name, however either is changed', async () => {
    const id = await shop.product({ name: 'Silk Foundation', variant: 'Ivory' });
    const changes = [
      {},
      { variant: 'Beige' },
      { name: 'Satin' },
      { name: 'Velvet - Beige', variant: 'Tan' },
      { variant: null },
    ];
    const names = [];
    for (const body of changes) names.push((await change(id, body)).name);
    expect(names).toEqual([
      'Silk Foundation - Ivory',
      'Silk Foundation - Beige',
      'Satin - Beige',
      'Velvet - Tan',
      'Velvet',
    ]);
  });

  test('lists filter by category, whatever its case', async () => {
    const [lips, none] = [await shop.product(), await shop.product()];
    await changeAll([lips], { category: 'Lèvres' });
    expect([await listed({ category: 'LEVRES' }), await listed({ uncategorized: true })]).toEqual([[lips], [none]]);
    expect((await shop.call('listProducts', { query: { category: 'levres' } })).items).toMatchObject([{ id: lips }]);
  });

  test('a product with no SKU is given one that is not taken', async () => {
    await shop.product({ sku: 'my-0002' });
    const made = await shop.call('createProduct', { body: { name: 'Candle', priceCents: 900 } });
    expect([made.sku, (await change(made.id, { sku: '' })).sku]).toEqual(['MY-0003', 'MY-0004']);
  });

  test('every form of a barcode finds its product, and no other product can take it', async () => {
    const id = await shop.product({ name: 'Mascara', barcode: '42100005264' });
    const other = await shop.product();
    for (const code of ['042100005264', '00042100005264', '04252614']) {
      expect((await shop.call('listProducts', { query: { code } })).items).toMatchObject([{ id }]);
      expect(await shop.refused('updateProduct', { params: { id: other }, body: { barcode: code } })).toMatchObject({
        status: 409,
        fields: { barcode: 'Mascara already has this barcode.' },
      });
    }
    await shop.call('deleteProduct', { params: { id } });
    expect((await change(other, { barcode: '04252614' })).barcode).toBe('04252614');
  });
});

describe('P14: undoing an arrival after a count', () => {
  test.each([
    ['that missed it all', 5, 5],
    ['that missed 4 of it', 11, 5],
    ['that found it all', 15, 5],
    ['that missed more than came', 3, 3],
  ])('%s takes no unit off twice', async (_what, counted, qty) => {
    const productId = await shop.product({ qty: 5 });
    const order = await place(shop, productId, 10);
    await shop.receive(order, productId, 10);
    await shop.count(productId, counted);
    await shop.call('undoOrderStep', { params: { id: order.id } });
    expect(await shop.item(productId)).toMatchObject({ qty, incoming: 10, costCents: 1000 });
    expect(await ledgerOf(shop)).toEqual(qty === 5 ? { opening: 5000 } : { opening: 5000, count: -2000 });
  });
});

test('her category, pack size and retiring of the operator’s product are hers alone, and its price follows the list', async () => {
  const publish = (price: number) =>
    importSharedCatalog(server.app, { filename: 'list.csv', bytes: Buffer.from(`SKU,Name,Retail\nS1,Soap,${price}`) });
  await publish(4);
  const [other, { id }] = [await openShop(server), (await shop.call('listProducts')).items[0]!];
  expect(await listed({ q: 'soap' })).toEqual([id]);
  await discount(50);
  await shop.call('setMinimum', { params: { productId: id }, body: { minQty: 1 } });
  await change(id, { category: 'Bath', packSize: 4 });
  await publish(6);

  expect((await shop.call('listProducts', { query: { category: 'bath' } })).items).toMatchObject([
    { id, shared: true, category: 'Bath', priceCents: 600, wholesaleCents: 300 },
  ]);
  expect([await shop.cart(id), await listed({ category: 'bath' })]).toEqual([{ minStock: 4 }, [id]]);
  await changeAll([id], { discontinued: true });
  expect(await shop.cart(id)).toEqual({});
  expect((await other.call('listProducts')).items).toMatchObject([
    { category: null, packSize: null, discontinued: false },
  ]);
  expect(await shop.refused('updateProduct', { params: { id }, body: { priceCents: 1 } })).toMatchObject({
    status: 409,
  });
});
