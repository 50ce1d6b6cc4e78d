import { InvoiceDetailScreen } from '../../screens/Invoices/InvoiceDetailScreen';
import { InvoiceEditorScreen } from '../../screens/Invoices/InvoiceEditorScreen';
import { InvoicesScreen } from '../../screens/Invoices/InvoicesScreen';
import type { InvoicesParams } from '../params/invoices';
import type { ScreenTable } from '../screen-table';

export const invoicesScreens: ScreenTable<InvoicesParams> = {
  Invoices: { component: InvoicesScreen, path: 'invoices' },
  InvoiceDetail: { component: InvoiceDetailScreen, path: 'invoices/:invoiceId' },
  InvoiceEditor: { component: InvoiceEditorScreen, path: 'invoice-editor' },
};
