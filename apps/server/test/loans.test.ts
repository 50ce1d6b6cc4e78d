import type { LoanInput } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { openBooks } from '../src/db/books';
import { loanResults } from '../src/services/loans/results';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';
import { buy, ledgerOf } from './support/stock';

const server = useServer();
let shop: Shop;

const loan = (direction: LoanInput['direction'], productId: string, qty: number, more: Partial<LoanInput> = {}) =>
  shop.call('createLoan', { body: { consultant: 'Dana', direction, lines: [{ productId, qty }], ...more } });
const giveBack = ({ id }: { id: string }, productId: string, qty: number) =>
  shop.call('returnLoan', { params: { id }, body: { lines: [{ productId, qty }] } });
const undo = ({ id }: { id: string }) => shop.call('undoLoanStep', { params: { id } });
const results = async () => loanResults(await openBooks(server.app, shop.user.id), 0, Date.now() + 1000);

beforeEach(async () => {
  shop = await openShop(server);
});

describe('S15: loans and trades', () => {
  test('lent units are not free, refill like any shortage, and come back at the cost they left with', async () => {
    const productId = await shop.product({ name: 'Mascara', qty: 5, minQty: 4 });
    const lent = await loan('lent', productId, 3);
    expect([(await shop.item(productId)).qty, await shop.cart(productId)]).toEqual([2, { minStock: 2 }]);
    const tooMany = { consultant: 'Jo', direction: 'lent' as const, lines: [{ productId, qty: 3 }] };
    expect(await shop.refused('createLoan', { body: tooMany })).toMatchObject({ status: 409 });
    expect(await shop.refused('deleteProduct', { params: { id: productId } })).toMatchObject({ code: 'productInUse' });
    await shop.receive(await shop.checkOut(), productId, 2);
    await buy(shop, productId, 1, 2000);

    expect(await giveBack(lent, productId, 1)).toMatchObject({
      status: 'open',
      stillOut: [{ name: 'Mascara', qty: 2 }],
    });
    expect((await shop.call('listLoans', { query: { open: true, productId } })).items).toMatchObject([
      { consultant: 'Dana' },
    ]);
    const over = { params: { id: lent.id }, body: { lines: [{ productId, qty: 3 }] } };
    expect(await shop.refused('returnLoan', over)).toMatchObject({ status: 422 });
    expect(await giveBack(lent, productId, 2)).toMatchObject({ status: 'returned', gainCents: 0 });
    expect(await ledgerOf(shop)).toEqual({ opening: 5000, purchase: 4000 });
    expect((await shop.call('listLoans', { query: { open: true } })).items).toEqual([]);
  });

  test('borrowed units come in at her own cost, cover what is owed, and paying more for them is an expense', async () => {
    const productId = await shop.product();
    await shop.sell([{ productId, qty: 1, fulfillment: 'openOrder' }]);
    const { id } = await loan('borrowed', productId, 2);
    expect(await shop.item(productId)).toMatchObject({ qty: 1, owed: 0, costCents: 1000 });
    expect(await results()).toEqual({ incomeCents: 0, expenseCents: 0 });
    await shop.call('settleLoan', { params: { id }, body: { moneyCents: -2500 } });
    expect(await results()).toEqual({ incomeCents: 0, expenseCents: 500 });
    expect(await shop.refused('settleLoan', { params: { id }, body: {} })).toMatchObject({ code: 'loanClosed' });
    expect(await undo({ id })).toMatchObject({ status: 'open', gainCents: null });
  });

  test('a trade gains the difference in cost, also of a cost that is given later, and is undone whole', async () => {
    const [mine, hers] = [await shop.product({ qty: 2 }), await shop.product({ wholesaleCents: null })];
    const trade = await loan('lent', mine, 2, {
      settlement: { lines: [{ productId: hers, qty: 1 }], moneyCents: 300 },
    });
    await shop.call('setMinimum', { params: { productId: hers }, body: { costCents: 2400 } });
    expect(await results()).toEqual({ incomeCents: 700, expenseCents: 0 });
    expect(await ledgerOf(shop)).toEqual({ opening: 2000, loan: 400 });
    expect(await undo(trade)).toMatchObject({ status: 'undone', gainCents: 0 });
    expect(await ledgerOf(shop)).toEqual({ opening: 2000 });
  });

  test('whatever is bought and sold meanwhile, units that all go back or are undone leave nothing on the loans line', async () => {
    const step = fc.record({
      kind: fc.constantFrom('return', 'undo', 'buy', 'sell'),
      qty: fc.integer({ min: 1, max: 3 }),
    });
    const walk = fc.asyncProperty(
      fc.constantFrom('lent', 'borrowed'),
      fc.array(step, { maxLength: 6 }),
      async (direction, steps) => {
        const productId = await shop.product({ qty: 30 });
        await buy(shop, productId, 7, 333);
        let open = await loan(direction, productId, 7);
        const left = () => sumOf(open.stillOut, ({ qty }) => qty);
        for (const { kind, qty } of steps) {
          if (kind === 'buy') await buy(shop, productId, qty, 777);
          if (kind === 'sell') await shop.sell([{ productId, qty }]);
          if (kind === 'return' && qty <= left()) open = await giveBack(open, productId, qty);
          if (kind === 'undo' && open.steps.length > 1) open = await undo(open);
        }
        if (left() > 0) open = await giveBack(open, productId, left());
        expect([open.status, open.gainCents, (await ledgerOf(shop)).loan]).toEqual(['returned', 0, undefined]);
      },
    );
    await fc.assert(walk, { seed: 15, numRuns: 12 });
  });
});

test('S7: several items come off the shelf for one cause and note, all of them or none', async () => {
  const ids = [await shop.product({ qty: 3 }), await shop.product({ qty: 1 })];
  const body = (units: number) => ({
    cause: 'demo' as const,
    note: 'Spring fair',
    lines: ids.map((productId) => ({ productId, delta: -units })),
  });
  expect(await shop.refused('adjustMany', { body: body(2) })).toMatchObject({ code: 'notEnoughStock' });
  const { moves } = await shop.call('adjustMany', { body: body(1) });
  expect(moves).toMatchObject(ids.map((productId) => ({ productId, delta: -1, cause: 'demo', note: 'Spring fair' })));
  expect(await ledgerOf(shop)).toEqual({ opening: 4000, used: -2000 });
});

test('an item that is owed names who is waiting, and has its units sold counted', async () => {
  const productId = await shop.product({ qty: 1 });
  for (const name of ['Ann Lee', 'Bea Cruz'])
    await shop.sell([{ productId, qty: 2, fulfillment: 'openOrder' }], { contactId: await shop.contact(name) });
  expect((await shop.call('listOwedUnits', { query: { productId } })).items).toMatchObject([
    { contactName: 'Ann Lee', qty: 1 },
    { contactName: 'Bea Cruz', qty: 2 },
  ]);
  expect((await shop.call('getUnitsSold')).sold).toEqual([{ productId, qty: 4 }]);
});
