import { isHolding, type Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { partyTerms } from '../parties/order-terms';
import type { OrderPage } from './order-page';

export type Closing = 'linkOff' | 'partyOff';

export async function closingOfParty(books: Books, partyId: string | null): Promise<Closing | null> {
  return partyId && (await partyTerms(books, partyId)).calledOff ? 'partyOff' : null;
}

/** Whether the customer has finished ordering, or the consultant has taken the order up. */
export function isAgreed(order: Order, page: OrderPage): boolean {
  return page.placedAt !== null || order.invoiceSent || isHolding(order);
}

/** Why a checkout that began on a link can no longer be finished. */
export async function closingOfCheckout(books: Books, order: Order, page: OrderPage): Promise<Closing | null> {
  if (!order.linkId || isAgreed(order, page)) return null;
  const [link] = await books.find('links', 'id', [order.linkId]);
  return link?.active ? closingOfParty(books, order.partyId) : 'linkOff';
}
