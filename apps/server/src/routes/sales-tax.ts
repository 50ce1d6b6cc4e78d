import type { salesTaxRoutes } from '@direct-sales/contract';
import { salesTaxReport } from '../services/reports/sales-tax';
import type { Handlers } from './handler';

export const salesTaxHandlers: Handlers<typeof salesTaxRoutes> = {
  getSalesTax: ({ books, query }) => salesTaxReport(books, query),
};
