import { profitLineSchema, stockLineSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';
import { wholesaleTargetSchema } from './accounts';
import { categoryTotalsSchema } from './expenses';
import { salesSchema, takingsQuery } from './reports';

const profitSchema = z.object({
  netCents: z.int().describe('The sum of all the lines but personalUse'),
  lines: z.record(profitLineSchema, z.int()).describe('What each adds to her profit, so that a cost is negative'),
  categories: categoryTotalsSchema,
  uncostedItems: z.int().describe('Items sold, given or lost whose cost is unknown, and counts as nothing'),
});
export type Profit = z.infer<typeof profitSchema>;

const entriesQuery = takingsQuery.safeExtend({ ...pageQuery.shape, line: profitLineSchema.default('goods') });
export type ProfitEntriesQuery = z.output<typeof entriesQuery>;

const profitEntrySchema = z.object({
  id: z.string(),
  on: z.iso.date(),
  title: z.string(),
  detail: z.string().nullable(),
  cents: z.int().describe('What it adds to the line'),
  source: z.object({ kind: z.enum(['order', 'item', 'expense', 'loan']), id: z.string() }).nullable(),
});
export type ProfitEntry = z.infer<typeof profitEntrySchema>;

const yearQuery = z.object({
  year: z.coerce.number<number>().int().min(1970).max(2199).optional().describe('The present one unless set'),
});

const yearSummarySchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  profit: profitSchema,
  stock: z.object({
    openingCents: z.int(),
    lines: z.record(stockLineSchema, z.int()).describe('What each adds to the value of her stock'),
    closingCents: z.int().describe('The shelf’s value at the year’s end, or now. It equals the opening and the lines'),
    uncostedItems: z.int().describe('Items in the closing stock whose cost is unknown'),
  }),
});
export type YearSummary = z.infer<typeof yearSummarySchema>;

const sellerSchema = z.object({
  productId: z.string(),
  name: z.string(),
  deleted: z.boolean(),
  qty: z.int(),
  goodsCents: z.int(),
});
export type Seller = z.infer<typeof sellerSchema>;

const bestCustomerSchema = z.object({ contactId: z.string(), name: z.string(), orders: z.int(), goodsCents: z.int() });
export type BestCustomer = z.infer<typeof bestCustomerSchema>;

const slowStockSchema = z.object({
  days: z.int().describe('How long an item must have gone unsold'),
  itemCount: z.int(),
  costCents: z.int(),
  items: z
    .array(
      z.object({
        productId: z.string(),
        name: z.string(),
        qty: z.int(),
        costCents: z.int().nullable(),
        lastSoldOn: z.iso.date().nullable(),
      }),
    )
    .describe('The fifty with the most value at cost'),
});
export type SlowStock = z.infer<typeof slowStockSchema>;

const spendSchema = z.object({
  orders: z.int(),
  goodsCents: z.int().describe('After discounts, host credit and returns; without tax or shipping'),
  lastOn: z.iso.date().nullable(),
  usual: z.array(sellerSchema.extend({ orders: z.int() })).describe('The five products on most of her orders'),
});
export type ContactSpend = z.infer<typeof spendSchema>;

const targetProgressSchema = wholesaleTargetSchema.extend({
  from: z.iso.date(),
  to: z.iso.date(),
  orderedCents: z.int().describe('Corporate products on the wholesale orders placed in it, after coupons'),
});
export type TargetProgress = z.infer<typeof targetProgressSchema>;

const scoped = { method: 'GET', query: takingsQuery } as const;
const yearly = { method: 'GET', query: yearQuery } as const;

export const resultRoutes = defineRoutes({
  getSales: { ...scoped, path: '/reports/sales', summary: 'Sales in a period or at a party', response: salesSchema },
  getProfit: {
    ...scoped,
    path: '/reports/profit',
    summary: 'Net profit in a period or at a party',
    response: profitSchema,
  },
  listProfitEntries: {
    method: 'GET',
    path: '/reports/profit/entries',
    summary: 'What one line of the net profit adds up, the latest first',
    query: entriesQuery,
    response: pageOf(profitEntrySchema),
  },
  getYearSummary: {
    ...yearly,
    path: '/reports/year',
    summary: 'A year’s net profit, and how its opening stock became its closing stock',
    response: yearSummarySchema,
  },
  getYearSummaryPdf: {
    ...yearly,
    path: '/reports/year.pdf',
    summary: 'The year’s summary with its sales tax, to print',
    download: 'application/pdf',
  },
  getYearSummaryCsv: {
    ...yearly,
    path: '/reports/year.csv',
    summary: 'The same figures as a spreadsheet',
    download: 'text/csv',
  },
  getBestSellers: {
    ...scoped,
    path: '/reports/best-sellers',
    summary: 'The fifty products that brought in most on orders paid in a period, less what has come back since',
    response: z.object({ products: z.array(sellerSchema) }),
  },
  getBestCustomers: {
    ...scoped,
    path: '/reports/best-customers',
    summary: 'The fifty contacts who spent most on goods in a period',
    response: z.object({ customers: z.array(bestCustomerSchema) }),
  },
  getSlowStock: {
    method: 'GET',
    path: '/reports/slow-stock',
    summary: 'Items that she has had for 90 days and not sold in that time',
    response: slowStockSchema,
  },
  getContactSpend: {
    method: 'GET',
    path: '/contacts/:id/spend',
    summary: 'What a contact has spent in all, and what she usually buys',
    response: spendSchema,
  },
  getWholesaleTarget: {
    method: 'GET',
    path: '/reports/wholesale-target',
    summary: 'How far she has come toward the target in her settings, if she has one',
    response: z.object({ target: targetProgressSchema.nullable() }),
  },
});
