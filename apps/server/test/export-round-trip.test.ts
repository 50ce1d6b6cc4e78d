import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { contactsOf, edited, exportOf, importFile, inventoryOf, preview, productsOf } from './support/importing';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
const NOTHING = { created: 0, updated: 0, failed: 0 };

const booksOf = async (shop: Shop) => ({
  products: await productsOf(shop),
  stock: await inventoryOf(shop),
  moves: await shop.call('listStockMoves'),
  contacts: await contactsOf(shop),
});

const textsOf = async (shop: Shop) => ({
  products: (await productsOf(shop)).map(({ sku, name, category, barcode }) =>
    [sku, name, category, barcode].join().replace(/ +/g, ' '),
  ),
  contacts: (await contactsOf(shop)).map(({ name, phone, birthday, note }) => [name, phone, birthday, note]),
});

const AWKWARD = [
  '007',
  '7',
  '1E5',
  '1.50',
  '=A1',
  "'+x",
  '-',
  'Total',
  'S;M',
  'a,"b"',
  'Crème 口红',
  '<b>&amp;',
  'N/A',
  'a  b',
  '2 x 7',
];
const awkward = fc.constantFrom(...AWKWARD);
const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined });
const product = fc.record({
  sku: awkward,
  name: awkward,
  variant: maybe(awkward),
  category: maybe(awkward),
  description: maybe(fc.oneof(awkward, fc.string({ unit: 'grapheme' }), fc.constant('two\r\n lines'))),
  source: fc.constantFrom('corporate' as const, 'custom' as const),
  priceCents: fc.nat(200_000),
  wholesaleCents: fc.option(fc.nat(5000)),
  packSize: maybe(fc.integer({ min: 1, max: 6 })),
  qty: fc.nat(9),
  minQty: fc.nat(5),
});
const events = fc.array(
  fc.record({
    what: fc.constantFrom('sell', 'hold', 'receive', 'count', 'edit'),
    at: fc.nat(),
    qty: fc.integer({ min: 1, max: 6 }),
  }),
  { maxLength: 5 },
);

async function happen(shop: Shop, ids: string[], { what, at, qty }: { what: string; at: number; qty: number }) {
  const productId = ids[at % ids.length]!;
  const { available } = await shop.call('getProduct', { params: { id: productId } });
  const lines = [{ productId, qty, fulfillment: available >= qty ? ('inventory' as const) : ('openOrder' as const) }];
  if (what === 'sell') await shop.sell(lines);
  if (what === 'hold') await shop.place(await shop.order(lines, { contactId: await shop.contact(`Buyer ${at}`) }));
  if (what === 'count') await shop.count(productId, qty);
  if (what === 'edit')
    await shop.call('updateProduct', { params: { id: productId }, body: { priceCents: qty, name: `Now ${at}` } });
  if (what !== 'receive') return;
  await shop.call('addToWholesaleCart', { body: { productId, qty } });
  await shop.receive(await shop.call('checkOutWholesaleCart', { body: {} }), productId, qty);
}

