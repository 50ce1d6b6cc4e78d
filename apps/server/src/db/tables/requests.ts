export interface ReportedPaymentRow {
  accountId: string;
  id: string;
  orderId: string;
  /** The name of one of her ways to be paid. */
  way: string | null;
  amountCents: number;
  at: number;
}

export interface RequestTables {
  /** The orders that visitors placed and that wait for her answer. */
  requests: { accountId: string; orderId: string; at: number };
  /** What each of them asks of her shelf. */
  requestedUnits: { accountId: string; orderId: string; productId: string; qty: number; at: number };
  /** What customers say they have paid, until she records or dismisses it. */
  reportedPayments: ReportedPaymentRow;
}
