import type { expenseRoutes } from '@direct-sales/contract';
import { periodOf } from '@direct-sales/domain';
import { shrinkPicture } from '../services/catalog/pictures';
import { categoryTotals, listExpenses, loadExpense } from '../services/expenses/expense-rows';
import { createExpense, deleteExpense, setReceipt, updateExpense } from '../services/expenses/expenses';
import type { Handlers } from './handler';

/** Enough to read the small print of a long receipt. */
const RECEIPT_PIXELS = 2000;

export const expenseHandlers: Handlers<typeof expenseRoutes> = {
  listExpenses: ({ books, query }) => listExpenses(books, query),
  getExpenseCategories: async ({ books }) => ({
    categories: await categoryTotals(books, { from: periodOf('month', books.today, -12).from }),
  }),
  createExpense: ({ body, commit }) => commit((tx) => createExpense(tx, body)),
  getExpense: ({ books, params }) => loadExpense(books, params.id),
  updateExpense: ({ params, body, commit }) => commit((tx) => updateExpense(tx, params.id, body)),
  deleteExpense: ({ params, commit }) => commit((tx) => deleteExpense(tx, params.id)),
  async setExpenseReceipt({ books, params, body, commit }) {
    await loadExpense(books, params.id);
    const picture = await shrinkPicture(body, RECEIPT_PIXELS);
    return commit((tx) => setReceipt(tx, params.id, picture));
  },
  removeExpenseReceipt: ({ params, commit }) => commit((tx) => setReceipt(tx, params.id, null)),
};
