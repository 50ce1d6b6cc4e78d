import type { Wait } from '@direct-sales/contract';
import { dueQty, type OrderLine } from '@direct-sales/domain';
import type { BadgeProps } from '@direct-sales/ui-kit';

/** `2 × Soap to order`, or with no name where the line says it. */
export function waitBadge({ qty, name, reason }: Wait, lineName?: string): BadgeProps {
  const units = name === lineName ? qty : `${qty} × ${name}`;
  return reason === 'toOrder'
    ? { label: `${units} to order`, tone: 'warning', icon: 'cart-outline' }
    : { label: `${units} on the way`, tone: 'info', icon: 'truck-outline' };
}

export function waitsOf(line: OrderLine, waits: readonly Wait[]): Wait[] {
  return waits.filter(({ lineId }) => lineId === line.id);
}

/** The units of a line that she can hand over now. A bundle is ready only with all its parts. */
export function readyQty(line: OrderLine, waits: readonly Wait[]): number {
  const perUnit = (wait: Wait): number => line.components.find((part) => part.productId === wait.productId)?.qty ?? 1;
  const missing = waitsOf(line, waits).map((wait) => Math.ceil(wait.qty / perUnit(wait)));
  return Math.max(0, dueQty(line) - Math.max(0, ...missing));
}
