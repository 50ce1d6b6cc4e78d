import type { OrderInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { putRead, useAppDispatch, useShowError, useWrite } from '../../../store';
import { draftDropped, draftEntryOptions, draftSent, keptDraft } from '../../../store/drafts';
import { saleWentAhead } from '../../../store/till';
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
  const showError = useShowError();
  const create = useWrite('createOrder');
  const update = useWrite('updateOrder');
  const [sending, setSending] = useState<Purpose | null>(null);
  const isSending = useRef(false);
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

  async function send(purpose: Purpose | null): Promise<Order | null> {
    if (unchanged) return unchanged;
    if (onItsWay) toast('This sale is still being saved. Try again in a moment.', { tone: 'info' });
    if (onItsWay || isSending.current) return null;
    isSending.current = true;
    setSending(purpose);
    const order = await store().then(goOn, showError);
    isSending.current = false;
    setSending(null);
    return order ?? null;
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
