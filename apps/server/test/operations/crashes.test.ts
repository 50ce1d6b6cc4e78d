import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { expect } from 'vitest';
import { MINUTE } from '../../src/time';
import { CounterTrade } from '../support/counter-trade';
import { later, test } from '../support/installation';
import { openShop } from '../support/shop';
import { Trade } from '../support/trade';

const KILLS = Number(process.env.KILLS ?? 5);

test(
  `kill -9 under load, ${KILLS} times, loses and repeats nothing`,
  { timeout: 120_000 + KILLS * 10_000 },
  async ({ site }) => {
    let server = await site.serve();
    const trades = [await Trade.start(site), await CounterTrade.start(site)];
    for (const ms of fc.sample(fc.noBias(fc.integer({ min: 0, max: 300 })), { seed: 9, numRuns: KILLS })) {
      await trades[0]!.sellMore(1);
      await pause(ms);
      await server.kill();
      server = await site.serve();
    }
    for (const trade of trades) await trade.stop();

    // By then a charge that never reached the gateway has been given up on.
    await server.kill();
    await site.serve(later(3 * MINUTE));
    for (const trade of trades) {
      const cards = await site.inspect<unknown>((app) => trade.expectNothingLost(app));
      const { acknowledged, repeated, sales } = trade;
      if (process.env.KILLS) console.log({ sales: sales.length, acknowledged, repeated, interruptedCards: cards });
    }
    await site.expectBalancedBooks();
  },
);

test('a first start that is killed at any moment leaves a database that starts', async ({ site }) => {
  for (let ms = 150; ms <= 600; ms += 50) {
    const starting = site.launch(['serve']);
    await pause(ms);
    await starting.kill();
  }
  await site.serve();
  const shop = await openShop(site);
  expect((await shop.sell([{ productId: await shop.product({ qty: 1 }), qty: 1 }])).status).toBe('paid');
  await site.expectBalancedBooks();
});

test('SIGTERM under load ends the server by itself, with no card payment cut off', async ({ site }) => {
  const server = await site.serve();
  const trade = await Trade.start(site, 8);
  await trade.sellMore(10);
  const { status, output } = await server.stop();
  expect(status).toBe(0);
  expect(output).not.toContain('"error"');

  await site.serve();
  await trade.stop();
  expect(await site.inspect((app) => trade.expectNothingLost(app))).toEqual({ settled: 0, failed: 0 });
  await site.expectBalancedBooks();
});
