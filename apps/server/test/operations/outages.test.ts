import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdirSync, mkdtempSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { MINUTE } from '../../src/time';
import { later, ON_POSTGRES, test, type Installation } from '../support/installation';
import { startPostgres } from '../support/postgres';
import { openShop } from '../support/shop';
import { Trade } from '../support/trade';

/** Moves the installation to a PostgreSQL server that the test may stop. */
async function ownPostgres(site: Installation) {
  const postgres = await startPostgres();
  site.env.DATABASE_URL = postgres.url;
  onTestFinished(postgres.remove);
  return postgres;
}

/** A file system of 32 MB, where this user may mount one. */
function smallDisk(): string | undefined {
  const folder = mkdtempSync(join(tmpdir(), 'direct-sales-disk-'));
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=32m', 'tmpfs', folder]).status === 0;
  onTestFinished(() => {
    if (mounted) execFileSync('umount', ['--lazy', folder]);
    rmdirSync(folder);
  });
  return mounted ? folder : undefined;
}

async function keepDataOn(disk: string, site: Installation): Promise<void> {
  site.env.DATA_DIR = join(disk, 'data');
  if (!ON_POSTGRES) return;
  const { user } = await ownPostgres(site);
  const location = join(disk, 'tables');
  mkdirSync(location);
  chownSync(location, user.uid!, user.gid!);
  const client = new pg.Client(site.env.DATABASE_URL);
  await client.connect();
  await client.query(`create tablespace small location '${location}'`);
  await client.query('alter database postgres set default_tablespace = small');
  await client.end();
}

async function expectRecovered(site: Installation, trade: Trade): Promise<void> {
  await trade.sellMore(5);
  await trade.stop();
  await site.serve(later(3 * MINUTE));
  await site.inspect((app) => trade.expectNothingLost(app));
  await site.expectBalancedBooks();
}

test('a full disk refuses writes with a 503, still reads, and recovers without a restart', async ({ site, skip }) => {
  const disk = smallDisk();
  if (!disk) return skip('Only root on Linux can mount a small disk.');
  await keepDataOn(disk, site);
  await site.serve();
  const trade = await Trade.start(site);
  await trade.sellMore(1);

  const ballast = join(disk, 'ballast');
  expect(() => writeFileSync(ballast, Buffer.alloc(32 * 2 ** 20))).toThrow('ENOSPC');
  // Writes go on for as long as they fit into the pages that the files already have.
  const refusal = await vi.waitFor(() => trade.shop.refused('createContact', { body: { name: 'x'.repeat(80) } }), {
    timeout: 60_000,
    interval: 5,
  });
  expect(refusal).toMatchObject({ status: 503, message: 'The server has no room to save this. Try again later.' });
  expect((await trade.shop.call('listOrders')).items).not.toEqual([]);
  expect(await site.run(['backup'])).toEqual({ status: 1, output: expect.stringMatching(/^The disk is full.*\n$/) });

  rmSync(ballast);
  await expectRecovered(site, trade);
});

test.runIf(ON_POSTGRES)(
  'while PostgreSQL is down the server answers 503, and it recovers by itself',
  async ({ site }) => {
    const postgres = await ownPostgres(site);
    const server = await site.serve();
    const trade = await Trade.start(site);
    for (let round = 0; round < 3; round++) {
      await trade.sellMore(5);
      postgres.stop();
      expect(await trade.shop.refused('listOrders')).toMatchObject({
        status: 503,
        message: 'The server cannot reach its database. Try again in a moment.',
      });
      expect((await fetch(`${site.url}/health`)).status).toBe(503);
      postgres.start();
    }
    await expectRecovered(site, trade);
    expect((await server.stop()).status).toBe(0);
  },
);

test.skipIf(ON_POSTGRES)('while another process holds SQLite’s lock, reads go on and writes wait', async ({ site }) => {
  const { url } = await site.serve();
  const shop = await openShop(site);
  const holder = new BetterSqlite(join(site.env.DATA_DIR!, 'direct-sales.sqlite'));
  onTestFinished(() => void holder.close());
  const add = (name: string) => shop.send('createContact', { body: { name } });
  holder.exec('begin immediate');

  let refusal: Response | undefined;
  void add('Gave Up').then((answer) => (refusal = answer));
  for (let round = 0; round < 10; round++) {
    expect((await fetch(`${url}/health`)).status).toBe(200);
    expect((await shop.call('listContacts')).items).toEqual([]);
  }
  expect(refusal).toBeUndefined();
  await vi.waitFor(() => expect(refusal?.status).toBe(503), { timeout: 30_000 });

  const waiting = add('Waited');
  await shop.call('listContacts');
  holder.exec('commit');
  expect((await waiting).status).toBe(200);
  expect((await shop.call('listContacts')).items).toMatchObject([{ name: 'Waited' }]);
});

test.skipIf(ON_POSTGRES)('SQLite asks the drive itself to store each commit', async ({ site }) => {
  const settings = sql`select * from pragma_synchronous, pragma_fullfsync`;
  const { rows } = await site.inspect(({ database }) => settings.execute(database.writer));
  expect(rows).toEqual([{ synchronous: 2, fullfsync: 1 }]);
});
