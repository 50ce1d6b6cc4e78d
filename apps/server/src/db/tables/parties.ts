import type { OwedItem, PartySummary, Rsvp } from '@direct-sales/contract';
import type { CreditUse, LedgerEntry } from '@direct-sales/domain';

export interface PartyRow extends Pick<
  PartySummary,
  'id' | 'type' | 'title' | 'location' | 'onlineUrl' | 'salesCents' | 'paidOrders'
> {
  accountId: string;
  /** What its public form's address ends in. */
  token: string;
  search: string;
  startsAt: number;
  startedEarly: number;
  completedAt: number | null;
  /** A deleted party keeps its row, since a shared link or a cart on a phone may still sell for it. */
  deleted: number;
  hostIds: string;
  creditRule: string;
}

export interface RsvpRow extends Omit<Rsvp, 'remindedAt'> {
  accountId: string;
  /** The digest of the guest's private link. Null for a guest whom the consultant added. */
  tokenHash: string | null;
  remindedAt: number | null;
}

export interface CreditEntryRow extends LedgerEntry, CreditUse {
  accountId: string;
  contactId: string;
  /** The account's revision, which orders entries whatever the clocks of several processes say. */
  revision: number;
  reason: string;
  at: number;
}

export interface PartyTables {
  parties: PartyRow;
  rsvps: RsvpRow;
  owedItems: Omit<OwedItem, 'contactName' | 'fulfilled'> & { accountId: string; fulfilled: number };
  creditEntries: CreditEntryRow;
  defaultCreditRules: { accountId: string; rule: string };
}
