import BetterSqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { restore } from '../src/backups/restore';
import { unpackFixture } from './support/fixtures';
import { importFile } from './support/importing';
import { useServer } from './support/server';
import { PASSWORD, Shop } from './support/shop';

const server = useServer();

test('R5: a sheet that was imported with 0.1.0 is no new count', async () => {
  const file = unpackFixture('busy-0.1.0.sqlite', server.app.config.dataDir);
  const old = new BetterSqlite(file);
  const move = old
    .prepare<[], { id: string; productId: string; sku: string; counted: number }>(
      `select m.id, m.productId, p.sku, m.counted from stockMoves m
        join products p on p.accountId = m.accountId and p.id = m.productId
        join stock s on s.accountId = m.accountId and s.productId = m.productId
        join accounts a on a.id = m.accountId
        where a.email = 'busy@example.com' and p.sku != '' and p.matchKey is not null and m.counted > s.qty and s.qty > s.held`,
    )
    .get()!;
  old.prepare(`update stockMoves set note = 'Imported from a file' where id = ?`).run(move.id);
  old.close();

  await restore(server.app, file);
  const shop = new Shop(server);
  Object.assign(shop, await shop.call('signIn', { body: { email: 'busy@example.com', password: PASSWORD } }));
  const sheet = (qty: number) => `SKU,Qty\n${move.sku},${qty}`;
  expect(await importFile(shop, 'products', sheet(move.counted))).toMatchObject({ updated: 0, unchanged: 1 });
  const other = (await shop.call('listInventory')).items.find(({ qty, sku }) => qty > 0 && sku && sku !== move.sku)!;
  await importFile(shop, 'products', `SKU,Qty\n${other.sku},0`);
  expect(await shop.item(other.productId)).toMatchObject({ qty: other.qty });
  await importFile(shop, 'products', sheet(move.counted + 1));
  expect(await shop.item(move.productId)).toMatchObject({ qty: move.counted + 1 });
});