test('R5: exporting and importing changes nothing, whatever happens in between', { timeout: 120_000 }, async () => {
  const products = fc.uniqueArray(product, { selector: ({ sku }) => sku, minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(products, events, events, async (inputs, before, between) => {
    const shop = await openShop(server);
    const ids: string[] = [];
    for (const input of inputs) ids.push(await shop.product(input));
    const components = ids.map((productId) => ({ productId, qty: 2 }));
    await shop.call('createProduct', { body: { source: 'bundle', name: 'Set', priceCents: 100, components } });
    for (const event of before) await happen(shop, ids, event);
    const [stock, people] = [await exportOf(shop, 'inventory'), await exportOf(shop, 'contacts')];
    const hasPeople = (await contactsOf(shop)).length > 0;
    for (const event of between) await happen(shop, ids, event);

    const books = await booksOf(shop);
    expect(await importFile(shop, 'products', stock)).toMatchObject({
      ...NOTHING,
      unchanged: ids.length + 1,
      problems: [],
    });
    if (hasPeople) expect(await importFile(shop, 'contacts', people)).toMatchObject(NOTHING);
    expect(await booksOf(shop)).toEqual(books);
  });
  await fc.assert(property, { seed: 19, numRuns: 15, endOnFailure: true });
});

test('R5: a cell that she edits is not taken for one that a spreadsheet altered', async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  const saved: Record<string, string> = {
    '007': '7',
    '008': '9',
    '3-4': '4-Mar',
    '12-34-5': '12-34-6',
    '611123456789': '6.11123E+11',
  };
  for (const sku of Object.keys(saved)) await shop.product({ sku, name: `Item ${sku}` });
  const file = edited(await exportOf(shop, 'inventory'), (row) => ({ ...row, SKU: saved[row.SKU!] }));
  for (const account of [other, shop]) {
    expect(await importFile(account, 'products', file)).toMatchObject({ problems: [] });
    expect((await productsOf(account)).map(({ sku }) => sku)).toEqual(['007', '9', '12-34-6', '3-4', '611123456789']);
  }
});

test('R5: host credit loads into another account once, and never over a ledger or out of practice', async () => {
  const [shop, other, practice] = [
    await openShop(server),
    await openShop(server),
    await openShop(server, { practice: true }),
  ];
  const give = (account: Shop, contactId: string, amountCents: number, halfPriceItems = 0) =>
    account.call('addHostCredit', { body: { contactId, amountCents, halfPriceItems, reason: 'Thanks' } });
  const creditOf = async (account: Shop) =>
    (await contactsOf(account)).map(({ creditBalanceCents, halfPriceItems }) => [creditBalanceCents, halfPriceItems]);
  const ann = await shop.contact('Ann Lee');
  await give(shop, ann, 1505, 2);
  await give(shop, await shop.contact('Bo Kim', { email: 'bo@example.com' }), -300);
  await other.contact('Bo Kim', { email: 'bo@example.com' });
  const file = await exportOf(shop, 'contacts');

  const { rows } = await importFile(other, 'contacts', file);
  expect(rows[0]?.detail).toContain('Host credit $15.05 · 2 half-price items');
  expect(await importFile(other, 'contacts', file)).toMatchObject(NOTHING);
  expect(await creditOf(other)).toEqual([
    [1505, 2],
    [-300, 0],
  ]);

  await give(shop, ann, -1505, -2);
  await shop.call('deleteContact', { params: { id: ann } });
  await importFile(shop, 'contacts', file);
  expect(await creditOf(shop)).toEqual([
    [0, 0],
    [-300, 0],
  ]);

  await give(practice, await practice.contact('Cy Day'), 900);
  await importFile(other, 'contacts', await exportOf(practice, 'contacts'));
  expect((await creditOf(other))[2]).toEqual([0, 0]);
});

test('an export goes through LibreOffice and comes back unchanged', { timeout: 180_000 }, async ({ skip }) => {
  const isMissing = spawnSync('soffice', ['--version']).error !== undefined;
  skip(isMissing && process.env.CI !== 'true', 'LibreOffice (soffice) is not installed.');
  const folder = await mkdtemp(join(tmpdir(), 'direct-sales-office-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const profile = `-env:UserInstallation=${pathToFileURL(join(folder, 'profile')).href}`;
  const soffice = (...args: string[]) =>
    promisify(execFile)('soffice', [profile, '--headless', ...args], { cwd: folder });

  const shop = await openShop(server);
  const ids: string[] = [];
  for (const [at, text] of [...AWKWARD, '12345678901234567890', '3/4'].entries()) {
    const details = {
      variant: at % 2 ? '01' : null,
      category: text,
      description: `${text}\nmore`,
      barcode: `00123456789${at}`,
    };
    ids.push(await shop.product({ sku: text, name: text, ...details, priceCents: 125_050, qty: 5 }));
  }
  const components = [{ productId: ids[0]!, qty: 2 }];
  await shop.call('createProduct', { body: { source: 'bundle', name: 'Set', priceCents: 100, components } });
  await shop.contact('Zoë =Park', { phone: '+1 312 555 0142', birthday: '03-04', address: '1 Elm St\nSalem 01970' });
  await shop.contact('Jo Reed', { phone: '3125550100', birthday: '1961-02-03', note: '-5 owed' });
  await shop.contact('Una Moss', { phone: '07911123456', note: '0042' });
  for (const name of ['inventory', 'contacts'] as const)
    await writeFile(join(folder, `${name}.csv`), await exportOf(shop, name));
  await shop.sell([{ productId: ids[0]!, qty: 4 }]);
  const books = await booksOf(shop);

  // Commas, quotation marks and UTF-8, as its dialog offers them.
  await soffice('--infilter=CSV:44,34,76', '--convert-to', 'xlsx', 'inventory.csv', 'contacts.csv');
  await soffice('--convert-to', 'csv:Text - txt - csv (StarCalc):44,34,76', 'inventory.xlsx', 'contacts.xlsx');
  expect(await readFile(join(folder, 'inventory.csv'), 'utf8')).not.toMatch(/^007,/m);
  for (const type of ['xlsx', 'csv']) {
    const [stock, people] = [
      await readFile(join(folder, `inventory.${type}`)),
      await readFile(join(folder, `contacts.${type}`)),
    ];
    const rows = [await preview(shop, 'products', stock), await preview(shop, 'contacts', people)].flatMap(
      (each) => each.rows,
    );
    expect(rows.filter(({ action }) => action !== 'unchanged')).toEqual([]);
    expect(await importFile(shop, 'products', stock)).toMatchObject({
      ...NOTHING,
      unchanged: ids.length + 1,
      problems: [],
    });
    expect(await importFile(shop, 'contacts', people)).toMatchObject({ ...NOTHING, unchanged: 3 });

    const other = await openShop(server);
    await importFile(other, 'products', stock);
    await importFile(other, 'contacts', people);
    expect(await textsOf(other)).toEqual(await textsOf(shop));
  }
  expect(await booksOf(shop)).toEqual(books);
});
