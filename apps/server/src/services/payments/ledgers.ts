import { saleChange, type Order } from '@direct-sales/domain';
import type { PaymentRow } from '../../db/tables/orders';
import { found } from '../../errors';
import { newId } from '../../ids';
import type { OrderFollower } from '../orders/follower';

function ledgerRows(order: Order): Omit<PaymentRow, 'accountId'>[] {
  const ofOrder = { orderId: order.id, orderKind: order.kind, partyId: order.partyId };
  const payments = order.payments.map(({ id, method, label, amountCents, status, at }) => ({
    ...ofOrder,
    ...{ id, kind: 'payment' as const, method, label, amountCents, status, at: Date.parse(at) },
  }));
  const refunds = order.refunds.map(({ id, paymentId, amountCents, status, at }) => ({
    ...found(
      payments.find((payment) => payment.id === paymentId),
      'payment',
    ),
    ...{ id, kind: 'refund' as const, amountCents: -amountCents, status, at: Date.parse(at) },
  }));
  return [...payments, ...refunds];
}

export const followPayments: OrderFollower = async (tx, before, after) => {
  const stored = new Set((before ? ledgerRows(before) : []).map((row) => JSON.stringify(row)));
  await tx.upsert(
    'payments',
    ['id'],
    ledgerRows(after).filter((row) => !stored.has(JSON.stringify(row))),
  );
};

export const followSales: OrderFollower = async (tx, before, after) => {
  const change = saleChange(before, after);
  if (Object.values(change).every((figure) => figure === 0)) return;
  // A voided payment never happened, so its sale comes off the day that it was booked on. A return counts today.
  const at = before?.paidAt && !after.paidAt ? Date.parse(before.paidAt) : tx.now;
  await tx.insert('sales', [{ at, id: newId(), orderId: after.id, partyId: after.partyId, ...change }]);
};
