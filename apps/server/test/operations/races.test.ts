import type { PaymentInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { expect } from 'vitest';
import { ON_POSTGRES, test, type Installation } from '../support/installation';
import { openShop, Shop } from '../support/shop';

/** One account on several phones. On PostgreSQL they take turns between two server processes. */
async function openPhones(site: Installation) {
  const servers = await Promise.all(ON_POSTGRES ? [site.serve(), site.serve()] : [site.serve()]);
  const shop = await openShop(site, { practice: true });
  const phone = (index: number) => new Shop(servers[index % servers.length]!, shop.token);
  return { shop, phone };
}

/** How many of these simultaneous requests got each status. */
async function statusesOf(requests: Promise<Response>[]) {
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
const card = (amountCents: number): PaymentInput => ({ method: 'card', amountCents, cardToken: 'test_succeeded' });
const pay = (phone: Shop, order: Order, body: PaymentInput, key?: string) =>
  phone.send('payOrder', { params: order, body, key });
const charges = (site: Installation) =>
  site.inspect(({ database }) => database.reader.selectFrom('sandboxTransfers').select('amountCents').execute());

test('S6: 40 buyers for the last 5 units buy exactly 5, and exactly 5 are charged', async ({ site }) => {
  const { shop, phone } = await openPhones(site);
  const productId = await shop.product({ qty: 5, minQty: 3 });
  const orders = await Promise.all(times(40, () => shop.order([{ productId, qty: 1 }])));

  expect(await statusesOf(orders.map((order, index) => pay(phone(index), order, card(2000))))).toEqual({
    200: 5,
    409: 35,
  });
  expect((await shop.call('listOrders', { query: { status: 'paid' } })).items).toHaveLength(5);
  expect(await charges(site)).toHaveLength(5);
  expect((await shop.item(productId)).qty).toBe(0);
  expect(await shop.cart(productId)).toEqual({ minStock: 3 });
  await site.expectBalancedBooks();
});

test('P1: 30 simultaneous payments of $10 on a $50 order pay $50, and move its stock once', async ({ site }) => {
  const { shop, phone } = await openPhones(site);
  const productId = await shop.product({ qty: 5, priceCents: 5000 });
  const order = await shop.order([{ productId, qty: 1 }]);

  const tender = (index: number): PaymentInput => (index % 3 ? card(1000) : { method: 'cash', amountCents: 1000 });
  const statuses = await statusesOf(times(30, (index) => pay(phone(index), order, tender(index))));
  expect(statuses[200]).toBe(5);
  expect((statuses[409] ?? 0) + (statuses[422] ?? 0)).toBe(25);
  const { status, paidCents, payments } = await shop.reload(order);
  expect({ status, paidCents }).toEqual({ status: 'paid', paidCents: 5000 });
  expect(await charges(site)).toHaveLength(payments.filter(({ method }) => method === 'card').length);
  expect((await shop.item(productId)).qty).toBe(4);
  await site.expectBalancedBooks();
});

test('P2: one payment sent 20 times at once is taken once', async ({ site }) => {
  const { shop, phone } = await openPhones(site);
  const order = await shop.order([{ productId: await shop.product({ qty: 5 }), qty: 1 }]);

  expect(await statusesOf(times(20, (index) => pay(phone(index), order, card(500), 'tap')))).toEqual({ 200: 20 });
  expect((await shop.reload(order)).paidCents).toBe(500);
  expect(await charges(site)).toEqual([{ amountCents: 500 }]);
  await site.expectBalancedBooks();
});

test('H5: a credit that 20 orders reach for is spent once', async ({ site }) => {
  const { shop, phone } = await openPhones(site);
  const [productId, contactId] = [await shop.product({ qty: 50 }), await shop.contact()];
  await shop.call('addHostCredit', { body: { contactId, amountCents: 1500, reason: 'Thanks' } });
  const orders = await Promise.all(
    times(20, () => shop.order([{ productId, qty: 1 }], { contactId, creditCents: 1500 })),
  );

  expect(await statusesOf(orders.map((order, index) => pay(phone(index), order, card(500))))).toEqual({
    200: 1,
    409: 19,
  });
  expect((await shop.call('getContact', { params: { id: contactId } })).creditBalanceCents).toBe(0);
  expect(await charges(site)).toEqual([{ amountCents: 500 }]);
  await site.expectBalancedBooks();
});

test('of two phones that edit one order, one wins and the other is told', async ({ site }) => {
  const { shop, phone } = await openPhones(site);
  const productId = await shop.product({ qty: 5 });
  const order = await shop.order([{ productId, qty: 1 }]);

  const edit = (index: number) =>
    phone(index).send('updateOrder', {
      params: order,
      body: { revision: order.revision, lines: [{ productId, qty: 2 + index }] },
    });
  const answers = await Promise.all(times(2, edit));
  const winner = answers.findIndex(({ ok }) => ok);
  expect(await answers[1 - winner]!.json()).toMatchObject({ code: 'staleOrder' });
  expect((await shop.reload(order)).lines).toMatchObject([{ qty: 2 + winner }]);
  await site.expectBalancedBooks();
});
