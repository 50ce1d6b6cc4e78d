import { dayOf } from '@direct-sales/domain';
import { describe, expect, vi } from 'vitest';
import { runJobs } from '../../src/jobs/scheduler';
import { upkeepJobs } from '../../src/jobs/upkeep';
import { DAY, MINUTE } from '../../src/time';
import { Client } from '../support/client';
import { later, ON_POSTGRES, test } from '../support/installation';
import { openShop } from '../support/shop';
import { Trade } from '../support/trade';

describe.runIf(ON_POSTGRES)('two processes on one PostgreSQL', () => {
  test('share their rate limits', async ({ site }) => {
    const servers = await Promise.all([site.serve({ RATE_LIMITS: 'on' }), site.serve({ RATE_LIMITS: 'on' })]);
    const statuses = [];
    for (let index = 0; index < 32; index++) {
      const body = { email: `nobody${index}@example.com`, password: 'wrong' };
      statuses.push((await new Client(servers[index % 2]!).refused('signIn', { body })).status);
    }
    expect(statuses).toEqual([...Array(30).fill(401), 429, 429]);
    await site.expectBalancedBooks();
  });

  test('run a job once in its period', async ({ site }) => {
    const run = vi.spyOn(upkeepJobs[0]!, 'run');
    vi.useFakeTimers({ toFake: ['Date'] });
    const tick = () => Promise.all([0, 1].map(() => site.inspect((app) => runJobs(app, 'due'))));
    await tick();
    await tick();
    expect(run).toHaveBeenCalledTimes(1);
    vi.setSystemTime(Date.now() + upkeepJobs[0]!.everyMinutes * MINUTE);
    await tick();
    vi.useRealTimers();
    expect(run).toHaveBeenCalledTimes(2);
    await site.expectBalancedBooks();
  });

  test('R2: send each reminder and overdue notice once, though both catch up as they start', async ({ site }) => {
    const first = await site.serve();
    const shop = await openShop(site);
    const invoice = {
      contactId: await shop.contact('Test Customer', { email: 'customer@example.com' }),
      lines: [{ productId: await shop.product({ qty: 50 }), qty: 1 }],
      dueDate: dayOf(Date.now() + 5 * DAY, 'UTC'),
    };
    for (let count = 0; count < 20; count++) {
      await shop.call('sendInvoice', { params: await shop.call('createInvoice', { body: invoice }) });
    }
    await first.stop();
    const messages = () => site.inspect(({ database }) => database.reader.selectFrom('outbox').select('id').execute());
    const sent = new Set((await messages()).map(({ id }) => id));

    await Promise.all([site.serve(later(7 * DAY)), site.serve(later(7 * DAY))]);
    expect((await messages()).filter(({ id }) => !sent.has(id))).toHaveLength(20);
    const { items } = await shop.call('listNotifications', { query: { limit: 200 } });
    expect(items.filter(({ kind }) => kind === 'invoiceOverdue')).toHaveLength(20);
    await site.expectBalancedBooks();
  });

  test('lose nothing when one is killed under load', async ({ site }) => {
    const servers = await Promise.all([site.serve(), site.serve()]);
    let turn = 0;
    const balancer = {
      get url() {
        return servers[turn++ % servers.length]!.url;
      },
    };
    const trade = await Trade.start(balancer, 8);
    await trade.sellMore(20);
    await servers[0]!.kill();
    servers.shift();
    await trade.sellMore(20);
    await trade.stop();

    await site.serve(later(3 * MINUTE));
    await site.inspect((app) => trade.expectNothingLost(app));
    await site.expectBalancedBooks();
  });
});
