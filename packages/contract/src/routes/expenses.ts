import { expenseKindSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { centsPerMileField, dateField, idField, milesField, optionalText, priceField, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';
import { MAX_PICTURE_BYTES } from './catalog';

const expenseSchema = z
  .object({
    id: z.string(),
    kind: expenseKindSchema,
    on: z.iso.date(),
    category: z.string(),
    amountCents: z.int().describe('Positive, for income too. For mileage, the miles at the rate'),
    miles: z.number().nullable(),
    centsPerMile: z.number().nullable(),
    partyId: z.string().nullable(),
    note: z.string().nullable(),
    receiptUrl: z.string().nullable().describe('Relative to the server. Fetching it takes her token'),
  })
  .meta({ id: 'Expense' });
export type Expense = z.infer<typeof expenseSchema>;

const expenseInputSchema = z.object({
  kind: expenseKindSchema.optional().describe('Unless set, `mileage` if it has miles, and otherwise `expense`'),
  on: dateField,
  category: requiredText(60, 'Choose or type a category.'),
  amountCents: priceField.min(1, 'Enter an amount above zero.').optional().describe('For all but mileage'),
  miles: milesField.optional(),
  centsPerMile: centsPerMileField
    .optional()
    .describe('Her setting, unless given. A new trip’s rate becomes the setting'),
  partyId: idField.nullable().optional(),
  note: optionalText(500),
});
export type ExpenseInput = z.output<typeof expenseInputSchema>;

const expenseQuery = pageQuery.extend({
  kind: expenseKindSchema.optional(),
  from: dateField.optional(),
  to: dateField.optional(),
  partyId: idField.optional(),
});
export type ExpenseQuery = z.output<typeof expenseQuery>;

const categorySchema = z.object({ kind: expenseKindSchema, category: z.string(), cents: z.int(), miles: z.number() });
export type CategoryTotal = z.infer<typeof categorySchema>;
export const categoryTotalsSchema = z.array(categorySchema).describe('The largest first');

const one = { path: '/expenses/:id', response: expenseSchema } as const;
const receipt = { ...one, path: '/expenses/:id/receipt' } as const;

export const expenseRoutes = defineRoutes({
  listExpenses: {
    method: 'GET',
    path: '/expenses',
    summary: 'Expenses, mileage and other income, the latest day first',
    query: expenseQuery,
    response: pageOf(expenseSchema),
  },
  getExpenseCategories: {
    method: 'GET',
    path: '/expense-categories',
    summary: 'The categories that she has used in the last twelve months, with their totals',
    response: z.object({ categories: categoryTotalsSchema }),
  },
  createExpense: {
    ...one,
    method: 'POST',
    path: '/expenses',
    summary: 'Record an expense, a trip or other income',
    body: expenseInputSchema,
  },
  getExpense: { ...one, method: 'GET', summary: 'An expense, a trip or other income' },
  updateExpense: { ...one, method: 'PATCH', summary: 'Correct it', body: expenseInputSchema.partial() },
  deleteExpense: { method: 'DELETE', path: one.path, summary: 'Delete it, with its receipt' },
  setExpenseReceipt: {
    ...receipt,
    method: 'PUT',
    summary: 'Upload a photo of the receipt, which is resized and stripped of its metadata',
    uploadBytes: MAX_PICTURE_BYTES,
  },
  removeExpenseReceipt: { ...receipt, method: 'DELETE', summary: 'Remove the photo' },
});
