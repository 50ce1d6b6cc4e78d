import {
  describeTender,
  formatMoney,
  isLive,
  refundTender,
  totalSteps,
  type Order,
  type OrderLine,
} from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { Download } from '../../download';
import type { Column, Figure } from './blocks';
import { loadOrderOfKind, printedDate, printOrder, textBlock } from './paper';

const COLUMNS: Column[] = [
  { title: 'Item' },
  { title: 'Qty', width: 50, align: 'right' },
  { title: 'Price', width: 80, align: 'right' },
  { title: 'Amount', width: 90, align: 'right' },
];

function rowOf(line: OrderLine): string[] {
  const remarks = [
    line.sku,
    line.discountCents > 0 && `${formatMoney(line.discountCents)} off`,
    line.returnedQty > 0 && `${line.returnedQty} returned`,
  ];
  const item = [line.name, remarks.filter(Boolean).join(' · ')].join('\n').trim();
  return [item, String(line.qty), formatMoney(line.unitCents), formatMoney(line.qty * line.unitCents)];
}

function moneyFigures(books: Books, order: Order): Figure[] {
  const payments = order.payments.filter(isLive).map((payment) => ({
    label: `${describeTender(payment)}, ${payment.status === 'pending' ? 'pending' : printedDate(books, payment.at)}`,
    value: formatMoney(payment.amountCents),
  }));
  const refunds = order.refunds.map((refund) => ({
    label: `${describeTender(refundTender(order, refund))} refund, ${refund.status === 'succeeded' ? printedDate(books, refund.at) : 'to come'}`,
    value: formatMoney(-refund.amountCents),
  }));
  const offTheTotal = Object.entries({ Returned: order.returnedCents, 'Written off': order.writtenOffCents })
    .filter(([, cents]) => cents > 0)
    .map(([label, cents]) => ({ label, value: formatMoney(-cents) }));
  return [
    ...offTheTotal,
    ...payments,
    ...refunds,
    { label: 'Balance due', value: formatMoney(order.balanceCents), strong: true },
  ];
}

export async function receiptPdf(books: Books, id: string): Promise<Download> {
  const order = await loadOrderOfKind(books, id, 'customer');
  const steps = totalSteps(order).map(({ label, cents }) => ({ label, value: formatMoney(cents) }));
  return printOrder(books, order, order.paidCents > 0 || order.paidAt ? 'Receipt' : 'Order', [
    ...textBlock('Customer', order.contactName, order.address),
    { kind: 'table', columns: COLUMNS, rows: order.lines.map(rowOf) },
    { kind: 'figures', figures: [...steps, { label: 'Total', value: formatMoney(order.totalCents), strong: true }] },
    { kind: 'figures', figures: moneyFigures(books, order) },
    ...textBlock('How to pay', order.balanceCents > 0 ? books.account.settings.paymentInstructions : null),
  ]);
}
