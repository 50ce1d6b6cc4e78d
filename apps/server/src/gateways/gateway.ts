import type { IncomingHttpHeaders } from 'node:http';
import type { Dispute, MerchantStatus, RefundOutcome } from '@direct-sales/domain';

/** The consultant that a call is about. */
export interface GatewayAccount {
  accountId: string;
  merchantAccountId: string | null;
  /** This server's address, for pages and notices to come back to. */
  origin: string;
}

export interface ChargeRequest {
  /** Charging the same id again must not charge again. */
  paymentId: string;
  payee: 'consultant' | 'company';
  amountCents: number;
  payLater: boolean;
  /** From the card page, for a new card. */
  cardToken?: string;
  /** The `providerRef` of a saved card. */
  cardRef?: string;
  saveCard: boolean;
  /** Where the customer's browser goes once she has taken a next step. */
  returnUrl: string;
}

export interface GatewayCard {
  brand: string;
  last4: string;
  /** Set when the gateway has kept the card for later charges. */
  providerRef: string | null;
}

export interface ChargeOutcome {
  status: 'succeeded' | 'failed' | 'pending';
  providerRef: string | null;
  /** Why it failed, in words fit to show. */
  failure?: string;
  card?: GatewayCard;
  /** With `succeeded`: what the processor keeps of it. A later notice of the same charge can bring it. */
  feeCents?: number;
  /** With `pending`: the page on which the customer must confirm it, as for 3-D Secure or pay later. */
  nextStepUrl?: string;
}

export interface RefundRequest {
  /** Refunding the same id again must not refund again. */
  refundId: string;
  paymentId: string;
  /** The charge's. */
  providerRef: string | null;
  amountCents: number;
}

export type Notice =
  | { about: 'charge'; accountId: string; paymentId: string; outcome: ChargeOutcome }
  | { about: 'refund'; accountId: string; refundId: string; outcome: RefundOutcome }
  | ({ about: 'dispute'; accountId: string; paymentId: string } & Dispute)
  | { about: 'merchant'; accountId: string; status: MerchantStatus }
  /** Rightly signed, and of no concern to the books. */
  | { about: 'nothing' };

export interface SignedNotice {
  body: Buffer;
  headers: IncomingHttpHeaders;
}

/** What a card processor must do. A call that throws counts as unanswered, and is asked about again later. */
export interface PaymentGateway {
  /** The app shows `url` in a web view, unless `inBrowser` asks for the phone's own browser. */
  startOnboarding(account: GatewayAccount): Promise<{ merchantAccountId: string; url: string; inBrowser?: boolean }>;
  /**
   * The hosted page that turns a card into a token. In the app it posts `{"cardToken"}` as JSON to the view that holds
   * it; given `returnUrl`, it sends the browser there with `cardToken` added to the query.
   */
  cardPageUrl(account: GatewayAccount, returnUrl?: string): string;
  charge(account: GatewayAccount, request: ChargeRequest): Promise<ChargeOutcome>;
  /** Null if the gateway never received that payment. `providerRef` is null if its charge was never answered. */
  lookUp(account: GatewayAccount, paymentId: string, providerRef: string | null): Promise<ChargeOutcome | null>;
  /** Stops a pending charge if it still can, and says how the charge then stands. */
  cancel?(account: GatewayAccount, paymentId: string, providerRef: string | null): Promise<ChargeOutcome | null>;
  /** Giving nothing says that the refund has succeeded. */
  refund(account: GatewayAccount, request: RefundRequest): Promise<RefundOutcome | undefined>;
  /** For a gateway whose refunds can be pending. `providerRef` is the refund's. */
  lookUpRefund?(account: GatewayAccount, refundId: string, providerRef: string | null): Promise<RefundOutcome>;
  /** Keeps a card without charging it. Null if the token is unknown. */
  keepCard(account: GatewayAccount, cardToken: string): Promise<GatewayCard | null>;
  /** Null unless the signature holds. */
  readNotice(notice: SignedNotice): Promise<Notice | null>;
  /** A page for deciding pending test payments. Only the sandbox has one. */
  testPaymentsUrl?(account: GatewayAccount): string | null;
}
