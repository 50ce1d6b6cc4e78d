import { Conflict, formatMoney, isGivenUp, payableCents, paymentNoteOf, sumOf, type Order } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import type { ReportedPaymentRow } from '../../db/tables/requests';
import { newId } from '../../ids';
import { withdrawMessages } from '../messages/queue';
import { notify } from '../notifications/notifications';
import type { OrderFollower } from '../orders/follower';

/* "I've paid": a customer's word, which tells the consultant and moves no money. */

const MOST_PER_ORDER = 10;

type Report = Pick<ReportedPaymentRow, 'way' | 'amountCents'>;

export function loadReports(books: Books, orderId: string): Promise<ReportedPaymentRow[]> {
  return books.select('reportedPayments').selectAll().where('orderId', '=', orderId).orderBy('id').execute();
}

/** What is left for the customer to send, on her own word. */
export function unreportedCents(order: Order, reports: readonly Report[]): number {
  return Math.max(0, payableCents(order) - sumOf(reports, ({ amountCents }) => amountCents));
}

async function forgetNotice(tx: Transaction, orderId: string): Promise<void> {
  await tx.delete('notifications').where('refId', '=', orderId).where('kind', '=', 'paymentReported').execute();
}

/** Has the order's page say that this much did not arrive or, with null, stop saying so. */
export async function noteNotReceived(
  tx: Transaction,
  orderId: string,
  notReceivedCents: number | null,
): Promise<void> {
  await tx.update('orderPages').set({ notReceivedCents }).where('orderId', '=', orderId).execute();
}

/** `seenCents` is what her page showed as left to send, so that a form that is sent twice is reported once. */
export async function reportPayment(tx: Transaction, order: Order, report: Report, seenCents: number): Promise<void> {
  const reports = await loadReports(tx, order.id);
  const leftCents = unreportedCents(order, reports);
  if (leftCents === seenCents - report.amountCents) return;
  if (report.amountCents > leftCents) {
    throw new Conflict('totalChanged', `The amount due is now ${formatMoney(leftCents)}. Check it first.`);
  }
  if (reports.length >= MOST_PER_ORDER) {
    throw new Conflict('tooManyReports', 'Wait until your earlier payments are confirmed.');
  }
  await tx.insert('reportedPayments', [{ id: newId(), orderId: order.id, ...report, at: tx.now }]);
  await noteNotReceived(tx, order.id, null);
  if (order.invoiceId && report.amountCents === leftCents) await withdrawMessages(tx, order.invoiceId);
  const paid = `${formatMoney(report.amountCents)}${report.way ? ` by ${report.way}` : ''}`;
  await forgetNotice(tx, order.id);
  const text = `${paymentNoteOf(order)}: ${order.contactName} reports paying ${paid}. Record it once you see it.`;
  await notify(tx, 'paymentReported', order.id, text);
}

/** Takes back one report of an order's, or all of them. */
export async function dropReports(tx: Transaction, orderId: string, id?: string): Promise<void> {
  const reports = tx.delete('reportedPayments').where('orderId', '=', orderId);
  await (id ? reports.where('id', '=', id) : reports).execute();
  if ((await loadReports(tx, orderId)).length === 0) await forgetNotice(tx, orderId);
}

/**
 * A report goes when she records a payment of its amount, on whichever screen, or settles the order with other money.
 * With no signal she could not see it, so a sale recorded afterward ends it only with the same amount and way. It
 * outlasts a lower total, and an order is not given up over one, since its money may be in her account.
 */
export const followReports: OrderFollower = async (tx, before, after, { late }) => {
  if (before?.status !== 'awaitingPayment') return;
  if (isGivenUp(after) && (await loadReports(tx, after.id)).length > 0) {
    throw new Conflict('paymentReported', 'Your customer says it’s paid. Record that, or tap Not received, first.');
  }
  if (after.paidCents <= before.paidCents) return;
  await noteNotReceived(tx, after.id, null);
  let isAccountedFor = false;
  for (const { viaGateway, amountCents, label } of after.payments.slice(before.payments.length)) {
    if (viaGateway) continue;
    const alike = (await loadReports(tx, after.id)).filter((report) => report.amountCents === amountCents);
    const report = alike.find(({ way }) => way === label) ?? (late ? undefined : alike[0]);
    if (report) await dropReports(tx, after.id, report.id);
    isAccountedFor ||= report !== undefined;
  }
  if (after.status !== 'awaitingPayment' && !late && !isAccountedFor) await dropReports(tx, after.id);
};
