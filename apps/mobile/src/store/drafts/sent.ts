import type { Order } from '@direct-sales/domain';
import type { EntryOptions } from '../outbox/entries';
import type { Draft, Guest } from './stored';

/** The memo of an entry that makes a draft an order. What 0.1.0 left has no `sent`. */
export interface DraftMemo {
  draftId: string;
  sent?: Draft;
  /** What Payment shows until the answer comes. */
  expected?: Order;
}

/** A draft's id stands in for its order's, so a write to that order waits behind the one that makes it. */
export const draftSubject = (draftId: string): string => `/orders/${draftId}`;

export function draftEntryOptions(draftId: string, sent?: Draft, expected?: Order): EntryOptions {
  const title = sent?.customer ? `Save the sale for ${sent.customer.name}` : 'Save the sale';
  return { title, subject: draftSubject(draftId), memo: { draftId, sent, expected } satisfies DraftMemo };
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function linked(draft: Draft, { id, number, revision, contactId }: Order, sentGuest?: Guest | null): Draft {
  const { customer } = draft;
  const isContactNow = customer && contactId && isSame(customer, sentGuest);
  return {
    ...draft,
    customer: isContactNow ? { name: customer.name, contactId } : customer,
    order: { id, number, revision },
  };
}

/**
 * A draft once the server has stored `sent` of it as this order: changes to that order, if she went on with it
 * meanwhile. A guest who went with the order is its contact by now.
 */
export function afterSending(kept: Draft, order: Order, sent: Draft | undefined): Draft {
  const contentOf = (draft: Draft): unknown => {
    const { cart, customer, partyId } = linked(draft, order, sent?.customer);
    return [cart, partyId, customer?.contactId ?? customer];
  };
  const asStored = sent !== undefined && isSame(contentOf(sent), contentOf(kept));
  return { ...linked(kept, order, (sent ?? kept).customer), asStored };
}
