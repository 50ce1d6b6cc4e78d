import type { VisitorCart } from '@direct-sales/contract';
import { formatMoney, totalSteps, type Order } from '@direct-sales/domain';

function stateOf({ status, writtenOffAt, paidAt, paidCents, balanceCents }: Order): string {
  if (status === 'cancelled') return 'Cancelled';
  if (writtenOffAt) return 'Closed';
  if (paidAt) return 'Paid. Thank you!';
  return paidCents > 0 ? `${formatMoney(balanceCents)} left to pay` : 'Not paid yet';
}

export function toVisitorCart(order: Order): VisitorCart {
  const items = order.lines.map((line) => ({ label: `${line.qty} × ${line.name}`, cents: line.qty * line.unitCents }));
  // The first step is the subtotal, which the items already show.
  const adjustments = totalSteps(order).slice(1);
  return {
    orderNumber: order.number,
    revision: order.revision,
    state: stateOf(order),
    rows: [...items, ...adjustments].map(({ label, cents }) => ({ label, amount: formatMoney(cents) })),
    total: formatMoney(order.totalCents),
  };
}
