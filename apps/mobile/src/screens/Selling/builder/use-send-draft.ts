import { ApiError } from '@direct-sales/api-client';
import type { Order } from '@direct-sales/domain';
import { useRef, useState } from 'react';
import { useShowError } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { markStale, putRead, useAppDispatch, useWrite } from '../../../store';
import { draftDropped } from '../../../store/drafts';
import type { OpenDraft } from './use-draft';

type Purpose = 'pay' | 'save';

interface Sender {
  /** Stores the draft as an order, which the builder edits from then on. Gives null after telling her why it failed. */
  send: (purpose: Purpose) => Promise<Order | null>;
  sending: Purpose | null;
}

/** `unchanged` is the stored order, while the draft does not differ from it. */
export function useSendDraft({ draft, editor }: OpenDraft, unchanged: Order | undefined): Sender {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showError = useShowError();
  const create = useWrite('createOrder');
  const update = useWrite('updateOrder');
  const [sending, setSending] = useState<Purpose | null>(null);
  const isSending = useRef(false);

  function store(): Promise<Order> {
    const { customer, partyId, order } = draft;
    const contactId = customer?.contactId ?? null;
    const body = { ...editor.input, partyId, contactId, newContact: customer && !contactId ? customer : undefined };
    if (!order) return create.send({ body });
    return update.send({ params: { id: order.id }, body: { ...body, revision: order.revision } });
  }

  async function send(purpose: Purpose): Promise<Order | null> {
    if (unchanged) return unchanged;
    if (isSending.current) return null;
    isSending.current = true;
    setSending(purpose);
    try {
      const order = await store();
      dispatch(putRead('getOrder', { params: { id: order.id } }, order));
      navigation.replaceParams({ orderId: order.id, draftId: draft.id });
      dispatch(draftDropped(draft.id));
      return order;
    } catch (error) {
      // A refusal means that the phone's prices, coupons or order are behind. Reading them again shows what changed.
      if (error instanceof ApiError && error.isRefusal) dispatch(markStale());
      showError(error);
      return null;
    } finally {
      isSending.current = false;
      setSending(null);
    }
  }

  return { send, sending };
}
