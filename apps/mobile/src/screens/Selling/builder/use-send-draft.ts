import { ApiError } from '@direct-sales/api-client';
import type { Order } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useRef, useState } from 'react';
import { useShowError } from '../../../components';
import { randomId } from '../../../device/random-id';
import { useAppNavigation } from '../../../navigation/hooks';
import { putRead, useAppDispatch, useWrite } from '../../../store';
import { draftDropped, keptDraft, type Draft, type Guest } from '../../../store/drafts';
import type { OpenDraft } from './use-draft';

type Purpose = 'pay' | 'save';

interface Sender {
  /** Stores the draft as an order, which the builder edits from then on. Gives null after telling her why it failed. */
  send: (purpose: Purpose) => Promise<Order | null>;
  sending: Purpose | null;
}

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The draft as changes to a stored order. A guest who went with that order is its contact by now. */
function basedOn(draft: Draft, { id, number, revision, contactId }: Order, sentGuest?: Guest | null): Draft {
  const { customer } = draft;
  const isContactNow = customer && contactId && isSame(customer, sentGuest);
  return {
    ...draft,
    customer: isContactNow ? { name: customer.name, contactId } : customer,
    order: { id, number, revision },
    firstTry: undefined,
  };
}

/** Whether she went on with the sale while it was on its way to becoming this order. */
function hasChanged(sent: Draft, kept: Draft | undefined, order: Order): boolean {
  if (!kept) return false;
  const [before, now] = [sent, kept]
    .map((draft) => basedOn(draft, order, sent.customer))
    .map(({ cart, customer, partyId }) => ({ cart, partyId, customer: customer?.contactId ?? customer }));
  return !isSame(before, now);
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

  /** Leaves alone a draft that she has discarded meanwhile. */
  function amend(update: (kept: Draft) => Draft): void {
    if (dispatch(keptDraft(draft.id))) change(update);
  }

  async function store({ customer, partyId, order, firstTry }: Draft): Promise<Order> {
    const contactId = customer?.contactId ?? null;
    const body = { ...editor.input, partyId, contactId, newContact: customer && !contactId ? customer : undefined };
    if (order) return update.send({ params: { id: order.id }, body: { ...body, revision: order.revision } });

    const sent = firstTry ?? { key: randomId(), body };
    change((kept) => ({ ...kept, firstTry: sent }));
    const created = await create.send({ body: sent.body }, { idempotencyKey: sent.key }).catch((error: unknown) => {
      if (error instanceof ApiError && error.isRefusal) amend((kept) => ({ ...kept, firstTry: undefined }));
      throw error;
    });
    if (isSame(sent.body, body)) return created;
    amend((kept) => basedOn(kept, created, sent.body.newContact));
    return store(basedOn(draft, created, sent.body.newContact));
  }

  async function send(purpose: Purpose): Promise<Order | null> {
    if (unchanged) return unchanged;
    if (isSending.current) return null;
    isSending.current = true;
    setSending(purpose);
    try {
      const order = await store(draft);
      dispatch(putRead('getOrder', { params: { id: order.id } }, order));
      navigation.replaceParams({ orderId: order.id, draftId: draft.id });
      if (hasChanged(draft, dispatch(keptDraft(draft.id)), order)) {
        amend((kept) => basedOn(kept, order, draft.customer));
        toast('The sale changed while it was being saved. Check the total, and go on.', { tone: 'info' });
        return null;
      }
      dispatch(draftDropped(draft.id));
      return order;
    } catch (error) {
      showError(error);
      return null;
    } finally {
      isSending.current = false;
      setSending(null);
    }
  }

  return { send, sending };
}
