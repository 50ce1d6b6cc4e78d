import { expect, test } from 'vitest';
import { restore } from '../src/backups/restore';
import { unpackFixture } from './support/fixtures';
import { yearOf } from './support/results';
import { useServer } from './support/server';
import { PASSWORD, Shop } from './support/shop';
import { ledgerOf } from './support/stock';

const server = useServer();

test('S12: the $0 costs of 0.1.0 are unknown, and the first cost fills them in', async () => {
  await restore(server.app, unpackFixture('busy-0.1.0.sqlite', server.app.config.dataDir));
  const shop = new Shop(server);
  Object.assign(shop, await shop.call('signIn', { body: { email: 'busy@example.com', password: PASSWORD } }));
  const costOfSales = async () => (await shop.call('getTakings')).sales.costCents;

  // 0.1.0 had $385.05, with one unit sold at $0 before its item was given a cost of $7.
  expect(await costOfSales()).toBe(39_205);
  const year = Number((await shop.call('listOrders')).items[0]!.createdAt.slice(0, 4));
  const [earlier, { stock }] = [await yearOf(shop, year - 1), await yearOf(shop, year)];
  expect(stock.closingCents).toBe((await shop.call('getShelfValue')).costCents);
  // All that left the shelf was paid for, so a dropship cost that was split off wrongly would show here.
  expect([earlier.stock, stock].map(({ lines }) => lines.deliveredUnpaid + lines.deliveredApart)).toEqual([0, 0]);
  const { items } = await shop.call('listInventory', { query: { needsCost: true } });
  expect(items).toMatchObject([{ name: 'Tester With No Cost', qty: 13, costCents: null }]);
  const params = { productId: items[0]!.productId };
  expect((await shop.call('getProduct', { params: { id: params.productId } })).wholesaleCents).toBeNull();
  expect(await shop.call('getTakings')).toMatchObject({ uncostedItems: 1 });

  const before = await shop.call('getShelfValue');
  await shop.call('setMinimum', { params, body: { costCents: 100 } });
  expect(await costOfSales()).toBe(39_405);
  const after = await shop.call('getShelfValue');
  expect(after).toMatchObject({ uncostedItems: 0, costCents: before.costCents + 1300 });

  // One $30 serum is owed.
  const ledger = await ledgerOf(shop);
  expect(Object.values(ledger).reduce((sum, cents) => sum + cents)).toBe(after.costCents - 3000);
  expect(ledger.opening).toBeGreaterThan(0);
});
