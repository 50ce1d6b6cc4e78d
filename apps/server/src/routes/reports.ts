import type { reportRoutes } from '@direct-sales/contract';
import { orderSheetCsv, orderSheetPdf } from '../services/documents/order-sheet';
import { packingListPdf } from '../services/documents/packing-list';
import { receiptPdf } from '../services/documents/receipt';
import { balances, listDebtors, listRefundsDue } from '../services/reports/balances';
import { monthlySales } from '../services/reports/sales';
import { takings } from '../services/reports/takings';
import type { Handlers } from './handler';

export const reportHandlers: Handlers<typeof reportRoutes> = {
  getTakings: ({ books, query }) => takings(books, query),
  getMonthlySales: async ({ books }) => ({ months: await monthlySales(books) }),
  getBalances: ({ books }) => balances(books),
  listDebtors: ({ books, query }) => listDebtors(books, query),
  listRefundsDue: ({ books, query }) => listRefundsDue(books, query),
  getReceiptPdf: ({ books, params }) => receiptPdf(books, params.id),
  getPackingListPdf: ({ books, params }) => packingListPdf(books, params.id),
  getOrderSheetCsv: ({ books, params }) => orderSheetCsv(books, params.id),
  getOrderSheetPdf: ({ books, params }) => orderSheetPdf(books, params.id),
};
