import type { InvoiceQuery } from '@direct-sales/contract';
import { InvoiceDetailScreen } from '../../screens/Invoices/InvoiceDetailScreen';
import { InvoiceEditorScreen } from '../../screens/Invoices/InvoiceEditorScreen';
import { InvoicesScreen } from '../../screens/Invoices/InvoicesScreen';
import type { ScreenTable } from '../screen-table';

export type InvoicesParams = {
  Invoices: { filter?: InvoiceQuery['status'] } | undefined;
  InvoiceDetail: { invoiceId: string };
  InvoiceEditor: { invoiceId?: string; contactId?: string; partyId?: string } | undefined;
};

export const invoicesScreens: ScreenTable<InvoicesParams> = {
  Invoices: { component: InvoicesScreen, path: 'invoices' },
  InvoiceDetail: { component: InvoiceDetailScreen, path: 'invoices/:invoiceId' },
  InvoiceEditor: { component: InvoiceEditorScreen, path: 'invoice-editor' },
};
