import type { AccountTables } from './accounts';
import type { StockTables } from './stock';
import type { OrderTables } from './orders';
import type { ExpenseTables } from './expenses';
import type { PartyTables } from './parties';
import type { MessageTables } from './messages';
import type { FollowUpTables } from './follow-ups';
import type { InvoiceTables } from './invoices';
import type { ChangeTables } from './changes';
import type { RequestTables } from './requests';
import type { ChatTables } from './chat';
import type { SandboxTables } from './sandbox';
import type { FileTables } from './files';
import type { OperationTables } from './operations';

/** Rows hold text and integers only: times are epoch milliseconds, flags are 0 or 1, and structures are JSON. */
export type Tables = AccountTables &
  StockTables &
  OrderTables &
  ExpenseTables &
  PartyTables &
  MessageTables &
  FollowUpTables &
  InvoiceTables &
  ChangeTables &
  RequestTables &
  ChatTables &
  SandboxTables &
  FileTables &
  OperationTables;
