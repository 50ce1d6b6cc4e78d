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
