import { formatMoney, refundsDueOf, type Order } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

/** Says so while a refund is still to be handed back. `onOpen` leads to the order, where it is not in view. */
export function RefundNotice({ order, onOpen }: { order: Order; onOpen?: () => void }): ReactElement | null {
  const dueCents = refundsDueOf(order);
  if (dueCents === 0) return null;
  const due = `${formatMoney(dueCents)} is still to be refunded.`;
  return onOpen ? (
    <Notice tone="warning" message={due} action={{ label: 'See the refund', onPress: onOpen }} />
  ) : (
    <Notice tone="warning" message={`${due} Mark it as refunded under Payments.`} />
  );
}
