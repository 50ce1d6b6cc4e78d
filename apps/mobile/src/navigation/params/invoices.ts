import type { InvoiceQuery } from '@direct-sales/contract';

export type InvoicesParams = {
  Invoices: { filter?: InvoiceQuery['status'] } | undefined;
  InvoiceDetail: { invoiceId: string };
  InvoiceEditor: { invoiceId?: string; contactId?: string; partyId?: string } | undefined;
};
