import { dueQty, hasDelivered, isOnAccount, isSold, sumOf, type Order } from '@direct-sales/domain';
import { expect } from 'vitest';
import type { Books, Transaction } from '../../../src/db/books';
import { checkAccount } from '../../../src/services/check/check-books';
import { cancelOrder, returnOrder, setOrderStatus } from '../../../src/services/orders/after-sale';
import { writeOffOrder } from '../../../src/services/orders/on-account';
import { loadOrder } from '../../../src/services/orders/order-rows';
import { settlePayment } from '../../../src/services/payments/settle';
import { dismissReportedPayment } from '../../../src/services/requests/reported-payments';
import { loadReports } from '../../../src/services/requests/reports';

const TAKEN_BACK = new Error('Only a trial');

/** Ends an order as if no more money or goods will ever come. */
async function end(tx: Transaction, { id, payments }: Order): Promise<Order> {
  for (const payment of payments.filter(({ status }) => status === 'pending')) {
    await settlePayment(tx, id, payment.id, { status: 'failed', providerRef: null });
  }
  for (const report of await loadReports(tx, id)) await dismissReportedPayment(tx, report.id);
  const order = await loadOrder(tx, id);
  if (order.kind === 'wholesale') {
    return hasDelivered(order) || order.status === 'fulfilling'
      ? setOrderStatus(tx, id, 'completed')
      : cancelOrder(tx, id);
  }
  if (!isSold(order)) return isOnAccount(order) ? writeOffOrder(tx, id) : cancelOrder(tx, id);
  const due = order.lines.filter((line) => dueQty(line) > 0);
  return (
    await returnOrder(tx, id, { lines: due.map((line) => ({ lineId: line.id, qty: dueQty(line), restock: true })) })
  ).order;
}

/** Every open order can be ended with no money recorded that she never got. The trial is rolled back. */
export async function expectAllCanEnd(books: Books, orders: Order[]): Promise<void> {
  const trial = books.transact(async (tx) => {
    for (const order of orders.filter(({ status }) => status !== 'completed' && status !== 'cancelled')) {
      const ended = await end(tx, order);
      expect(['completed', 'cancelled'], `order #${order.number}`).toContain(ended.status);
      expect(ended.paidCents).toBe(order.paidCents);
      if (order.kind === 'customer') expect(ended.balanceCents).toBe(0);
    }
    expect(await checkAccount(tx)).toEqual([]);
    const stock = await tx.select('stock').selectAll().execute();
    expect(
      sumOf(stock, (item) => item.held + item.undelivered + item.incoming),
      'units still promised',
    ).toBe(0);
    throw TAKEN_BACK;
  });
  await trial.catch((error: unknown) => {
    if (error !== TAKEN_BACK) throw error;
  });
}
