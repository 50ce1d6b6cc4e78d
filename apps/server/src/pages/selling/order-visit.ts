import { payableCents, type Order } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { checkoutTerms, type CheckoutTerms } from '../../services/links/checkout-terms';
import { openOrderPage, type OrderPage } from '../../services/links/order-page';
import { currentOrder } from '../../services/orders/building';
import type { Visit } from '../page';

export interface OrderVisit {
  books: Books;
  page: OrderPage;
  order: Order;
  terms: CheckoutTerms;
  stage: 'cancelled' | 'paid' | 'empty' | 'unsent' | 'pending' | 'open';
}

function stageOf(order: Order): OrderVisit['stage'] {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.paidAt !== null) return 'paid';
  if (order.invoiceId && !order.invoiceSent) return 'unsent';
  if (order.lines.length === 0) return 'empty';
  return order.pendingCents > 0 && payableCents(order) === 0 ? 'pending' : 'open';
}

export async function visitOrder({ app, param, origin }: Visit): Promise<OrderVisit> {
  const { books, page } = await openOrderPage(app, param('secret'), origin);
  const order = await currentOrder(books, page.orderId);
  return { books, page, order, terms: await checkoutTerms(books, order), stage: stageOf(order) };
}
