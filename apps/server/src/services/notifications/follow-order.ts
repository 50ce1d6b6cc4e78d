import {
  describeTender,
  fateOf,
  formatMoney,
  isLive,
  isRequest,
  paymentNoteOf,
  type Order,
  type Payment,
} from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { findOrderPage } from '../links/order-page';
import type { OrderFollower } from '../orders/follower';
import { enlistRequest } from '../requests/enlist';
import { notify, readNotifications } from './notifications';

/** The payment that this change brought word of. A charge that is only stored, and not yet sent, is no news. */
function newsOf(before: Order, after: Order): Payment | undefined {
  return after.payments.findLast((payment, index) => {
    const earlier = before.payments[index];
    if (payment.status === 'pending') return payment.providerRef !== null && !earlier?.providerRef;
    return payment.status !== 'voided' && payment.status !== earlier?.status;
  });
}

function describeNews(order: Order, payment: Payment): string {
  const tender = `${describeTender(payment)} ${formatMoney(payment.amountCents)}`;
  const about = `${paymentNoteOf(order)}${order.contactName ? ` for ${order.contactName}` : ''}`;
  if (payment.status === 'late') return `${about}: ${tender} came after it was given up, so it goes back as a refund.`;
  if (payment.status !== 'succeeded') return `${about}: ${tender} ${fateOf(payment)}.`;
  if (order.status === 'cancelled') return `${about} was cancelled, so ${tender} goes back as a refund.`;
  return `${about}: ${tender} paid${order.balanceCents > 0 ? `, ${formatMoney(order.balanceCents)} to go` : ''}.`;
}

async function tellOfPayment(tx: Transaction, before: Order, after: Order, payment: Payment): Promise<void> {
  const page = payment.viaGateway ? await findOrderPage(tx, 'orderId', after.id) : undefined;
  const byCustomer = page?.paymentId === payment.id;
  const late =
    payment.status === 'late' ||
    before.payments.some(({ id, providerRef }) => id === payment.id && providerRef !== null);
  const knows = !byCustomer && !late;

  if (after.invoiceId && after.paidAt !== null && before.paidAt === null) {
    await readNotifications(tx, after.id);
    const text = `Invoice #${after.number} for ${after.contactName} is paid: ${formatMoney(after.totalCents)}.`;
    return notify(tx, 'invoicePaid', after.invoiceId, text, { knows });
  }
  // A customer who is declined on the spot tries again. What she did herself is listed only to follow a decline.
  const followsDecline = payment.status === 'succeeded' && after.payments.some(({ status }) => status === 'failed');
  if (!late && (byCustomer ? payment.status === 'failed' : !followsDecline)) return;

  const places = byCustomer && !page.placedAt && !after.invoiceId && after.status !== 'cancelled' && isLive(payment);
  if (places) await tx.update('orderPages').set({ placedAt: tx.now }).where('orderId', '=', after.id).execute();
  if (places && isRequest(after)) await enlistRequest(tx, after);
  await readNotifications(tx, after.id);
  await notify(tx, places ? 'orderPlaced' : 'paymentSettled', after.id, describeNews(after, payment), { knows });
}

/** Tells her what became of a payment, so that an order's latest notification is always true of it. */
export const followNotices: OrderFollower = async (tx, before, after) => {
  const payment = before && newsOf(before, after);
  if (payment) await tellOfPayment(tx, before, after, payment);
};
