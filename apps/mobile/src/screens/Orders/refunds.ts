import {
  describeTender,
  formatMoney,
  groupBy,
  isRefundByHand,
  refundExcess,
  refundTender,
  sumOf,
} from '@direct-sales/domain';
import type { Order, Refund } from '@direct-sales/domain';
import { PAYMENT_APPS } from '../../components/order-words';

export type HandTender = NonNullable<Refund['givenAs']>;

/** The ways in which she can hand money back herself. */
export const HAND_TENDERS: HandTender[] = [
  { method: 'cash', label: null },
  { method: 'check', label: null },
  ...PAYMENT_APPS.map((label) => ({ method: 'other' as const, label })),
];

/** What the company charged for, the company gives back. */
export function isHersToRefund(order: Order, refund: Refund): boolean {
  return order.kind === 'customer' && isRefundByHand(order, refund) && refundTender(order, refund).method !== 'company';
}

/** How what was paid beyond a changed order's worth would go back, in a sentence for each tender that it draws on. */
export function previewRefund(order: Order): string[] {
  const added = refundExcess(order, { at: '', newId: () => '' }).refunds.slice(order.refunds.length);
  const inTurn = order.payments.flatMap(({ id }) => added.filter(({ paymentId }) => paymentId === id));
  const tenderOf = (refund: Refund): string => describeTender(refundTender(order, refund));
  const groups = groupBy(inTurn, (refund) => (isRefundByHand(order, refund) ? tenderOf(refund) : refund.paymentId));
  return [...groups.values()].map((refunds) => {
    const [first] = refunds;
    const amount = formatMoney(sumOf(refunds, ({ amountCents }) => amountCents));
    if (!isRefundByHand(order, first)) return `${amount} goes back to ${tenderOf(first)}.`;
    return isHersToRefund(order, first)
      ? `You hand back ${amount}: ${tenderOf(first)}.`
      : `Ask the company to refund ${amount}.`;
  });
}
