import type { resultRoutes } from '@direct-sales/contract';
import { yearSummaryCsv, yearSummaryPdf } from '../services/documents/year-summary';
import { atOneMoment } from '../services/exports/moment';
import { contactSpend } from '../services/reports/contact-spend';
import { profit } from '../services/reports/profit';
import { listProfitEntries } from '../services/reports/profit-entries';
import { bestCustomers, bestSellers } from '../services/reports/rankings';
import { salesIn } from '../services/reports/sales';
import { slowStock } from '../services/reports/slow-stock';
import { wholesaleTarget } from '../services/reports/wholesale';
import { yearSummary } from '../services/reports/year';
import type { Handlers } from './handler';

export const resultHandlers: Handlers<typeof resultRoutes> = {
  getSales: ({ books, query }) => salesIn(books, query),
  getProfit: ({ books, query }) => profit(books, query),
  listProfitEntries: ({ books, query }) => listProfitEntries(books, query),
  getYearSummary: ({ books, query }) => atOneMoment(books, (moment) => yearSummary(moment, query.year)),
  getYearSummaryPdf: ({ books, query }) => atOneMoment(books, (moment) => yearSummaryPdf(moment, query.year)),
  getYearSummaryCsv: ({ books, query }) => atOneMoment(books, (moment) => yearSummaryCsv(moment, query.year)),
  getBestSellers: async ({ books, query }) => ({ products: await bestSellers(books, query) }),
  getBestCustomers: async ({ books, query }) => ({ customers: await bestCustomers(books, query) }),
  getSlowStock: ({ books }) => slowStock(books),
  getContactSpend: ({ books, params }) => contactSpend(books, params.id),
  getWholesaleTarget: async ({ books }) => ({ target: await wholesaleTarget(books) }),
};
