import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Kysely } from 'kysely';
import { describe, expect, onTestFinished, vi } from 'vitest';
import type { App } from '../../src/app';
import { withSqliteFile } from '../../src/backups/sqlite-file';
import { openBooks } from '../../src/db/books';
import { LATEST_VERSION } from '../../src/db/migrate';
import { runJobs } from '../../src/jobs/scheduler';
import { storeUpload } from '../../src/services/uploads/uploads';
import { DAY } from '../../src/time';
import { ON_POSTGRES, test, type Installation } from '../support/installation';
import { openShop, PASSWORD, Shop } from '../support/shop';
import { Trade } from '../support/trade';

const NOT_COPIED = ['migrations', 'rateLimits', 'socket_io_attachments'];

/** The books check bumps an account's revision. A restore dates the account, and puts a note on waiting messages. */
const LEFT_OUT: Record<string, object> = { accounts: { revision: 0, restoredAt: 0 }, outbox: { problem: null } };

/** Every row of every table. */
async function everything({ database }: App) {
  const db = database.reader as unknown as Kysely<Record<string, Record<string, unknown>>>;
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (NOT_COPIED.includes(name)) continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify({ ...row, ...LEFT_OUT[name] })).sort();
  }
  return tables;
}

/** Some business and an upload, with the server stopped again. */
async function fill(site: Installation) {
  const server = await site.serve();
  const trade = await Trade.start(site);
  await trade.sellMore(10);
  await trade.stop();
  await trade.shop.call('openSampleAccount', { body: {} });
  await site.inspect(async (app) => {
    const books = await openBooks(app, trade.shop.user.id);
    await books.transact((tx) => storeUpload(tx, 'video/mp4', randomBytes(300_000), 'anyone'));
  });
  await server.stop();
  return trade;
}

const fileIn = (site: Installation, name: string) => join(site.env.DATA_DIR!, name);
const succeeds = { status: 0, output: expect.any(String) };
const failsWith = (words: string) => ({ status: 1, output: expect.stringContaining(words) });

test('a backup holds every row, and restores into a new installation', async ({ site, spare }) => {
  const { shop } = await fill(site);
  const file = fileIn(site, 'copy.sqlite');
  expect(await site.run(['backup', file])).toEqual(succeeds);
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await spare.run(['restore', file])).toEqual(succeeds);
  expect(await spare.inspect(everything)).toEqual({ ...(await site.inspect(everything)), sessions: [] });

  site.url = (await spare.serve()).url;
  await shop.signIn();
  expect((await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }])).status).toBe('paid');
  await spare.expectBalancedBooks();
});

test('a backup made under load is of one moment, with all that was acknowledged before it', async ({ site, spare }) => {
  await site.serve();
  const trade = await Trade.start(site);
  await trade.sellMore(60);
  const before = trade.sales.map(({ orderId }) => orderId);
  const file = fileIn(site, 'copy.sqlite');
  expect(await site.run(['backup', file])).toEqual(succeeds);
  expect(await site.run(['check'])).toEqual({ status: 0, output: 'The books balance.\n' });
  await trade.stop();
  expect(trade.repeated).toBe(0);

  expect(await spare.run(['restore', file])).toEqual(succeeds);
  const paid = await spare.inspect(({ database }) =>
    database.reader.selectFrom('orders').select('id').where('status', '=', 'paid').execute(),
  );
  expect(paid.map(({ id }) => id)).toEqual(expect.arrayContaining(before));
  await spare.expectBalancedBooks();
});

test('a restore ends every session, and brings back no old password or address', async ({ site }) => {
  await site.serve();
  const [shop, deleted, untouched] = [await openShop(site), await openShop(site), await openShop(site)];
  const [oldEmail, takenOver] = [shop.user.email, deleted.user.email];
  const thief = new Shop(site);
  await thief.signIn(PASSWORD, oldEmail);
  const file = fileIn(site, 'copy.sqlite');
  await site.run(['backup', file]);
  await deleted.call('deleteAccount', { body: { password: PASSWORD } });
  await shop.call('changeEmail', { body: { email: takenOver, password: PASSWORD } });
  await shop.call('changePassword', { body: { password: PASSWORD, newPassword: 'another horse' } });

  expect(await site.run(['restore', file])).toEqual({ status: 0, output: expect.stringContaining('signed out') });
  for (const phone of [shop, thief, deleted, untouched]) expect((await phone.refused('getAccount')).status).toBe(401);
  for (const email of [oldEmail, takenOver]) await expect(thief.signIn(PASSWORD, email)).rejects.toThrow('401');
  await thief.signIn('another horse', takenOver);
  expect(thief.user.id).toBe(shop.user.id);
  await untouched.signIn();
  await site.expectBalancedBooks();
});

