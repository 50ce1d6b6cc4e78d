import { describeTender, formatMoney, hearRefund, paymentNoteOf, refundTender } from '@direct-sales/domain';
import { stopSendingRefund, tickRefund, untickRefund } from '@direct-sales/domain';
import type { Order, OutsideMethod, Refund, RefundOutcome } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { found } from '../../errors';
import { DAY } from '../../time';
import { notify } from '../notifications/notifications';
import { loadOrder } from '../orders/order-rows';
import { saveOrder, stampOf } from '../orders/save-order';
import { askGateway } from './merchant';

/** A refund that the gateway has not answered for this long is left to her. */
const SEND_FOR = DAY;

function refundOf({ refunds }: Order, refundId: string): Refund {
  return found(
    refunds.find(({ id }) => id === refundId),
    'refund',
  );
}

function describeRefund(order: Order, refund: Refund): string {
  return `${formatMoney(refund.amountCents)} refunded: ${describeTender(refundTender(order, refund))}`;
}

export async function markRefunded(
  tx: Transaction,
  orderId: string,
  refundId: string,
  { method, label = null }: { method?: OutsideMethod; label?: string | null } = {},
): Promise<Order> {
  const before = await loadOrder(tx, orderId);
  const order = tickRefund(before, refundOf(before, refundId), method && { method, label });
  return order === before ? before : saveOrder(tx, before, order, describeRefund(order, refundOf(order, refundId)));
}

export async function markRefundDue(tx: Transaction, orderId: string, refundId: string): Promise<Order> {
  const before = await loadOrder(tx, orderId);
  const refund = refundOf(before, refundId);
  const order = untickRefund(before, refund, stampOf(tx));
  const event = `The refund of ${formatMoney(refund.amountCents)} was not handed back after all`;
  return order === before ? before : saveOrder(tx, before, order, event);
}

/** Stores what went wrong with an order's card money in its timeline, and tells her. */
export async function saveProblem(tx: Transaction, before: Order, changed: Order, problem: string): Promise<Order> {
  const order = await saveOrder(tx, before, changed, problem);
  await notify(tx, 'paymentProblem', order.id, `${paymentNoteOf(order)}: ${problem}.`);
  return order;
}

/** The one place where a gateway's word settles a refund, whether it comes at once, by notice or from the job. */
export async function settleRefund(
  tx: Transaction,
  orderId: string,
  refundId: string,
  outcome: RefundOutcome,
): Promise<Order> {
  const before = await loadOrder(tx, orderId);
  const refund = before.refunds.find(({ id }) => id === refundId);
  const order = refund ? hearRefund(before, refund, outcome, stampOf(tx)) : before;
  if (!refund || order === before) return before;

  const subject = `The card refund of ${formatMoney(refund.amountCents)}`;
  if (outcome.status === 'pending') return saveOrder(tx, before, order, null);
  if (refund.givenAs) {
    return outcome.status === 'failed'
      ? saveOrder(tx, before, order, `${subject} failed; you had already paid it yourself`)
      : saveProblem(tx, before, order, `${subject} went through after you paid it yourself, so it was refunded twice`);
  }
  return outcome.status === 'failed'
    ? saveProblem(tx, before, order, `${subject} failed, so it is yours to pay another way`)
    : saveOrder(tx, before, order, describeRefund(order, refund));
}

async function leaveToHer(tx: Transaction, orderId: string, refundId: string): Promise<Order> {
  const before = await loadOrder(tx, orderId);
  const refund = refundOf(before, refundId);
  if (refund.status !== 'pending' || refund.gateway) return before;
  const problem = `The card processor never answered the refund of ${formatMoney(refund.amountCents)}. Check with it before you pay it another way`;
  return saveProblem(tx, before, stopSendingRefund(before, refund), problem);
}

function askAboutRefund(books: Books, order: Order, refund: Refund): Promise<RefundOutcome | undefined> {
  const { id: refundId, paymentId, amountCents, gateway: heard } = refund;
  const providerRef = order.payments.find(({ id }) => id === paymentId)?.providerRef ?? null;
  return askGateway(books, 'a refund', async (gateway, account) => {
    if (heard) return gateway.lookUpRefund?.(account, refundId, heard.providerRef);
    const outcome = await gateway.refund(account, { refundId, paymentId, providerRef, amountCents });
    return outcome ?? { status: 'succeeded', providerRef: null };
  });
}

/** Sends an order's new refunds to the gateway, and asks about those that it has. The job does so again. */
export async function sendRefunds(books: Books, start: Order): Promise<Order> {
  let order = start;
  for (const refund of start.refunds.filter(({ status }) => status === 'pending')) {
    const outcome = await askAboutRefund(books, start, refund);
    if (outcome && outcome.status !== refund.gateway?.status) {
      order = await books.transact((tx) => settleRefund(tx, start.id, refund.id, outcome));
    } else if (!refund.gateway && books.now - Date.parse(refund.at) > SEND_FOR) {
      order = await books.transact((tx) => leaveToHer(tx, start.id, refund.id));
    }
  }
  return order;
}
