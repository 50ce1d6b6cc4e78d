import { describeTender } from '@direct-sales/domain';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import type { NotedPayment } from '../../store/till';
import { ReadyRow } from './ReadyRow';

export function NotedPaymentRow({ payment }: { payment: NotedPayment }): ReactElement {
  const navigation = useAppNavigation();
  const { request, memo } = payment;
  const openOrder = (): void => navigation.navigate('OrderDetail', { orderId: request.params.id });
  return (
    <ReadyRow
      entry={payment}
      icon="cash"
      title={memo.payer}
      subtitle={`${describeTender(request.body)} for order #${memo.orderNumber}`}
      firstAction={{ icon: 'clipboard-text-outline', label: 'Open the order', onPress: openOrder }}
    />
  );
}
