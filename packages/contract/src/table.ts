import { accountRoutes } from './routes/accounts';
import { catalogRoutes } from './routes/catalog';
import { changeRoutes } from './routes/changes';
import { chatRoutes } from './routes/chat';
import { contactRoutes } from './routes/contacts';
import { couponRoutes } from './routes/coupons';
import { expenseRoutes } from './routes/expenses';
import { fileRoutes } from './routes/files';
import { followUpRoutes } from './routes/follow-ups';
import { inventoryRoutes } from './routes/inventory';
import { invoiceRoutes } from './routes/invoices';
import { linkRoutes } from './routes/links';
import { loanRoutes } from './routes/loans';
import { messageRoutes } from './routes/messages';
import { notificationRoutes } from './routes/notifications';
import { orderRoutes } from './routes/orders';
import { partyRoutes } from './routes/parties';
import { paymentRoutes } from './routes/payments';
import { recoveryRoutes } from './routes/recovery';
import { reportRoutes } from './routes/reports';
import { requestRoutes } from './routes/requests';
import { resultRoutes } from './routes/results';
import { salesTaxRoutes } from './routes/sales-tax';
import { stockReportRoutes } from './routes/stock-reports';
import { wholesaleRoutes } from './routes/wholesale';

/** Every route of the API: the one source of validation, client types and the OpenAPI reference. */
export const routes = {
  ...accountRoutes,
  ...catalogRoutes,
  ...changeRoutes,
  ...chatRoutes,
  ...contactRoutes,
  ...couponRoutes,
  ...expenseRoutes,
  ...fileRoutes,
  ...followUpRoutes,
  ...inventoryRoutes,
  ...invoiceRoutes,
  ...linkRoutes,
  ...loanRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...partyRoutes,
  ...paymentRoutes,
  ...recoveryRoutes,
  ...reportRoutes,
  ...requestRoutes,
  ...resultRoutes,
  ...salesTaxRoutes,
  ...stockReportRoutes,
  ...wholesaleRoutes,
};
export type Routes = typeof routes;
export type RouteName = keyof Routes;
