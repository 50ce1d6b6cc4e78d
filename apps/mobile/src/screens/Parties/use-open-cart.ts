import type { PartyCart } from '@direct-sales/contract';
import { EMPTY_CART } from '../../components/cart';
import { randomId } from '../../device/random-id';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppDispatch } from '../../store';
import { draftKept, type Draft } from '../../store/drafts';
import { isUnpaid, type Attendee } from './attendees';

interface OpenCart {
  /** Goes to a stored cart's next step: the builder, the rest of its payment, or the order. */
  openCart: (cart: PartyCart) => void;
  /** Goes to the cart that she has open, or starts one. */
  openCartOf: (attendee: Attendee) => void;
  /** A new cart, whatever she has open. */
  startCart: (contactId?: string, contactName?: string) => void;
}

export function useOpenCart(partyId: string): OpenCart {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const startCart: OpenCart['startCart'] = (contactId, contactName) =>
    navigation.push('OrderBuilder', { partyId, contactId, contactName, draftId: randomId() });

  function openCart(cart: PartyCart): void {
    const params = { orderId: cart.id };
    if (!isUnpaid(cart)) navigation.push('OrderDetail', params);
    else if (cart.invoiceId) navigation.push('InvoiceDetail', { invoiceId: cart.invoiceId });
    else navigation.push(cart.frozen ? 'Payment' : 'OrderBuilder', params);
  }

  /** A guest who is not a contact yet is known only by the details on her earlier sale. */
  function startCartLike(sold: Draft): void {
    const draftId = randomId();
    dispatch(draftKept({ ...sold, id: draftId, order: null, cart: { ...EMPTY_CART, handOver: sold.cart.handOver } }));
    navigation.push('OrderBuilder', { partyId, draftId });
  }

  function openCartOf({ drafts: [draft], sales: [sale], carts, contactId, name }: Attendee): void {
    const unpaid = carts.filter(isUnpaid).at(-1);
    if (draft) navigation.push('OrderBuilder', { draftId: draft.id });
    else if (unpaid) openCart(unpaid);
    else if (sale && !contactId) startCartLike(sale.memo.draft);
    else startCart(contactId ?? undefined, name);
  }

  return { openCart, openCartOf, startCart };
}
