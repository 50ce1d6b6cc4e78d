import { describeTender, formatMoney, hearDispute, unpaidOf, type Dispute, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { loadOrder } from '../orders/order-rows';
import { stampOf } from '../orders/save-order';
import { saveProblem } from './refunds';
import { paymentOf, settlePayment } from './settle';

function describeDispute(order: Order, paymentId: string, { status, amountCents }: Dispute): string {
  const subject = `${formatMoney(amountCents)} paid by ${describeTender(paymentOf(order, paymentId))}`;
  if (status === 'open') return `The customer disputes ${subject}. Answer it at your card processor`;
  if (status === 'won') return `You won the dispute over ${subject}`;
  const isOwed = unpaidOf(order) > 0 && order.status !== 'cancelled' && order.writtenOffAt === null;
  const sequel = isOwed ? '. Collect it again, take the goods back or write it off' : '';
  return `You lost the dispute over ${subject}, and the bank took it back${sequel}`;
}

export async function settleDispute(
  tx: Transaction,
  orderId: string,
  paymentId: string,
  dispute: Dispute,
): Promise<Order> {
  // Only a charge that went through can be disputed, and its own notice may still be on its way.
  const { providerRef } = paymentOf(await loadOrder(tx, orderId), paymentId);
  const { order: before, payment } = await settlePayment(tx, orderId, paymentId, { status: 'succeeded', providerRef });
  const order = hearDispute(before, payment, dispute, stampOf(tx));
  return order === before ? before : saveProblem(tx, before, order, describeDispute(order, paymentId, dispute));
}
