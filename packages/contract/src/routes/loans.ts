import { loanDirectionSchema, loanStepSchema, MAX_ORDER_CENTS } from '@direct-sales/domain';
import { z } from 'zod';
import { flagField, idField, optionalText, qtyField, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';
import { linesOf } from './orders';

const loanSchema = z
  .object({
    id: z.string(),
    consultant: z.string(),
    direction: loanDirectionSchema,
    status: z.enum(['open', 'returned', 'settled', 'undone']),
    isTrade: z.boolean().describe('It was settled on the spot'),
    note: z.string().nullable(),
    createdAt: z.iso.datetime(),
    steps: z.array(loanStepSchema).describe('Oldest first'),
    stillOut: loanStepSchema.shape.lines,
    gainCents: z.int().nullable().describe('Once it is closed: what she got less what she gave, goods being at cost'),
  })
  .meta({ id: 'Loan' });
export type Loan = z.infer<typeof loanSchema>;

const goodsField = linesOf(z.object({ productId: idField, qty: qtyField }));
const someGoodsField = goodsField.min(1, 'Add at least one item.');

export const settlementSchema = z.object({
  lines: goodsField.default([]).describe('Other products, which go the other way'),
  moneyCents: z
    .int('Enter an amount, like 12.50.')
    .refine((cents) => Math.abs(cents) <= MAX_ORDER_CENTS, 'That is too large an amount.')
    .default(0)
    .describe('Paid to her, or by her where it is negative'),
});
export type Settlement = z.output<typeof settlementSchema>;

export const loanInputSchema = z.object({
  consultant: requiredText(80, 'Enter her name.'),
  direction: loanDirectionSchema,
  lines: someGoodsField,
  note: optionalText(200),
  settlement: settlementSchema.optional().describe('Makes it a trade: a loan that is settled on the spot'),
});
export type LoanInput = z.output<typeof loanInputSchema>;

const loanQuery = pageQuery.extend({ open: flagField.optional(), productId: idField.optional() });
export type LoanQuery = z.output<typeof loanQuery>;

const seenLoanQuery = z.object({
  steps: z.coerce
    .number<number>()
    .int()
    .optional()
    .describe('How many steps she saw; any other number is a 409 `staleLoan`'),
});

export const loanRoutes = defineRoutes({
  listLoans: {
    method: 'GET',
    path: '/loans',
    summary: 'Loans and trades, newest first. The open ones come by consultant, and so say who has what',
    query: loanQuery,
    response: pageOf(loanSchema),
  },
  getLoan: { method: 'GET', path: '/loans/:id', summary: 'One loan or trade', response: loanSchema },
  createLoan: {
    method: 'POST',
    path: '/loans',
    summary: 'Lend to, borrow from or trade with another consultant',
    body: loanInputSchema,
    response: loanSchema,
  },
  returnLoan: {
    method: 'POST',
    path: '/loans/:id/returns',
    summary: 'Record that some or all of a loan’s units went back',
    query: seenLoanQuery,
    body: z.object({ lines: someGoodsField }),
    response: loanSchema,
  },
  settleLoan: {
    method: 'POST',
    path: '/loans/:id/settle',
    summary: 'Close a loan for other products, money, both or nothing',
    query: seenLoanQuery,
    body: settlementSchema,
    response: loanSchema,
  },
  undoLoanStep: {
    method: 'POST',
    path: '/loans/:id/undo',
    summary: 'Reverse a loan’s latest step, by new moves. A trade is undone whole',
    query: seenLoanQuery,
    response: loanSchema,
  },
});
