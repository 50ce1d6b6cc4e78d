import type { PartyCart } from '@direct-sales/contract';
import { randomId } from '../../device/random-id';
import { useAppNavigation } from '../../navigation/hooks';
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
  const startCart: OpenCart['startCart'] = (contactId, contactName) =>
    navigation.push('OrderBuilder', { partyId, contactId, contactName, draftId: randomId() });

  function openCart(cart: PartyCart): void {
    const params = { orderId: cart.id };
    if (!isUnpaid(cart)) navigation.push('OrderDetail', params);
    else if (cart.invoiceId) navigation.push('InvoiceDetail', { invoiceId: cart.invoiceId });
    else navigation.push(cart.frozen ? 'Payment' : 'OrderBuilder', params);
  }

  function openCartOf({ drafts: [draft], carts, contactId, name }: Attendee): void {
    const unpaid = carts.filter(isUnpaid).at(-1);
    if (draft) navigation.push('OrderBuilder', { draftId: draft.id });
    else if (unpaid) openCart(unpaid);
    else startCart(contactId ?? undefined, name);
  }

  return { openCart, openCartOf, startCart };
}
