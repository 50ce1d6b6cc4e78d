import { formatMoney, type Order } from '@direct-sales/domain';

/** What a correction would leave owing, and what that does to her sales, in a sentence each. */
export function describeNewDebt(order: Order, after: Order, dayOf: (time: string) => string): string[] {
  const dueCents = after.balanceCents - order.balanceCents;
  const lostCents = after.writtenOffCents - order.writtenOffCents;
  const soldAt = order.kind === 'customer' && !after.paidAt && order.paidAt;
  return [
    dueCents > 0 && `${formatMoney(dueCents)} becomes due again.`,
    lostCents > 0 && `${formatMoney(lostCents)} is written off.`,
    soldAt &&
      `The order leaves your sales and sales tax of ${dayOf(soldAt)}, and counts again on the day that it is paid.`,
  ].filter((sentence) => typeof sentence === 'string');
}
