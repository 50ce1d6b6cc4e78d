import type { OrderRequest, Page, PageQuery, RequestAnswer, RequestsAnswered } from '@direct-sales/contract';
import { Conflict, isRequest, Refusal } from '@direct-sales/domain';
import type { App } from '../../app';
import type { Books, Transaction } from '../../db/books';
import { mapPage, readPage } from '../../db/paging';
import { found, NotFound } from '../../errors';
import { DAY, iso } from '../../time';
import { cancelOrder } from '../orders/after-sale';
import { findHeads, orderBytesOf } from '../orders/many-orders';
import { findOrders, loadOrder } from '../orders/order-rows';
import { placeOrder } from '../orders/on-account';
import { coverShortages } from '../orders/ways-out';
import { loadReports } from './reports';

const LAPSES_AFTER = 7 * DAY;

export async function listRequests(books: Books, query: PageQuery): Promise<Page<OrderRequest>> {
  const sort = { by: { orderId: 'text' }, bytes: orderBytesOf('requests') } as const;
  const page = await readPage(books.select('requests').selectAll(), sort, query);
  const orders = await findOrders(
    books,
    page.items.map(({ orderId }) => orderId),
  );
  return mapPage(page, ({ orderId, at }) => ({
    order: found(orders.get(orderId), 'order'),
    at: iso(at),
    lapsesAt: iso(at + LAPSES_AFTER),
  }));
}

/** An answer that it already has changes nothing. */
async function answerRequest(tx: Transaction, id: string, { answer, orderIn }: RequestAnswer): Promise<void> {
  const order = await loadOrder(tx, id);
  const cancelled = order.status === 'cancelled';
  if (answer === 'decline' ? cancelled : !cancelled && order.placedAt !== null) return;
  if (cancelled || !isRequest(order)) throw new Conflict('notARequest', 'This order is no longer a request.');
  if (answer === 'decline') return void (await cancelOrder(tx, id, 'Request declined'));
  if (orderIn) await coverShortages(tx, id);
  await placeOrder(tx, id);
}

/** Each is answered on its own, oldest first, so that one that is refused holds up no other. */
export async function answerRequests(books: Books, answer: RequestAnswer): Promise<RequestsAnswered> {
  const orderIds = [...new Set(answer.orderIds)].sort();
  const orders = await findHeads(books, orderIds);
  if (orders.size < orderIds.length) throw new NotFound('order');

  const refused: RequestsAnswered['refused'] = [];
  for (const orderId of orderIds) {
    try {
      await books.transact((tx) => answerRequest(tx, orderId, answer));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push({
        orderId,
        number: found(orders.get(orderId), 'order').number,
        code: error.code,
        message: error.message,
      });
    }
  }
  return { answered: orderIds.length - refused.length, refused };
}

export function findOldRequests({ database }: App): Promise<{ accountId: string; orderId: string }[]> {
  const requests = database.reader.selectFrom('requests').select(['accountId', 'orderId']);
  return requests.where('at', '<=', Date.now() - LAPSES_AFTER).execute();
}

/** One whose payment is pending, or that the customer says she has paid, waits on. */
export async function lapseRequest(tx: Transaction, id: string): Promise<void> {
  const order = await loadOrder(tx, id);
  if (!isRequest(order) || order.status === 'cancelled' || order.pendingCents > 0) return;
  if ((await loadReports(tx, id)).length === 0) await cancelOrder(tx, id, 'Request lapsed after 7 days');
}
