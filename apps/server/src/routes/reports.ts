import type { reportRoutes } from '@direct-sales/contract';
import { orderSheetCsv, orderSheetPdf } from '../services/documents/order-sheet';
import { packingListPdf } from '../services/documents/packing-list';
import { receiptPdf } from '../services/documents/receipt';
import type { Handlers } from './handler';

export const reportHandlers: Handlers<typeof reportRoutes> = {
  getReceiptPdf: ({ books, params }) => receiptPdf(books, params.id),
  getPackingListPdf: ({ books, params }) => packingListPdf(books, params.id),
  getOrderSheetCsv: ({ books, params }) => orderSheetCsv(books, params.id),
  getOrderSheetPdf: ({ books, params }) => orderSheetPdf(books, params.id),
};
