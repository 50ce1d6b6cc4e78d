import { ApiError } from '@direct-sales/api-client';
import type { Conversation } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { useCallback, useEffect, useState } from 'react';
import { useShowError } from '../../components';
import { cartFromOrder, EMPTY_CART, useCart, type Cart, type CartEditor, type EditCart } from '../../components/cart';
import { markStale, useAppDispatch, useRead, type Read } from '../../store';
import { useChat, useChatState } from '../../store/chat/hooks';

interface State {
  cart: Cart;
  /** The cart as the server last took it, and the order that it has for it. */
  sent: Cart;
  order: Order | null;
  /** The number of the order that she has put aside for a new cart. */
  putAside: number;
}

export interface LiveCart {
  editor: CartEditor;
  order: Order | null;
  /** Set until the conversation's cart has been read. */
  waitingFor: Read<Order> | null;
  /** A change has not reached the visitor yet. */
  unsent: boolean;
  startNew: () => void;
}

function stateOf(order: Order | null, putAside = 0): State {
  const cart = order ? cartFromOrder(order) : EMPTY_CART;
  return { cart, sent: cart, order, putAside };
}

function isNewer(stored: Order, { order, putAside }: State): boolean {
  if (!order) return stored.number > putAside;
  return (stored.number - order.number || stored.revision - order.revision) > 0;
}

/** A conversation's cart. Her changes show at once and go to the server one at a time; changes made elsewhere come in. */
export function useLiveCart({ id: conversationId, cartOrderId }: Conversation): LiveCart {
  const chat = useChat();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const connected = useChatState() === 'connected';
  const read = useRead('getOrder', cartOrderId ? { params: { id: cartOrderId } } : null);
  const [state, setState] = useState(() => stateOf(null));
  const [sending, setSending] = useState(false);

  const { cart, order } = state;
  const unsent = cart !== state.sent;
  if (read.data && !unsent && !sending && isNewer(read.data, state)) setState(stateOf(read.data));

  const edit = useCallback<EditCart>((change) => setState((now) => ({ ...now, cart: change(now.cart) })), []);
  const editor = useCart(cart, edit, { stored: order });
  const { input } = editor;

  useEffect(() => {
    if (!unsent || sending || !connected) return;
    setSending(true);
    chat
      .send('cart:update', { ...input, conversationId, orderId: order?.id ?? null, revision: order?.revision })
      .then(
        (stored) => setState((now) => ({ ...now, sent: cart, order: stored })),
        (error: unknown) => {
          // A change that met no answer waits for the connection. One that was refused is taken back.
          if (error instanceof ApiError && error.isOffline) return;
          showError(error);
          setState((now) => ({ ...now, cart: now.sent }));
          dispatch(markStale(['getConversation', 'getOrder']));
        },
      )
      .finally(() => setSending(false));
  }, [chat, dispatch, showError, conversationId, connected, unsent, sending, cart, input, order]);

  return {
    editor,
    order,
    waitingFor: cartOrderId && !order && !unsent && state.putAside === 0 ? read : null,
    unsent,
    startNew: () => setState(stateOf(null, order?.number)),
  };
}
