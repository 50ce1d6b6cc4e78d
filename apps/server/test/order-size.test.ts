import { assertOrderSize, MAX_PRICE_CENTS, MAX_QTY } from '@direct-sales/domain';
import { expect, test, vi } from 'vitest';
import { Books } from '../src/db/books';
import { checkBooks } from '../src/services/check/check-books';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();

const bundleOf = (shop: Shop, parts: string[], qty: number) =>
  shop.product({ source: 'bundle', components: parts.map((productId) => ({ productId, qty })) });
const refusal = (words: string) => ({ status: 422, message: expect.stringContaining(words) });

test('an order lists at most 10,000 bundle items, however it grows', async () => {
  const shop = await openShop(server);
  const parts = await Promise.all(Array.from({ length: 50 }, () => shop.product()));
  const productId = await bundleOf(shop, parts, 1);
  const lines = (length: number) => Array.from({ length }, () => ({ productId, qty: 1 }));
  expect(await shop.refused('createOrder', { body: { lines: lines(201) } })).toMatchObject(refusal('10,000 items'));
  const { id } = await shop.order(lines(200));
  const growing = await shop.refused('updateOrder', { params: { id }, body: { lines: lines(201) } });
  expect(growing).toMatchObject(refusal('10,000 items'));
});

test('an order’s bundles hold at most 1,000,000 units', async () => {
  const shop = await openShop(server);
  const productId = await bundleOf(shop, [await shop.product({ wholesaleCents: 1 })], 1000);
  await shop.order([{ productId, qty: 1000 }]);
  const body = { lines: [{ productId, qty: 1001 }] };
  expect(await shop.refused('createOrder', { body })).toMatchObject(refusal('1,000,000 units'));
});

test('an order that was stored larger can stay or shrink', () => {
  const lines = (qty: number) => [{ qty, components: [{ productId: 'soap', qty: MAX_QTY }] }];
  for (const qty of [4, 5]) expect(() => assertOrderSize(lines(qty), lines(5))).not.toThrow();
  expect(() => assertOrderSize(lines(6), lines(5))).toThrow('1,000,000 units');
});

test('a bundle costs at most what any product can', async () => {
  const shop = await openShop(server);
  const part = await shop.product({ wholesaleCents: MAX_PRICE_CENTS });
  await bundleOf(shop, [part], 1);
  await expect(bundleOf(shop, [part], 2)).rejects.toThrow('at most $1,000,000');
});

test.for(['inventory', 'openOrder', 'dropship'] as const)(
  'goods that cost over $10,000,000 are refused before a card is charged (%s)',
  async (fulfillment) => {
    const shop = await openShop(server, { practice: true });
    const productId = await shop.product({ wholesaleCents: MAX_PRICE_CENTS, qty: 11 });
    const order = await shop.order([{ productId, qty: 11, fulfillment }], {
      contactId: await shop.contact(),
      address: '1 Elm St',
    });
    await expect(shop.pay(order, { method: 'card', cardToken: 'test_succeeded' })).rejects.toThrow(
      'can cost you at most',
    );
    expect((await shop.reload(order)).payments).toEqual([]);
  },
);

test('books that cannot be read are reported, and the check goes on to the next account', async () => {
  const [broken, wrong] = [await openShop(server), await openShop(server)];
  const productId = await wrong.product({ qty: 1 });
  const setQty = (qty: number) =>
    server.app.database.writer.updateTable('stock').set({ qty }).where('productId', '=', productId).execute();
  await setQty(2);
  const { select } = Books.prototype;
  const spy = vi.spyOn(Books.prototype, 'select').mockImplementation(function (this: Books, table) {
    if (this.account.id === broken.user.id) throw new Error('integer overflow');
    return select.call(this, table);
  });
  const problems = await checkBooks(server.app);
  spy.mockRestore();
  await setQty(1);
  expect(problems).toContainEqual({
    email: broken.user.email,
    problem: 'The books could not be checked: integer overflow.',
  });
  expect(problems.map(({ email }) => email)).toContain(wrong.user.email);
});
