import { formatMoney, keptCents, type Order } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

function describeMoney(order: Order, totalCents: number): string {
  const paidCents = keptCents(order);
  if (paidCents <= 0) return '';
  const leftCents = totalCents - order.returnedCents - paidCents;
  const paid = ` ${formatMoney(paidCents)} is paid`;
  if (leftCents === 0) return `${paid}, which covers it.`;
  return leftCents > 0
    ? `${paid}, which leaves ${formatMoney(leftCents)}.`
    : `${paid}, so saving this refunds ${formatMoney(-leftCents)}.`;
}

/** What changing a frozen order does to its prices, and to what is paid. `totalCents` is what it now comes to. */
export function FrozenNotice({ order, totalCents }: { order: Order; totalCents: number }): ReactElement {
  const message = `Items already on this order keep their prices.${describeMoney(order, totalCents)}`;
  return <Notice icon="lock-outline" message={message} />;
}
