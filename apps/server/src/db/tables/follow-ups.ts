import type { FollowUp } from '@direct-sales/contract';

/** One that she set, or one that came by itself and that she has since closed or put off. */
export interface FollowUpRow extends Pick<
  FollowUp,
  'id' | 'contactId' | 'kind' | 'status' | 'about' | 'putOffTo' | 'productId' | 'note'
> {
  accountId: string;
  /** When she asked for the product, or last put that back on her list. */
  askedAt: number | null;
  closedAt: number | null;
}

export interface FollowUpTables {
  followUps: FollowUpRow;
  /** The day, in her time zone, of each order's latest delivery to a contact. */
  deliveryDays: { accountId: string; orderId: string; contactId: string; day: string };
}
