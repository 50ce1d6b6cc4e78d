import { isGivenUp, payableCents, type Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { ReportedPaymentRow } from '../../db/tables/requests';
import { checkoutTerms, type CheckoutTerms } from '../../services/links/checkout-terms';
import { closingOfCheckout, isAgreed, type Closing } from '../../services/links/closing';
import { openOrderPage, type OrderPage } from '../../services/links/order-page';
import { currentOrder } from '../../services/orders/building';
import { partyTerms, type PartyTerms } from '../../services/parties/order-terms';
import { loadReports } from '../../services/requests/reports';
import type { Visit } from '../page';

export interface OrderVisit {
  books: Books;
  page: OrderPage;
  order: Order;
  terms: CheckoutTerms;
  reports: ReportedPaymentRow[];
  closing: Closing | null;
  party: PartyTerms | null;
  /** `ordering` still asks the customer to place the order. `due` asks her to pay it. */
  stage: 'ended' | 'paid' | 'empty' | 'unsent' | 'pending' | 'ordering' | 'due';
}

function stageOf(order: Order, page: OrderPage, terms: CheckoutTerms): OrderVisit['stage'] {
  if (isGivenUp(order)) return 'ended';
  if (order.paidAt !== null) return 'paid';
  if (order.invoiceId && !order.invoiceSent) return 'unsent';
  if (order.lines.length === 0) return 'empty';
  if (order.pendingCents > 0 && payableCents(order) === 0) return 'pending';
  return isAgreed(order, page) && !terms.asksWho ? 'due' : 'ordering';
}

export function isOpen({ stage, closing }: OrderVisit): boolean {
  return !closing && (stage === 'ordering' || stage === 'due');
}

/** A request is paid whole, so that a cent cannot make a stranger's order hold stock. */
export function takesPart({ stage, order }: OrderVisit): boolean {
  return stage === 'due' && order.request === null;
}

export async function visitOrder({ app, param, origin }: Visit): Promise<OrderVisit> {
  const { books, page } = await openOrderPage(app, param('secret'), origin);
  const order = await currentOrder(books, page.orderId);
  const terms = await checkoutTerms(books, order);
  const closing = isGivenUp(order) ? null : await closingOfCheckout(books, order, page);
  return {
    books,
    page,
    order,
    terms,
    closing,
    party: order.partyId ? await partyTerms(books, order.partyId) : null,
    reports: await loadReports(books, order.id),
    stage: stageOf(order, page, terms),
  };
}
