import type { ExpenseInput } from '@direct-sales/contract';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { picture } from './support/route-samples/catalog';
import { party } from './support/route-samples/records';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
const add = (shop: Shop, body: Partial<ExpenseInput>) =>
  shop.call('createExpense', { body: { on: '2026-03-10', category: 'Booth fees', ...body } });
const refusedFields = async (shop: Shop, body: Partial<ExpenseInput>) =>
  Object.keys((await shop.refused('createExpense', { body: { on: '2026-03-10', category: 'Fees', ...body } })).fields!);

test('an expense is recorded, corrected and deleted, and lists by day', async () => {
  const shop = await openShop(server);
  const params = { id: (await add(shop, { amountCents: 2500, note: 'Spring fair' })).id };
  await add(shop, { kind: 'income', on: '2026-03-12', category: 'Commission', amountCents: 8000 });
  await add(shop, { on: '2026-03-01', category: 'booth FEES', amountCents: 100 });

  const corrected = await shop.call('updateExpense', { params, body: { amountCents: 3000 } });
  expect(corrected).toMatchObject({ kind: 'expense', on: '2026-03-10', amountCents: 3000, note: 'Spring fair' });
  expect((await shop.call('listExpenses')).items.map(({ amountCents }) => amountCents)).toEqual([8000, 3000, 100]);
  expect((await shop.call('getProfit')).categories).toEqual([
    { kind: 'income', category: 'Commission', cents: 8000, miles: 0 },
    { kind: 'expense', category: 'Booth fees', cents: 3100, miles: 0 },
  ]);

  await shop.call('deleteExpense', { params });
  expect((await shop.call('getProfit')).netCents).toBe(7900);
  expect(await refusedFields(shop, {})).toEqual(['amountCents']);
});

test('a trip is worth its miles at her own rate, and keeps that rate', async () => {
  const shop = await openShop(server);
  expect(await refusedFields(shop, { miles: 10 })).toEqual(['centsPerMile']);
  const first = await add(shop, { miles: 12.3, centsPerMile: 65.5 });
  expect(first).toMatchObject({ kind: 'mileage', miles: 12.3, amountCents: 806 });
  expect(await add(shop, { miles: 1 })).toMatchObject({ centsPerMile: 65.5, amountCents: 66 });

  await shop.call('updateSettings', { body: { centsPerMile: 70 } });
  const params = { id: first.id };
  expect((await shop.call('updateExpense', { params, body: { miles: 100 } })).amountCents).toBe(6550);
  expect(await refusedFields(shop, { miles: 1.25 })).toEqual(['miles']);
  expect(await refusedFields(shop, { miles: 1, amountCents: 5 })).toEqual(['amountCents']);
  const asExpense = await shop.call('updateExpense', { params, body: { kind: 'expense', amountCents: 900 } });
  expect(asExpense).toMatchObject({ amountCents: 900, miles: null, centsPerMile: null });
});

test('a receipt is for her eyes only, is exported with its expense, and goes when it is replaced or the expense is deleted', async () => {
  const shop = await openShop(server);
  const { id: partyId, title } = await party(shop);
  const params = { id: (await add(shop, { category: '=Fees', amountCents: 2500, partyId })).id };
  const attach = async () => (await shop.call('setExpenseReceipt', { params, body: await picture() })).receiptUrl;
  const statusOf = async (url: string | null, token = shop.token) =>
    (await fetch(server.url + url, { headers: { authorization: `Bearer ${token}` } })).status;
  const [first, second] = [await attach(), await attach()];
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  expect([await statusOf(second, ''), await statusOf(second, (await openShop(server)).token)]).toEqual([401, 404]);

  const files = unzipSync(await shop.call('exportEverything'));
  const [row] = parse<Record<string, string>>(strFromU8(files['expenses.csv']!), { bom: true, columns: true });
  expect(row).toMatchObject({ Date: '2026-03-10', Category: "'=Fees", Amount: '25.00', Party: title });
  expect(files[row!.Receipt!]!.length).toBeGreaterThan(100);

  await shop.call('deleteExpense', { params });
  expect(await statusOf(second)).toBe(404);
});
