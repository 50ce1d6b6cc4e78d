import type { OwedItem, PartySummary, Rsvp } from '@direct-sales/contract';
import type { LedgerEntry } from '@direct-sales/domain';

export interface PartyRow extends Pick<
  PartySummary,
  'id' | 'type' | 'title' | 'location' | 'onlineUrl' | 'salesCents' | 'paidOrders' | 'bookedFromId' | 'taxRateId'
> {
  accountId: string;
  /** What its public form's address ends in. */
  token: string;
  /** What the addresses of its hosts' private pages are made from. */
  hostSecret: string;
  search: string;
  startsAt: number;
  startedEarly: number;
  completedAt: number | null;
  /** At most one of `completedAt` and `cancelledAt` is set. */
  cancelledAt: number | null;
  /** While it is called off: its date or place has changed, and some guests have not heard. */
  changeUntold: number;
  /** A deleted party is one that was called off and hidden. Its guests' pages and its links still say so. */
  deleted: number;
  hostIds: string;
  creditRule: string;
}

/** One answer, with the name as typed, and an e-mail address or number only if her contact did not have it. */
export interface RsvpRow extends Omit<Rsvp, 'remindedAt'> {
  accountId: string;
  /** The digest of the guest's private link. Null for a guest whom the consultant added. */
  tokenHash: string | null;
  /** The account's revision when it was given or changed. Of one guest's answers, the latest stands. */
  answeredIn: number;
  remindedAt: number | null;
}

export interface CreditEntryRow extends LedgerEntry {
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
  /** The entries that have yet to expire. `dueAt` is when the job next looks: to warn, and then to end it. */
  creditDeadlines: { accountId: string; entryId: string; contactId: string; lastDay: string; dueAt: number };
  /** The paid orders that are not among their party's sales, because a host spent her rewards on them. */
  rewardOrders: { accountId: string; orderId: string };
  defaultCreditRules: { accountId: string; rule: string };
}
