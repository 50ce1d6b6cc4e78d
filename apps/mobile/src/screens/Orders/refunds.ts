import { describeTender, formatMoney, refund, type Order, type Payment } from '@direct-sales/domain';

/** What the company charged for, the company gives back. */
export function isHersToRefund(order: Order, payment: Payment): boolean {
  return order.kind === 'customer' && !payment.viaGateway && payment.method !== 'company';
}

/** How a refund of up to `cents` would go back, in a sentence for each payment that it draws on. */
export function previewRefund(order: Order, cents: number): string[] {
  const added = refund(order, cents, { at: '', newId: () => '' }).refunds.slice(order.refunds.length);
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
