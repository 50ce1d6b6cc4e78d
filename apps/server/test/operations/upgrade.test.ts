import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import type * as Migrate from '../../src/db/migrate';
import { test } from '../support/installation';
import { openShop } from '../support/shop';

// In this process the program is one version ahead of the built one, and its new migration fails.
vi.mock('../../src/db/migrate', async (original) => {
  const real = await original<typeof Migrate>();
  const migrate: typeof real.migrate = (database, target) =>
    target ? real.migrate(database, target) : Promise.reject(new Error('The new migration failed.'));
  return { ...real, migrate, LATEST_VERSION: real.LATEST_VERSION + 1 };
});

test('a backup is made before an upgrade, and the older version can restore it', async ({ site, spare }) => {
  const server = await site.serve();
  const shop = await openShop(site);
  const productId = await shop.product({ qty: 5 });
  await shop.sell([{ productId, qty: 2 }]);
  await server.stop();

  await expect(site.inspect(() => Promise.resolve())).rejects.toThrow('The new migration failed.');
  const folder = join(site.env.DATA_DIR!, 'backups');
  const file = readdirSync(folder).find((name) => name.startsWith('before-upgrade-'))!;
  const restored = await spare.run(['restore', join(folder, file)]);
  expect(restored).toEqual({ status: 0, output: expect.stringContaining('The books balance.') });
  site.url = (await spare.serve()).url;
  await shop.signIn();
  expect((await shop.item(productId)).qty).toBe(3);
});
