import type { Shop } from '../shop';
import { picture } from './catalog';
import { byId, inDays, paid, party, type Samples } from './records';

const body = () => ({ on: inDays(0), category: 'Booth fees', amountCents: 2500 });
const expense = async (shop: Shop) => byId(await shop.call('createExpense', { body: body() }));
const lastMonth = async () => ({ query: { from: inDays(-30), to: inDays(0) } });

export const resultSamples: Samples = {
  createExpense: async (shop) => ({ body: { ...body(), partyId: (await party(shop)).id } }),
  getExpense: expense,
  updateExpense: async (shop) => ({ ...(await expense(shop)), body: { amountCents: 3000, note: 'Spring fair' } }),
  deleteExpense: expense,
  setExpenseReceipt: async (shop) => ({ ...(await expense(shop)), body: await picture() }),
  removeExpenseReceipt: expense,
  getTakings: lastMonth,
  getSales: lastMonth,
  getProfit: lastMonth,
  listProfitEntries: async () => ({ query: { ...(await lastMonth()).query, line: 'goods' } }),
  getBestSellers: lastMonth,
  getBestCustomers: lastMonth,
  getContactSpend: async (shop) => byId({ id: (await paid(shop)).contactId! }),
};
