import { join } from 'node:path';
import { stockLevelSchema } from '@direct-sales/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backUp } from '../src/backups/back-up';
import { restore } from '../src/backups/restore';
import { importSharedCatalog, importSharedCoupons } from '../src/services/imports/operator';
import { partyBody, planParty } from './support/parties';
import { useServer } from './support/server';
import { openShop, PASSWORD, type Shop } from './support/shop';

const server = useServer();

const KINDS = ['products', 'stock', 'contacts', 'coupons', 'parties'] as const;
const keyOf = (row: { id: string } | { productId: string }) => ('id' in row ? row.id : row.productId);
const byKey = (rows: Parameters<typeof keyOf>[0][]) => Object.fromEntries(rows.map((row) => [keyOf(row), row]));
const priceList = (...rows: string[]) => ({
  filename: 'list.csv',
  bytes: Buffer.from(['SKU,Name,Price', ...rows].join('\n')),
});

/** What a phone would hold. */
class Copy {
  since?: string;
  held: Record<string, Record<string, unknown>> = {};
  settings: unknown;

  constructor(readonly shop: Shop) {}

  async page(limit?: number) {
    const changes = await this.shop.call('listChanges', { query: { since: this.since, limit } });
    for (const kind of KINDS) {
      this.held[kind] = { ...(changes.reset ? {} : this.held[kind]), ...byKey(changes[kind]) };
      for (const id of changes.removed[kind]) Reflect.deleteProperty(this.held[kind], id);
    }
    this.settings = changes.settings ?? this.settings;
    this.since = changes.cursor;
    return changes;
  }

  async expectToCatchUp(limit?: number) {
    while ((await this.page(limit)).more);
    const { shop } = this;
    const query = { limit: 200 };
    const products = (await shop.call('listProducts', { query })).items.map(({ available, ...product }) => product);
    const open = (await shop.call('listParties', { query: { ...query, open: true } })).items;
    expect(this.held).toEqual({
      products: byKey(products),
      stock: byKey(await Promise.all(products.map(async ({ id }) => stockLevelSchema.parse(await shop.item(id))))),
      contacts: byKey((await shop.call('listContacts', { query })).items),
      coupons: byKey((await shop.call('listCoupons', { query })).items),
      parties: byKey(await Promise.all(open.map(({ id }) => shop.call('getParty', { params: { id } })))),
    });
    expect(this.settings).toEqual(await shop.call('getAccount'));
  }
}

test('with no change nothing is sent, and a sale sends only its stock and its new customer', async () => {
  const shop = await openShop(server);
  const [productId, contactId] = [await shop.product({ qty: 5 }), await shop.contact()];
  await shop.product({ qty: 1 });
  const copy = new Copy(shop);
  expect(await copy.page()).toMatchObject({ reset: true, more: false, settings: shop.user });

  const nothing = { reset: false, products: [], stock: [], contacts: [], coupons: [], parties: [], settings: null };
  expect(await copy.page()).toMatchObject({ ...nothing, cursor: (await copy.page()).cursor });
  await shop.sell([{ productId, qty: 2 }], { contactId });
  expect(await copy.page()).toMatchObject({
    ...nothing,
    stock: [{ productId, qty: 3 }],
    contacts: [{ id: contactId, status: 'customer' }],
  });
});

test('a copy that takes a few changes at a time, between any writes, ends equal to the server', async () => {
  const shop = await openShop(server);
  const copy = new Copy(shop);
  const [products, contacts] = [[await shop.product({ qty: 9 })], [await shop.contact()]];
  const [coupons, parties]: [string[], string[]] = [[], []];
  const one = (ids: string[], n: number) => ({ id: ids[n % ids.length] ?? products[0]! });
  const steps: ((n: number) => Promise<unknown>)[] = [
    async (n) => products.push(await shop.product({ qty: n % 7, minQty: n % 3 })),
    (n) => shop.send('updateProduct', { params: one(products, n), body: { wholesaleCents: n, name: `Item ${n}` } }),
    (n) => shop.send('deleteProduct', { params: one(products, n) }),
    (n) => shop.send('addStockMove', { body: { productId: one(products, n).id, kind: 'count', counted: n % 9 } }),
    async (n) => contacts.push(await shop.contact(`Person ${n}`)),
    (n) => shop.send('updateContact', { params: one(contacts, n), body: { name: `Renamed ${n}` } }),
    (n) =>
      shop.send('addHostCredit', { body: { contactId: one(contacts, n).id, amountCents: n + 1, reason: 'Thanks' } }),
    async () =>
      coupons.push((await shop.call('createCoupon', { body: { code: `C${coupons.length}`, scope: 'bogo' } })).id),
    (n) => shop.send('deleteContact', { params: one(contacts, n) }),
    (n) => shop.send('mergeContacts', { params: one(contacts, n), body: { contactId: one(contacts, n + 1).id } }),
    (n) => shop.send('deleteCoupon', { params: one(coupons, n) }),
    async (n) => {
      contacts.push(await shop.contact(`Host ${n}`));
      parties.push((await shop.call('createParty', { body: partyBody(contacts.slice(-1)) })).id);
    },
    (n) => shop.send(n % 2 ? 'completeParty' : 'deleteParty', { params: one(parties, n) }),
    (n) => shop.send('updateSettings', { body: { taxPercent: n % 10 } }),
    async (n) => {
      const lines = [{ productId: await shop.product({ qty: 3 }), qty: 1 }];
      const [party] = (await shop.call('listParties', { query: { open: true } })).items;
      await shop.sell(lines, { newContact: { name: `Buyer ${n}` }, partyId: party?.id });
    },
    (n) => copy.page(1 + (n % 3)),
    (n) => copy.expectToCatchUp(2 + (n % 9)),
  ];
  const walk = fc.sample(fc.tuple(fc.constantFrom(...steps), fc.nat(999)), { numRuns: 150, seed: 16, unbiased: true });
  for (const [step, n] of walk) await step(n);
  await copy.expectToCatchUp(3);
  await new Copy(shop).expectToCatchUp(7);
}, 60_000);

