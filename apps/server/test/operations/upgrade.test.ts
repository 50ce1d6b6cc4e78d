import { readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { routes, type RouteName } from '@direct-sales/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { copyTables } from '../../src/backups/copy-tables';
import { withSqliteFile } from '../../src/backups/sqlite-file';
import { withExistingDatabase } from '../../src/cli/installation';
import { readConfig } from '../../src/config';
import { migrate, versionOf } from '../../src/db/migrate';
import { openDatabase } from '../../src/db/open';
import { createLog } from '../../src/log';
import { readFixture, unpackFixture } from '../support/fixtures';
import { later, ON_POSTGRES, test, type Installation } from '../support/installation';
import { PASSWORD, Shop } from '../support/shop';

const BEFORE = JSON.parse(String(readFixture('busy-0.1.0.answers.json')));

/** Leaves the installation as 0.1.0 would have. */
async function installRelease(site: Installation) {
  const file = unpackFixture('busy-0.1.0.sqlite', site.env.DATA_DIR!);
  if (!ON_POSTGRES) return renameSync(file, join(site.env.DATA_DIR!, 'direct-sales.sqlite'));
  const database = await openDatabase(readConfig(site.env), createLog('silent'));
  await migrate(database, 1);
  await withSqliteFile(file, (source) => copyTables(source, database));
  await database.close();
}

/** Starts the server a moment after 0.1.0 stopped, so that nothing has expired. */
const serveThen = (site: Installation) => site.serve(later(BEFORE.at + 1000 - Date.now()));

async function expectSameAnswers(shop: Shop) {
  const query = { limit: 200 };
  const byId = (rows: { id?: string; productId?: string }[]) =>
    Object.fromEntries(rows.map((row) => [row.id ?? row.productId, row]));
  const lists = {
    orders: 'listOrders',
    inventory: 'listInventory',
    contacts: 'listContacts',
    parties: 'listParties',
    invoices: 'listInvoices',
    links: 'listLinks',
    outbox: 'listOutbox',
  } as const;
  for (const [kind, route] of Object.entries(lists))
    expect(byId((await shop.call(route, { query })).items), kind).toMatchObject(byId(BEFORE[kind]));
  const takings = await shop.call('getTakings');
  expect(takings.takenCents).toBe(BEFORE.takenCents);
  const tax = await shop.call('getSalesTax');
  expect(tax.total.netCents + tax.collectedByCompanyCents).toBe(takings.sales.taxCents);
  expect(tax.rates.filter(({ netCents, taxPercent }) => netCents > 0 && taxPercent === 0)).toEqual([]);
  expect(tax.total.taxableCents).toBeGreaterThan(0);

  for (const name of Object.keys(routes) as RouteName[])
    if (routes[name].method === 'GET' && !routes[name].path.includes(':')) await shop.call(name);
}

test('a server started on the data of 0.1.0 answers as that did, and business goes on', async ({ site }) => {
  await installRelease(site);
  await serveThen(site);
  const shop = new Shop(site, BEFORE.token);
  await expectSameAnswers(shop);
  const followUps = await shop.call('listFollowUps', { query: { view: 'open' } });
  expect(followUps.items.map(({ kind }) => kind)).toContain('checkIn');

  // A phone sends again the count whose answer it lost before the upgrade.
  expect(await (await shop.send('addStockMove', BEFORE.count.request)).json()).toEqual(BEFORE.count.answer);

  const found = async (q: string) =>
    (await shop.call('listOrders', { query: { q } })).items.map(({ number }) => number);
  expect(await found('angstrom gift')).toEqual([2]);
  const copy = await shop.call('listChanges');
  const listed = await shop.call('listProducts');
  expect(copy.products.map(({ id }) => id).sort()).toEqual(listed.items.map(({ id }) => id).sort());
  expect(copy.contacts).toHaveLength(BEFORE.contacts.length);
  const serum = copy.products.find(({ name }) => name === 'Scarce Serum')!;
  expect((await shop.refused('deleteProduct', { params: { id: serum.id } })).code).toBe('productInUse');

  const voided = await shop.reload(BEFORE.orders.find(({ number }: { number: number }) => number === 3));
  expect((await shop.pay(voided)).status).toBe('paid');
  for (const { id, status } of BEFORE.orders) if (status === 'paid') await shop.call('cancelOrder', { params: { id } });
  await site.expectBalancedBooks();
});

test('the backup made before an upgrade is still of 0.1.0, and restores into this version', async ({ site, spare }) => {
  await installRelease(site);
  await (await serveThen(site)).stop();
  const folder = join(site.env.DATA_DIR!, 'backups');
  const file = join(
    folder,
    readdirSync(folder).find((name) => name.startsWith('before-upgrade-'))!,
  );
  expect(await withSqliteFile(file, (backup) => versionOf(backup, backup.reader))).toBe(1);

  expect(await spare.run(['restore', file])).toEqual({
    status: 0,
    output: expect.stringContaining('The books balance.'),
  });
  await serveThen(spare);
  const shop = new Shop(spare);
  Object.assign(shop, await shop.call('signIn', { body: { email: 'busy@example.com', password: PASSWORD } }));
  await expectSameAnswers(shop);
});

test('an upgrade that fails half way leaves the data as 0.1.0 had it', async ({ site }) => {
  await installRelease(site);
  const config = readConfig(site.env);
  const state = () =>
    withExistingDatabase(config, async ({ reader }) => ({
      tables: await reader.introspection.getTables(),
      orders: (await sql`select * from orders order by id`.execute(reader)).rows,
    }));
  await withExistingDatabase(config, ({ writer }) =>
    sql`update orders set document = '{}' where number = 26`.execute(writer),
  );
  const before = await state();
  expect((await site.run(['serve'])).status).toBe(1);
  expect(await state()).toEqual(before);
});
