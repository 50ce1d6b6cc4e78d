import { Card } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store';
import { selectNotedPayments, type NotedPayment } from '../../store/till';
import { NotedPaymentRow } from './NotedPaymentRow';

/** What she has noted for an order and that is not in her books yet. */
export function useNotedPayments(orderId: string): NotedPayment[] {
  return useAppSelector(selectNotedPayments).filter(
    ({ request, state }) => request.params.id === orderId && state !== 'sent',
  );
}

export function NotedPayments({ orderId }: { orderId: string }): ReactElement | null {
  const payments = useNotedPayments(orderId);
  if (payments.length === 0) return null;
  return (
    <Card title="Noted on this phone" flush>
      {payments.map((payment) => (
        <NotedPaymentRow key={payment.key} payment={payment} />
      ))}
    </Card>
  );
}
