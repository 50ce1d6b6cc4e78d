import type { OrderInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useRoundState } from '../../../components/use-round-state';
import { useAppNavigation } from '../../../navigation/hooks';
import { messageOf, putRead, useAppDispatch, useWrite } from '../../../store';
import { draftDropped, draftEntryOptions, draftSent, keptDraft } from '../../../store/drafts';
import { saleWentAhead } from '../../../store/till';
import { isLeftToOutbox } from '../../../store/use-show-error';
import { expectedOrder, useOrderOnItsWay } from './expected-order';
import type { OpenDraft } from './use-draft';

type Purpose = 'pay' | 'save';

interface Sender {
  /** Stores the draft as an order, which the builder edits from then on. Gives null after telling her why it failed. */
  save: () => Promise<Order | null>;
  /** Stores it too, and opens Payment: at once for a new sale, and for changes to an order once they are accepted. */
  pay: () => Promise<void>;
  /** What she has to wait for. */
  sending: Purpose | null;
  isOnItsWay: boolean;
}

export function orderInputOf({
  draft: { customer, partyId },
  editor,
}: Pick<OpenDraft, 'draft' | 'editor'>): OrderInput {
  if (!customer || customer.contactId) return { ...editor.input, partyId, contactId: customer?.contactId ?? null };
  const { guestId: id, ...details } = customer;
  return { ...editor.input, partyId, contactId: null, newContact: { ...details, id } };
}

/** `unchanged` is the stored order, while the draft does not differ from it. */
export function useSendDraft(open: OpenDraft, unchanged: Order | undefined): Sender {
  const { draft, change } = open;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const create = useWrite('createOrder');
  const update = useWrite('updateOrder');
  const [sending, setSending] = useRoundState<Purpose | null>(null, draft.id);
  const beingSent = useRef(new Set<string>());
  // If the signal goes she can sell this draft and begin the next, long before the answer comes.
  const isOpen = useLatestCallback((id: string) => id === draft.id);
  const onItsWay = useOrderOnItsWay(draft.id);

  async function store(): Promise<Order> {
    const { order } = draft;
    const body = orderInputOf(open);
    // Kept now if it was not yet, so that the answer finds it even after a restart.
    change((kept) => kept);
    dispatch(saleWentAhead(draft));
    if (!order) return create.send({ body }, draftEntryOptions(draft.id, draft, expectedOrder(open)));
    const updated = await update.send({ params: { id: order.id }, body: { ...body, revision: order.revision } });
    dispatch(putRead('getOrder', { params: { id: order.id } }, updated));
    dispatch(draftSent({ sent: draft, order: updated }));
    return updated;
  }

  function goOn(order: Order): Order | null {
    navigation.replaceParams({ orderId: order.id, draftId: draft.id });
    if (dispatch(keptDraft(draft.id))?.asStored === false) {
      toast('The sale changed while it was being saved. Check the total, and go on.', { tone: 'info' });
      return null;
    }
    // Payment finds its order through the draft, and drops that itself.
    if (draft.order || navigation.isFocused()) dispatch(draftDropped(draft.id));
    return order;
  }

  function fail(error: unknown, purpose: Purpose | null): void {
    if (!isLeftToOutbox(error)) toast(`${purpose ? '' : 'Nothing was taken. '}${messageOf(error)}`, { tone: 'danger' });
  }

  /** With no `purpose` she does not wait for it, and may have entered a payment by the time that it is answered. */
  async function send(purpose: Purpose | null): Promise<Order | null> {
    if (unchanged) return unchanged;
    if (onItsWay) toast('This sale is still being saved. Try again in a moment.', { tone: 'info' });
    if (onItsWay || beingSent.current.has(draft.id)) return null;
    beingSent.current.add(draft.id);
    setSending(purpose);
    const order = await store().then(
      (stored) => isOpen(draft.id) && goOn(stored),
      (error: unknown) => isOpen(draft.id) && fail(error, purpose),
    );
    beingSent.current.delete(draft.id);
    if (isOpen(draft.id)) setSending(null);
    return order || null;
  }

  async function pay(): Promise<void> {
    const isAsSent = JSON.stringify(onItsWay?.request.body) === JSON.stringify(orderInputOf(open));
    const isNew = !draft.order && !onItsWay;
    if (isNew) void send(null);
    const order = isNew || isAsSent ? draft : await send('pay');
    if (order) navigation.navigate('Payment', { orderId: order.id });
  }

  return { save: () => send('save'), pay, sending, isOnItsWay: onItsWay !== undefined || sending !== null };
}
