import type { Routes } from '@direct-sales/contract';
import { accountHandlers } from './accounts';
import { catalogHandlers } from './catalog';
import { changeHandlers } from './changes';
import { chatHandlers } from './chat';
import { contactHandlers } from './contacts';
import { couponHandlers } from './coupons';
import { expenseHandlers } from './expenses';
import { fileHandlers } from './files';
import { followUpHandlers } from './follow-ups';
import { inventoryHandlers } from './inventory';
import { invoiceHandlers } from './invoices';
import { linkHandlers } from './links';
import { loanHandlers } from './loans';
import { messageHandlers } from './messages';
import { notificationHandlers } from './notifications';
import { orderHandlers } from './orders';
import { partyHandlers } from './parties';
import { paymentHandlers } from './payments';
import { recoveryHandlers } from './recovery';
import { reportHandlers } from './reports';
import { requestHandlers } from './requests';
import { resultHandlers } from './results';
import { salesTaxHandlers } from './sales-tax';
import { stockReportHandlers } from './stock-reports';
import { wholesaleHandlers } from './wholesale';
import type { Handlers } from './handler';

export const handlers: Handlers<Routes> = {
  ...accountHandlers,
  ...catalogHandlers,
  ...changeHandlers,
  ...chatHandlers,
  ...contactHandlers,
  ...couponHandlers,
  ...expenseHandlers,
  ...fileHandlers,
  ...followUpHandlers,
  ...inventoryHandlers,
  ...invoiceHandlers,
  ...linkHandlers,
  ...loanHandlers,
  ...messageHandlers,
  ...notificationHandlers,
  ...orderHandlers,
  ...partyHandlers,
  ...paymentHandlers,
  ...recoveryHandlers,
  ...reportHandlers,
  ...requestHandlers,
  ...resultHandlers,
  ...salesTaxHandlers,
  ...stockReportHandlers,
  ...wholesaleHandlers,
};
