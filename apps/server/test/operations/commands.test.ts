import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { ON_POSTGRES, test } from '../support/installation';
import { freePort } from '../support/postgres';
import { openShop, PASSWORD } from '../support/shop';

const oneLine = (start: string) => ({ status: 1, output: expect.stringMatching(new RegExp(`^${start}.*\\n$`)) });

test('every command explains itself', async ({ site }) => {
  for (const command of ['serve', 'import-catalog', 'backup', 'restore', 'check', 'move', 'reset-password']) {
    const usage = expect.stringContaining(`Usage: direct-sales ${command}`);
    expect(await site.run([command, '--help'])).toEqual({ status: 0, output: usage });
  }
  expect(await site.run(['bakup'])).toEqual({ status: 1, output: expect.stringContaining('--help') });
});

test('what keeps the server from starting is said in one line, without the password', async ({ site, spare }) => {
  const { url } = await spare.serve();
  const serve = (settings: Record<string, string>) => site.run(['serve'], settings);

  expect(await serve({ PORT: 'eighty' })).toEqual(oneLine('PORT must be a number'));
  expect(await serve({ TRUST_PROXY: 'true' })).toEqual(oneLine('TRUST_PROXY must be the number of proxies'));
  expect(await serve({ DATABASE_URL: 'mysql://a:b@c/d' })).toEqual(oneLine('DATABASE_URL must be an address like'));
  expect(await serve({ PAYMENT_GATEWAY: 'absent.js' })).toEqual(oneLine('A path is wrong'));
  expect(await serve({ PORT: new URL(url).port })).toEqual(oneLine('The port is in use'));

  const unreachable = await serve({ DATABASE_URL: `postgres://shop:hush@127.0.0.1:${await freePort()}/shop` });
  expect(unreachable).toEqual(oneLine('PostgreSQL cannot be reached'));
  expect(unreachable.output).not.toContain('hush');
  if (ON_POSTGRES)
    expect(await serve({ DATABASE_URL: `${site.env.DATABASE_URL}x` })).toEqual(oneLine('PostgreSQL refused'));

  const damaged = { DATABASE_URL: '', DATA_DIR: join(site.env.DATA_DIR!, 'damaged') };
  await site.run(['check'], damaged);
  writeFileSync(join(damaged.DATA_DIR, 'direct-sales.sqlite'), 'x'.repeat(5000));
  expect(await serve(damaged)).toEqual(oneLine('The database file in DATA_DIR is damaged'));
});

test('an empty place does not pass for an installation', async ({ site }) => {
  for (const command of ['backup', 'check'])
    expect(await site.run([command])).toEqual(oneLine('There is no installation'));
});

test('check names the account and the figure that is off, and fails', async ({ site }) => {
  await site.serve();
  const shop = await openShop(site);
  await shop.sell([{ productId: await shop.product({ qty: 5 }), qty: 1 }]);
  expect(await site.run(['check'])).toEqual({ status: 0, output: 'The books balance.\n' });

  await site.inspect(({ database }) => database.writer.updateTable('payments').set({ amountCents: 1999 }).execute());
  const problem = `${shop.user.email}: Order #1: paid is 2000, and should be 1999.`;
  expect(await site.run(['check'])).toEqual({ status: 1, output: expect.stringContaining(problem) });
});

test('check names a stored order that does not fit its schema', async ({ site }) => {
  await site.serve();
  const shop = await openShop(site);
  const { note, ...order } = await shop.order([{ productId: await shop.product(), qty: 1 }]);
  for (const [document, problem] of [
    [JSON.stringify(order), 'Order #1 is damaged: note ('],
    ['{', 'Order #1 is damaged: it is not a JSON object.'],
  ] as const) {
    await site.inspect(({ database }) => database.writer.updateTable('orders').set({ document }).execute());
    expect(await site.run(['check'])).toEqual({ status: 1, output: expect.stringContaining(problem) });
  }
});

test('import-catalog fills the catalog and coupons of every account, and reports the rows it leaves out', async ({
  site,
}) => {
  await site.serve();
  const shop = await openShop(site);
  const file = join(site.env.DATA_DIR!, 'list.csv');
  const importing = (content: string, ...options: string[]) => {
    writeFileSync(file, content);
    return site.run(['import-catalog', file, ...options]);
  };
  const list = 'SKU,Name,Ours\n007,Lip balm,4.50\n008,Hand cream,12.00\n';
  const columns = ['--column', 'price=Ours', '--column', 'sku=SKU'];

  expect(await importing(list, '--column', 'prize=Ours')).toEqual(oneLine('Write --column as field=Heading'));
  expect(await importing(list, ...columns)).toEqual({ status: 0, output: expect.stringContaining('2 added') });
  expect((await shop.call('listProducts', { query: { q: 'balm' } })).items).toMatchObject([
    { sku: '007', priceCents: 450 },
  ]);
  expect(await importing(`${list}009,Soap,free-ish\n`, ...columns)).toEqual({
    status: 1,
    output: expect.stringMatching(/Row 4: .*\n0 added, 0 updated, 2 unchanged/),
  });

  expect((await importing('Code,Discount\nSPRING,10%\n', '--coupons')).status).toBe(0);
  expect((await shop.call('listCoupons')).items).toMatchObject([{ code: 'SPRING', owner: 'corporate', value: 10 }]);
  await site.expectBalancedBooks();
});

test('reset-password gives a new password, and ends the old one and its sessions', async ({ site }) => {
  await site.serve();
  const shop = await openShop(site);
  const { email } = shop.user;
  expect(await site.run(['reset-password', 'nobody@example.com'])).toEqual(oneLine('No account has the address'));

  const password = /(\S+)\n$/.exec((await site.run(['reset-password', email.toUpperCase()])).output)![1]!;
  expect((await shop.refused('getAccount')).status).toBe(401);
  expect((await shop.refused('signIn', { body: { email, password: PASSWORD } })).status).toBe(401);
  expect((await shop.call('signIn', { body: { email, password } })).user.id).toBe(shop.user.id);
  await site.expectBalancedBooks();
});
