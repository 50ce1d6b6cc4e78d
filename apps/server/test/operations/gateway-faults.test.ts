import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { MINUTE } from '../../src/time';
import { later, test, type Installation } from '../support/installation';
import { openShop, PASSWORD } from '../support/shop';

/** An order for 1 of 5 units, and the way to pay it through a processor of the operator's. */
async function orderByCard(site: Installation, cardToken: string) {
  site.env.PAYMENT_GATEWAY = join(import.meta.dirname, '../support/unsteady-gateway.js');
  const server = await site.serve({ LOG_LEVEL: 'info' });
  const shop = await openShop(site);
  await site.inspect(({ database }) =>
    database.writer.updateTable('accounts').set({ merchantStatus: 'active' }).execute(),
  );
  const productId = await shop.product({ qty: 5 });
  const order = await shop.order([{ productId, qty: 1 }]);
  const pay = () =>
    shop.call('payOrder', { params: order, key: 'once', body: { method: 'card', amountCents: 2000, cardToken } });
  const outcome = async () => {
    const { status, payments } = await shop.reload(order);
    const file = join(site.env.DATA_DIR!, 'charges');
    const charges = existsSync(file) ? readFileSync(file, 'utf8').trim().split('\n').length : 0;
    return { status, payments: payments.map((each) => each.status), charges, qty: (await shop.item(productId)).qty };
  };
  return { server, shop, pay, outcome };
}

const PAID_ONCE = { status: 'paid', payments: ['succeeded'], charges: 1, qty: 4 };

test('a charge that the server died before hearing of is settled at the restart, once', async ({ site }) => {
  const { server, pay, outcome } = await orderByCard(site, 'token_killedAfter');
  await expect(pay()).rejects.toThrow('fetch failed');
  await server.ended;

  await site.serve();
  expect(await outcome()).toEqual(PAID_ONCE);
  await pay();
  expect(await outcome()).toEqual(PAID_ONCE);
  await site.expectBalancedBooks();
});

test('a charge that the server died before sending stays pending, and then fails', async ({ site }) => {
  const { server, pay, outcome } = await orderByCard(site, 'token_killedBefore');
  await expect(pay()).rejects.toThrow('fetch failed');
  await server.ended;

  const restarted = await site.serve();
  await pay();
  expect(await outcome()).toEqual({ status: 'awaitingPayment', payments: ['pending'], charges: 0, qty: 5 });
  await restarted.stop();
  await site.serve(later(3 * MINUTE));
  expect(await outcome()).toEqual({ status: 'awaitingPayment', payments: ['failed'], charges: 0, qty: 5 });
  await site.expectBalancedBooks();
});

test('SIGTERM in the middle of a charge waits for it, and the phone gets its answer', async ({ site }) => {
  const { server, pay, outcome } = await orderByCard(site, 'token_stopped');
  expect((await pay()).order.status).toBe('paid');
  expect((await server.ended).status).toBe(0);

  await site.serve();
  expect(await outcome()).toEqual(PAID_ONCE);
  await site.expectBalancedBooks();
});

test('no password, token or card token reaches the log, even when requests fail', async ({ site }) => {
  const { server, shop, pay } = await orderByCard(site, 'token_unanswered');
  const body = { email: shop.user.email, password: PASSWORD };
  await pay();
  await shop.refused('signIn', { body: { ...body, password: `${PASSWORD}!` } });
  await fetch(`${site.url}/auth/signin`, { method: 'POST', body: JSON.stringify(body).slice(0, -1) });

  const rename = (from: string, to: string) =>
    site.inspect(({ database }) => database.writer.schema.alterTable(from).renameTo(to).execute());
  await rename('sessions', 'away');
  expect((await shop.refused('signIn', { body })).status).toBe(500);
  expect((await shop.refused('getAccount')).status).toBe(500);
  await rename('away', 'sessions');

  const { output } = await server.stop();
  expect(output).toContain('The gateway did not answer a charge');
  expect(output).toContain('A request failed');
  for (const secret of [PASSWORD, shop.token!, 'token_unanswered', '$argon2']) expect(output).not.toContain(secret);
  await site.expectBalancedBooks();
});
