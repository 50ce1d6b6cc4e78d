import { blankOrder, newLine, type Order } from '@direct-sales/domain';
import { useOutbox } from '../../../store';
import type { DraftMemo } from '../../../store/drafts';
import type { EntryOf } from '../../../store/outbox/entries';
import type { OpenDraft } from './use-draft';

/** As much of the order that a new draft will be as Payment shows. It has the draft's id, and no number. */
export function expectedOrder({ draft, editor: { totals } }: OpenDraft): Order {
  return {
    ...blankOrder({ id: draft.id, number: 0, kind: 'customer', createdAt: draft.updatedAt }),
    ...totals,
    lines: totals.lines.map(({ entered, product, ...line }) => ({
      ...line,
      ...newLine({ sku: '', ...product }, { ...line, id: entered.key }),
    })),
    coupons: totals.coupons.filter(({ problem }) => !problem),
    balanceCents: totals.totalCents,
    contactId: draft.customer?.contactId ?? null,
    contactName: draft.customer?.name ?? null,
    partyId: draft.partyId,
    handOver: draft.cart.handOver,
  };
}

/** The outbox's entry that is making this draft an order. */
export function useOrderOnItsWay(draftId: string): EntryOf<'createOrder', DraftMemo | undefined> | undefined {
  const entries = useOutbox<'createOrder', DraftMemo | undefined>('createOrder');
  return entries.find(({ state, memo }) => state === 'waiting' && memo?.draftId === draftId);
}
