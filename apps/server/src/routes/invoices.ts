import type { invoiceRoutes } from '@direct-sales/contract';
import { listInvoices, loadInvoice } from '../services/invoices/invoice-rows';
import { createInvoice, sendInvoice, updateInvoice, voidInvoice } from '../services/invoices/invoices';
import { loadOrder } from '../services/orders/order-rows';
import { sendRefunds } from '../services/payments/refunds';
import type { Handlers } from './handler';

export const invoiceHandlers: Handlers<typeof invoiceRoutes> = {
  listInvoices: ({ books, query }) => listInvoices(books, query),
  createInvoice: ({ body, commit }) => commit((tx) => createInvoice(tx, body)),
  getInvoice: ({ books, params }) => loadInvoice(books, params.id),
  updateInvoice: ({ params, body, commit }) => commit((tx) => updateInvoice(tx, params.id, body)),
  sendInvoice: ({ params, commit }) => commit((tx) => sendInvoice(tx, params.id)),
  async voidInvoice({ books, params, commit }) {
    const invoice = await commit((tx) => voidInvoice(tx, params.id));
    await sendRefunds(books, await loadOrder(books, invoice.orderId));
    return invoice;
  },
};
