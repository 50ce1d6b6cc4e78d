import { figuresChange, ledgerFigures, refundTender, type Order, type SaleFigures } from '@direct-sales/domain';
import { latestReturn, undoesReturn } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import type { PaymentRow } from '../../db/tables/orders';
import { newId } from '../../ids';
import type { OrderFollower } from '../orders/follower';
import { saleTaxOf } from '../orders/tax';

function ledgerRows(order: Order): Omit<PaymentRow, 'accountId'>[] {
  const ofOrder = { orderId: order.id, orderKind: order.kind, partyId: order.partyId };
  const payments = order.payments.map(({ id, method, label, amountCents, status, at }) => ({
    id,
    ...ofOrder,
    ...{ kind: 'payment' as const, method, label, amountCents, at: Date.parse(at) },
    // Late money pays for nothing, but it did come in, as its refund goes out.
    status: status === 'late' ? 'succeeded' : status,
  }));
  const refunds = order.refunds.map((refund) => ({
    ...{ ...ofOrder, id: refund.id, kind: 'refund' as const, ...refundTender(order, refund) },
    ...{ amountCents: -refund.amountCents, status: refund.status, at: Date.parse(refund.at) },
  }));
  return [...payments, ...refunds];
}

export const followPayments: OrderFollower = async (tx, before, after) => {
  const stored = new Map((before ? ledgerRows(before) : []).map((row) => [row.id, JSON.stringify(row)]));
  const rows = ledgerRows(after);
  await tx.upsert(
    'payments',
    ['id'],
    rows.filter((row) => stored.get(row.id) !== JSON.stringify(row)),
  );
  // A refund that was only due can stop being due.
  for (const { id } of rows) stored.delete(id);
  if (stored.size > 0)
    await tx
      .delete('payments')
      .where('id', 'in', [...stored.keys()])
      .execute();
};

const isNothing = (figures: SaleFigures): boolean => Object.values(figures).every((figure) => figure === 0);
const countVoided = (order: Order | null): number =>
  order?.payments.filter(({ status }) => status === 'voided').length ?? 0;

/** When an order's sale entered the ledger, if it has. */
function bookedAt(order: Order | null): number | null {
  const at = order?.paidAt ?? order?.writtenOffAt;
  return at ? Date.parse(at) : null;
}

/** Takes each of an order's entries off the day that it is on. */
async function unbook(tx: Transaction, orderId: string, since: number): Promise<void> {
  const entries = tx.select('sales').selectAll().where('at', '>=', since).where('orderId', '=', orderId);
  const reversed = (await entries.execute()).map((entry) => {
    return { ...entry, id: newId(), ...figuresChange(entry, ledgerFigures(null)) };
  });
  await tx.insert('sales', reversed);
}

/** A sale counts on the day that it was paid or written off, and whatever changes it later counts on its own day. */
export const followSales: OrderFollower = async (tx, before, after) => {
  async function book(at: number | null, entry: SaleFigures): Promise<void> {
    if (isNothing(entry)) return;
    await tx.insert('sales', [
      { at: at ?? tx.now, id: newId(), orderId: after.id, partyId: after.partyId, ...saleTaxOf(after), ...entry },
    ]);
  }
  const [since, figures] = [bookedAt(before), ledgerFigures(after)];
  if (since !== null && after.partyId !== before?.partyId) {
    const entries = tx.update('sales').where('at', '>=', since).where('orderId', '=', after.id);
    await entries.set({ partyId: after.partyId }).execute();
  }
  if (since !== null && bookedAt(after) !== null && countVoided(after) === countVoided(before)) {
    // A return that is undone never happened either, so it comes off its own day.
    const undone = before && undoesReturn(before, after) && latestReturn(before);
    return book(undone ? Math.max(since, Date.parse(undone.at)) : null, figuresChange(ledgerFigures(before), figures));
  }
  // A voided payment or a write-off that is taken back never happened, and so neither did the sale that it made.
  if (since !== null) await unbook(tx, after.id, since);
  await book(bookedAt(after), figures);
};
