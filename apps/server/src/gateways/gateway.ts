import type { IncomingHttpHeaders } from 'node:http';
import type { MerchantStatus } from '@direct-sales/domain';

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
}

export type Notice =
  | { about: 'charge'; accountId: string; paymentId: string; outcome: ChargeOutcome }
  | { about: 'merchant'; accountId: string; status: MerchantStatus };

export interface SignedNotice {
  body: Buffer;
  headers: IncomingHttpHeaders;
}

/** What a card processor must do. A call that throws counts as unanswered, and is asked about again later. */
export interface PaymentGateway {
  startOnboarding(account: GatewayAccount): Promise<{ merchantAccountId: string; url: string }>;
  /**
   * The hosted page that turns a card into a token. In the app it posts `{"cardToken"}` as JSON to the view that holds
   * it; given `returnUrl`, it sends the browser there with `cardToken` added to the query.
   */
  cardPageUrl(account: GatewayAccount, returnUrl?: string): string;
  charge(account: GatewayAccount, request: ChargeRequest): Promise<ChargeOutcome>;
  /** Null if the gateway never received that payment. */
  lookUp(account: GatewayAccount, paymentId: string): Promise<ChargeOutcome | null>;
  /** Refunding the same `refundId` again must not refund again. */
  refund(account: GatewayAccount, refund: { refundId: string; paymentId: string; amountCents: number }): Promise<void>;
  /** Keeps a card without charging it. Null if the token is unknown. */
  keepCard(account: GatewayAccount, cardToken: string): Promise<GatewayCard | null>;
  /** Null unless the signature holds. */
  readNotice(notice: SignedNotice): Promise<Notice | null>;
  /** A page for deciding pending test payments. Only the sandbox has one. */
  testPaymentsUrl?(account: GatewayAccount): string | null;
}
