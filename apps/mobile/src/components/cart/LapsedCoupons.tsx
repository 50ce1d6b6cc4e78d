import { actionObstacle, type Order } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

/** Why a coupon that is on an unpaid order saves nothing just now. */
export function LapsedCoupons({ order }: { order: Order }): ReactElement | null {
  const problems = order.couponEntries.flatMap(({ problem }) => problem ?? []);
  if (problems.length === 0 || actionObstacle(order, 'edit')) return null;
  return <Notice tone="warning" icon="ticket-percent-outline" title="Not applied" message={problems.join(' ')} />;
}
