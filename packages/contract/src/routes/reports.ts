import { orderKindSchema, paymentMethodSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { dateField, idField } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

export const periodQuery = z
  .object({
    from: dateField.optional().describe('The first day, in her time zone'),
    to: dateField.optional().describe('The last day, included'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], error: 'The end cannot be before the start.' });

export const takingsQuery = periodQuery.safeExtend({ partyId: idField.optional() });
export type TakingsQuery = z.output<typeof takingsQuery>;

const tenderSchema = z.object({ method: paymentMethodSchema, label: z.string().nullable() });

export const salesSchema = z.object({
  orders: z.int().describe('Paid in full, less those cancelled'),
  goodsCents: z.int().describe('After discounts, coupons, host credit and returns'),
  taxCents: z.int(),
  shippingCents: z.int(),
  totalCents: z.int(),
  costCents: z.int(),
  profitCents: z.int().describe('goodsCents − costCents'),
});
export type Sales = z.infer<typeof salesSchema>;

const takingsSchema = z.object({
  takenCents: z.int().describe('sales.totalCents − companyChargedCents + partPaidCents − takenEarlierCents'),
  tenders: z
    .array(tenderSchema.extend({ payments: z.int(), paidCents: z.int(), refundedCents: z.int() }))
    .describe('A refund counts on the day of its return or cancellation'),
  sales: salesSchema,
  uncostedItems: z.int().describe('Items among those sales whose cost is unknown, so that the profit is too high'),
  companyChargedCents: z.int().describe('Sales that the company charged for, so that the money never reached her'),
  companyTaxCents: z.int().describe('The part of the tax that is on those sales'),
  partPaidCents: z.int().describe('Taken on orders that were not paid in full within the period'),
  takenEarlierCents: z.int().describe('Taken before the period, on orders that were paid off or cancelled in it'),
  refundsOpenCents: z.int().describe('The part of the refunds that has not been handed back yet'),
  pendingCents: z.int().describe('Payments that the gateway has not settled. They are in no other figure'),
  wholesalePaidCents: z.int().describe('What she paid the company, less refunds. It is in no other figure'),
});
export type Takings = z.infer<typeof takingsSchema>;

const monthSchema = salesSchema.extend({ from: z.iso.date(), to: z.iso.date() });
export type MonthlySales = z.infer<typeof monthSchema>;

const debtorSchema = z.object({
  id: z.string().describe('The contact’s id or, for a walk-up sale, the order’s'),
  name: z.string().nullable(),
  owedCents: z.int(),
  pendingCents: z.int().describe('The part of it that a pending payment may settle'),
  orders: z.array(z.object({ id: z.string(), number: z.int(), balanceCents: z.int(), createdAt: z.iso.datetime() })),
});
export type Debtor = z.infer<typeof debtorSchema>;

const refundDueSchema = tenderSchema.extend({
  id: z.string(),
  orderId: z.string(),
  orderNumber: z.int(),
  name: z.string().nullable(),
  amountCents: z.int(),
  at: z.iso.datetime(),
});
export type RefundDue = z.infer<typeof refundDueSchema>;

const refundsDueQuery = pageQuery.extend({
  kind: orderKindSchema.default('customer').describe('`wholesale` for those that the company owes her'),
});
export type RefundsDueQuery = z.output<typeof refundsDueQuery>;

const balancesSchema = z.object({ owedCents: z.int(), refundsDueCents: z.int() });
export type Balances = z.infer<typeof balancesSchema>;

const PDF = 'application/pdf';

export const reportRoutes = defineRoutes({
  getTakings: {
    method: 'GET',
    path: '/reports/takings',
    summary: 'Money taken and sales made in a period or at a party, and what lies between the two',
    query: takingsQuery,
    response: takingsSchema,
  },
  getMonthlySales: {
    method: 'GET',
    path: '/reports/months',
    summary: 'Sales in each of the last twelve months, the present one last',
    response: z.object({ months: z.array(monthSchema) }),
  },
  getBalances: {
    method: 'GET',
    path: '/reports/balances',
    summary: 'What customers owe her in all, and what she owes them in refunds',
    response: balancesSchema,
  },
  listDebtors: {
    method: 'GET',
    path: '/reports/debtors',
    summary: 'Customers with orders awaiting payment, the largest debt first',
    query: pageQuery,
    response: pageOf(debtorSchema),
  },
  listRefundsDue: {
    method: 'GET',
    path: '/reports/refunds-due',
    summary: 'Refunds that she has still to hand back to customers, or to get from the company, oldest first',
    query: refundsDueQuery,
    response: pageOf(refundDueSchema),
  },
  getReceiptPdf: {
    method: 'GET',
    path: '/orders/:id/receipt.pdf',
    summary: 'A customer order’s receipt, with its payments, returns and balance',
    download: PDF,
  },
  getPackingListPdf: {
    method: 'GET',
    path: '/orders/:id/packing-list.pdf',
    summary: 'What to pack for a customer order, without prices',
    download: PDF,
  },
  getOrderSheetCsv: {
    method: 'GET',
    path: '/orders/:id/sheet.csv',
    summary: 'The corporate products of a placed wholesale order, by delivery address',
    download: 'text/csv',
  },
  getOrderSheetPdf: {
    method: 'GET',
    path: '/orders/:id/sheet.pdf',
    summary: 'The order sheet, to print',
    download: PDF,
  },
});
