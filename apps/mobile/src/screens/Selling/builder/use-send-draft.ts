import type { OrderInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { putRead, useAppDispatch, useShowError, useWrite } from '../../../store';
import { draftDropped, draftEntryOptions, draftSent, keptDraft } from '../../../store/drafts';
import { saleWentAhead } from '../../../store/till';
import type { OpenDraft } from './use-draft';

type Purpose = 'pay' | 'save';

interface Sender {
  /** Stores the draft as an order, which the builder edits from then on. Gives null after telling her why it failed. */
  send: (purpose: Purpose) => Promise<Order | null>;
  sending: Purpose | null;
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
export function useSendDraft({ draft, change, editor }: OpenDraft, unchanged: Order | undefined): Sender {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const showError = useShowError();
  const create = useWrite('createOrder');
  const update = useWrite('updateOrder');
  const [sending, setSending] = useState<Purpose | null>(null);
  const isSending = useRef(false);

  async function store(): Promise<Order> {
    const { order } = draft;
    const body = orderInputOf({ draft, editor });
    // Kept now if it was not yet, so that the answer finds it even after a restart.
    change((kept) => kept);
    dispatch(saleWentAhead(draft));
    if (!order) return create.send({ body }, draftEntryOptions(draft.id, draft));
    const updated = await update.send({ params: { id: order.id }, body: { ...body, revision: order.revision } });
    dispatch(draftSent({ sent: draft, order: updated }));
    return updated;
  }

  function goOn(order: Order): Order | null {
    dispatch(putRead('getOrder', { params: { id: order.id } }, order));
    navigation.replaceParams({ orderId: order.id, draftId: draft.id });
    if (dispatch(keptDraft(draft.id))?.asStored === false) {
      toast('The sale changed while it was being saved. Check the total, and go on.', { tone: 'info' });
      return null;
    }
    dispatch(draftDropped(draft.id));
    return order;
  }

  async function send(purpose: Purpose): Promise<Order | null> {
    if (unchanged) return unchanged;
    if (isSending.current) return null;
    isSending.current = true;
    setSending(purpose);
    const order = await store().then(goOn, showError);
    isSending.current = false;
    setSending(null);
    return order ?? null;
  }

  return { send, sending };
}
