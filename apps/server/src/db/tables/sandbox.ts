/** The sandbox gateway's own record, which stands for a processor's. */
export interface SandboxTransferRow {
  accountId: string;
  id: string;
  /** A dispute that succeeds takes her money. A `browser` row asks for the application to open in the phone's browser. */
  kind: 'charge' | 'refund' | 'dispute' | 'browser';
  payee: 'consultant' | 'company';
  amountCents: number;
  status: 'pending' | 'succeeded' | 'failed';
  cardToken: string | null;
  keepsCard: number;
  /** The charge that a refund or a dispute is about. */
  chargeId: string | null;
  /** Set on a charge that the customer must confirm. */
  returnUrl: string | null;
}

export interface SandboxTables {
  sandboxTransfers: SandboxTransferRow;
}
