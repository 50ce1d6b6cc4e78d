import { describeTender, formatMoney, refundExcess, type Order, type Payment } from '@direct-sales/domain';

/** What the company charged for, the company gives back. */
export function isHersToRefund(order: Order, payment: Payment): boolean {
  return order.kind === 'customer' && !payment.viaGateway && payment.method !== 'company';
}

/** How what was paid beyond a changed order's worth would go back, in a sentence for each payment that it draws on. */
export function previewRefund(order: Order): string[] {
  const added = refundExcess(order, { at: '', newId: () => '' }).refunds.slice(order.refunds.length);
  return order.payments.flatMap((payment) =>
    added
      .filter(({ paymentId }) => paymentId === payment.id)
      .map(({ amountCents }) => {
        const [amount, tender] = [formatMoney(amountCents), describeTender(payment)];
        if (payment.viaGateway) return `${amount} goes back to ${tender}.`;
        if (isHersToRefund(order, payment)) return `You hand back ${amount}: ${tender}.`;
        return `Ask the company to refund ${amount}.`;
      }),
  );
}
