import { existsSync, readFileSync } from 'node:fs';
import type { ImportKind } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import { beforeEach, expect, test } from 'vitest';
import { contactsOf, importFile, inventoryOf } from './support/importing';
import { useServer } from './support/server';
import { openShop } from './support/shop';

/** Other projects' files, which are kept beside the repository and not in it. */
const SAMPLES = new URL('../../../../shared/samples/', import.meta.url);
const server = useServer();

beforeEach(({ skip }) => skip(!existsSync(SAMPLES), 'There are no sample files in ../shared/samples.'));

async function sample(kind: ImportKind, name: string) {
  const [shop, file] = [await openShop(server), readFileSync(new URL(name, SAMPLES))];
  const result = await importFile(shop, kind, file);
  expect(result.problems).toEqual([]);
  expect(await importFile(shop, kind, file)).toMatchObject({ created: 0, updated: 0 });
  const items = await inventoryOf(shop);
  return { result, items, units: sumOf(items, ({ qty }) => qty), contacts: await contactsOf(shop) };
}

test('Shopify', async () => {
  const { result, items, units } = await sample('products', 'shopify-jewelery.csv');
  expect([result.created, units]).toEqual([23, 20]);
  expect(items.filter(({ name }) => name.startsWith('Anchor Bracelet Mens'))).toMatchObject([
    { name: 'Anchor Bracelet Mens - Gold', priceCents: 6999 },
    { name: 'Anchor Bracelet Mens - Silver', priceCents: 5500 },
  ]);
});

test('WooCommerce', async () => {
  const { result, items, units } = await sample('products', 'woocommerce-sample_products.csv');
  expect([result.created, result.skipped, units]).toEqual([22, 3, 0]);
  expect(items.find(({ sku }) => sku === 'woo-belt')).toMatchObject({ name: 'Belt', priceCents: 6500 });
});

test('Square', async () => {
  const { result, items, units } = await sample('products', 'square-items-fixture.csv');
  expect([result.created, result.skipped, units]).toEqual([3, 1, 38]);
  expect(items.find(({ sku }) => sku === 'HU-5L')).toMatchObject({
    priceCents: 42_000,
    costCents: 28_000,
    qty: 4,
    minQty: 1,
  });
});

test.for([
  ['google-contacts-old-layout.csv', [{ name: 'Firstname Lastname', phone: null }]],
  ['outlook-contacts.csv', [{ phone: '+47 41 555 0109' }, { name: 'Kofi Mensah' }]],
  ['gmail.vcf', [{ phone: '905-555-1234' }]],
] as const)('%s', async ([name, expected]) => {
  expect((await sample('contacts', name)).contacts).toMatchObject(expected);
});

const tableOf = (items: Awaited<ReturnType<typeof inventoryOf>>) =>
  items.map(({ name, priceCents, qty, minQty }) => [name, priceCents, qty, minQty]);

test('parents and variants', async () => {
  expect(tableOf((await sample('products', 'small/parents-and-variants.csv')).items)).toEqual([
    ['Mug', 1200, 0, 0],
    ['Tee - L', 2200, 6, 0],
    ['Tee - S', 2000, 4, 0],
  ]);
});

test('headings with the shop’s name', async () => {
  expect(tableOf((await sample('products', 'small/headings-with-shop-name.csv')).items)).toEqual([
    ['Balm', 500, 7, 3],
    ['Gift wrap', 200, 0, 0],
    ['Soap', 800, 0, 0],
  ]);
});

test('her own habits', async () => {
  const [shop, file] = [await openShop(server), readFileSync(new URL('small/her-own-habits.csv', SAMPLES))];
  await importFile(shop, 'products', file, { mapping: { price: 'Charge', qty: 'Left', minQty: 'Never below' } });
  expect(tableOf(await inventoryOf(shop))).toEqual([
    ['Lipstick - Plum', 2000, 0, 2],
    ['Lipstick - Rose', 2000, 3, 2],
    ['Sample pack', 0, 12, 0],
  ]);
});

test('stock with committed units', async () => {
  const shop = await openShop(server);
  for (const sku of ['B-1', 'S-1']) await shop.product({ sku, qty: 3 });
  await importFile(shop, 'products', readFileSync(new URL('small/stock-with-committed.csv', SAMPLES)));
  expect(await inventoryOf(shop)).toMatchObject([{ qty: 8 }, { qty: 3 }]);
});

test('a household, and addresses beside flags', async () => {
  expect((await sample('contacts', 'small/household.csv')).contacts).toMatchObject([
    { name: 'Bob Test' },
    { name: 'Jo Sample', birthday: '1980-07-02', note: 'Skin type: Oily' },
    { name: 'Mary Test', birthday: '03-14', note: 'Skin type: Dry' },
  ]);
  expect((await sample('contacts', 'small/customers-with-flags.csv')).contacts.map(({ address }) => address)).toEqual([
    '1 Sample St, Dayton, Ohio, 45402',
    '2 Sample St, Salem, Massachusetts, 01970',
  ]);
});