test('a cursor from before a restore, from another account or made up starts again', async () => {
  const shop = await openShop(server);
  const productId = await shop.product({ qty: 5 });
  const file = join(server.app.config.dataDir, 'backup.sqlite');
  await backUp(server.app.database, file);
  await shop.contact('Lost in the restore');
  const copy = new Copy(shop);
  await copy.page();

  await restore(server.app, file);
  Object.assign(shop, await shop.call('signIn', { body: { email: shop.user.email, password: PASSWORD } }));
  // Her revision passes the one in the cursor.
  for (const counted of [4, 3, 2]) await shop.count(productId, counted);
  expect(await copy.page()).toMatchObject({ reset: true, contacts: [] });
  await copy.expectToCatchUp();

  const other = await openShop(server);
  for (const since of [copy.since, 'made up'])
    expect(await other.call('listChanges', { query: { since } })).toMatchObject({ reset: true, products: [] });
});

test('the shared catalog and coupons are in her copy, except while a product of hers hides one', async () => {
  const shop = await openShop(server);
  const copy = new Copy(shop);
  const names = async () => {
    await copy.expectToCatchUp(2);
    return Object.values(copy.held.products!)
      .map((product) => (product as { name: string }).name)
      .sort();
  };
  const early = await shop.product({ sku: 'A', name: 'Her A' });
  await importSharedCatalog(server.app, priceList('A,Shared A,10', 'B,Shared B,10'));
  await importSharedCoupons(server.app, {
    filename: 'coupons.csv',
    bytes: Buffer.from('Code,Discount,SKUs\nALL,10%,A'),
  });
  expect(await names()).toEqual(['Her A', 'Shared B']);
  expect(Object.values(copy.held.coupons!)).toMatchObject([{ code: 'ALL', productIds: [expect.any(String), early] }]);

  const late = await shop.product({ sku: 'B', name: 'Her B', qty: 2 });
  await shop.call('updateProduct', { params: { id: early }, body: { sku: 'Z' } });
  expect(await names()).toEqual(['Her A', 'Her B', 'Shared A']);

  await importSharedCatalog(server.app, priceList('A,New A,12', 'B,New B,12', 'Z,New Z,12'));
  expect(await names()).toEqual(['Her A', 'Her B', 'New A']);
  for (const id of [early, late]) await shop.call('deleteProduct', { params: { id } });
  expect(await names()).toEqual(['New A', 'New B', 'New Z']);
});

test('a party in the copy follows its bookings, its door prizes and what it owes', async () => {
  const shop = await openShop(server);
  const copy = new Copy(shop);
  const [first, second] = [await planParty(shop), await planParty(shop)];
  const productId = await shop.product({ qty: 5 });
  const order = await shop.sell([{ productId, qty: 1 }], { partyId: first.id, handOver: false });
  await copy.expectToCatchUp();
  const booked = await planParty(shop, { bookedFromId: first.id });
  await copy.expectToCatchUp();

  const prize = { kind: 'adjust', productId, delta: -1, cause: 'gift', partyId: first.id } as const;
  for (const step of [
    () => shop.call('updateParty', { params: first.params, body: { title: 'Garden Party' } }),
    () => shop.call('updateContact', { params: { id: booked.hostIds[0]! }, body: { name: 'New Name' } }),
    () => shop.call('updateParty', { params: booked.params, body: { bookedFromId: second.id } }),
    () => booked.cancel(),
    () => shop.call('addStockMove', { body: prize }),
    () => shop.call('setOrderStatus', { params: { id: order.id }, body: { status: 'completed' } }),
  ]) {
    await step();
    await copy.expectToCatchUp();
  }
});
