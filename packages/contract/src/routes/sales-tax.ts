import { z } from 'zod';
import { defineRoutes } from '../route';
import { periodQuery } from './reports';

export type SalesTaxQuery = z.output<typeof periodQuery>;

const figuresSchema = z.object({
  taxableCents: z.int().describe('Goods, and shipping where it was taxed, less returns'),
  untaxedCents: z.int().describe('Sales at 0%, and shipping that was not taxed'),
  collectedCents: z.int(),
  refundedCents: z.int(),
  netCents: z.int().describe('collectedCents − refundedCents'),
});
export type TaxFigures = z.infer<typeof figuresSchema>;

const salesTaxSchema = z.object({
  rates: z.array(figuresSchema.extend({ taxName: z.string().nullable(), taxPercent: z.number() })),
  total: figuresSchema,
  collectedByCompanyCents: z.int().describe('On orders that the company charged for. They are in no rate'),
  paidToCompanyCents: z.int().describe('Tax on the wholesale orders that she placed in the period'),
});
export type SalesTax = z.infer<typeof salesTaxSchema>;

export const salesTaxRoutes = defineRoutes({
  getSalesTax: {
    method: 'GET',
    path: '/reports/sales-tax',
    summary: 'Sales tax by rate. A sale counts on the day that it was paid, and a return on its own day',
    query: periodQuery,
    response: salesTaxSchema,
  },
});
