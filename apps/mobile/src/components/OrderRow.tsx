import { formatMoney, ORDER_STATUS_LABELS, type Order, type OrderStatus } from '@direct-sales/domain';
import { ListRow, type Tone } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { putRead, useAppDispatch } from '../store';

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  awaitingPayment: 'warning',
  paid: 'info',
  fulfilling: 'info',
  completed: 'success',
  cancelled: 'danger',
};

/** An order in a list, which opens it. */
export function OrderRow({ order, title }: { order: Order; title: string }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { id, status, lines } = order;
  const products = lines.slice(0, 2).map(({ qty, name }) => `${qty} × ${name}`);
  if (lines.length > 2) products.push(`${lines.length - 2} more`);

  function open(): void {
    dispatch(putRead('getOrder', { params: { id } }, order));
    navigation.push('OrderDetail', { orderId: id });
  }

  return (
    <ListRow
      icon="clipboard-text"
      title={title}
      subtitle={products.join(', ')}
      badges={[{ label: ORDER_STATUS_LABELS[status], tone: ORDER_STATUS_TONES[status] }]}
      figure={formatMoney(order.totalCents)}
      caption={status === 'awaitingPayment' ? `${formatMoney(order.balanceCents)} due` : null}
      captionTone="warning"
      onPress={open}
    />
  );
}
