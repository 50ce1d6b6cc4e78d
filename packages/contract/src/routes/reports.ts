import { defineRoutes } from '../route';

const PDF = 'application/pdf';

export const reportRoutes = defineRoutes({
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