test('a restore takes effect in the running server, and can itself be undone', async ({ site }) => {
  await site.serve();
  const shop = await openShop(site);
  const productId = await shop.product({ qty: 5 });
  const file = /to (\S+)/.exec((await site.run(['backup'])).output)![1]!;
  await shop.sell([{ productId, qty: 2 }]);
  expect((await shop.item(productId)).qty).toBe(3);

  const replaced = /is in (\S+)/.exec((await site.run(['restore', file])).output)![1]!;
  await shop.signIn();
  expect((await shop.item(productId)).qty).toBe(5);
  await shop.sell([{ productId, qty: 1 }]);
  expect((await shop.item(productId)).qty).toBe(4);

  expect(await site.run(['restore', replaced])).toEqual(succeeds);
  await shop.signIn();
  expect((await shop.item(productId)).qty).toBe(3);
  await site.expectBalancedBooks();
});

test('a file that is no whole backup of this version changes nothing, and none is overwritten', async ({ site }) => {
  await fill(site);
  const before = await site.inspect(everything);
  const file = fileIn(site, 'copy.sqlite');
  await site.run(['backup', file]);
  expect(await site.run(['backup', file])).toEqual(failsWith('is already there'));

  const whole = readFileSync(file);
  for (const content of ['', 'name,price\n'.repeat(100), whole.subarray(0, whole.length / 2)]) {
    writeFileSync(fileIn(site, 'bad.sqlite'), content);
    expect(await site.run(['restore', fileIn(site, 'bad.sqlite')])).toEqual(
      failsWith('is not a backup, or is damaged'),
    );
  }
  await withSqliteFile(file, ({ writer }) =>
    writer
      .insertInto('migrations')
      .values({ version: LATEST_VERSION + 1, at: 0 })
      .execute(),
  );
  expect(await site.run(['restore', file])).toEqual(failsWith('newer version'));
  expect(await site.inspect(everything)).toEqual(before);
  await site.expectBalancedBooks();
});

test('a database from a newer version is refused by every command, untouched', async ({ site }) => {
  await site.inspect(async (app) => {
    await app.database.writer
      .insertInto('migrations')
      .values({ version: LATEST_VERSION + 1, at: 0 })
      .execute();
    const before = await everything(app);
    for (const command of [['serve'], ['check'], ['backup'], ['restore', 'any'], ['reset-password', 'a@example.com']]) {
      expect(await site.run(command)).toEqual(failsWith('newer version'));
    }
    expect(await everything(app)).toEqual(before);
  });
});

test('the database is backed up once a day, and the newest are kept', async ({ site }) => {
  site.env.BACKUPS_KEPT = '3';
  const folder = fileIn(site, 'backups');
  mkdirSync(folder);
  for (const name of ['manual-2029.sqlite', 'daily-2029-12-31.sqlite.partial']) writeFileSync(join(folder, name), '');
  onTestFinished(() => void vi.useRealTimers());
  await site.inspect(async (app) => {
    for (let halfDays = 0; halfDays < 10; halfDays++) {
      vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2030-01-01') + (halfDays * DAY) / 2 });
      await runJobs(app, 'due');
    }
  });
  const kept = ['03', '04', '05'].map((day) => `daily-2030-01-${day}.sqlite`);
  expect(readdirSync(folder).sort()).toEqual([...kept, 'manual-2029.sqlite']);
  expect(await site.run(['restore', join(folder, kept[0]!)])).toEqual(succeeds);
});

describe.runIf(ON_POSTGRES)('between the two databases', () => {
  test('move takes every row to PostgreSQL, but not from a running server or into a used database', async ({
    site,
    spare,
  }) => {
    delete site.env.DATABASE_URL;
    const trade = await fill(site);
    const move = () => site.run(['move', spare.env.DATABASE_URL!]);
    const server = await site.serve();
    expect(await move()).toEqual(failsWith('The server is running'));
    await server.stop();

    expect(await move()).toEqual(succeeds);
    expect(await spare.inspect(everything)).toEqual(await site.inspect(everything));
    expect(await move()).toEqual(failsWith('already has accounts'));
    site.url = (await spare.serve()).url;
    await spare.inspect((app) => trade.expectNothingLost(app));
    await spare.expectBalancedBooks();
  });

  test('a backup of PostgreSQL restores into the embedded database', async ({ site, spare }) => {
    delete spare.env.DATABASE_URL;
    await fill(site);
    await site.run(['backup', fileIn(site, 'copy.sqlite')]);
    expect(await spare.run(['restore', fileIn(site, 'copy.sqlite')])).toEqual(succeeds);
    expect(await spare.inspect(everything)).toEqual({ ...(await site.inspect(everything)), sessions: [] });
    await spare.expectBalancedBooks();
  });
});
