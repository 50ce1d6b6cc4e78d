import type { ReactElement } from 'react';
import { Loaded } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { Till } from './payment/Till';
import { usePolling } from './use-polling';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const order = useRead('getOrder', { params: { id: route.params.orderId } });
  usePolling(order, Boolean(order.data?.pendingCents));
  return (
    <Loaded read={order} screenTitle="Payment">
      {(data) => <Till key={data.id} order={data} />}
    </Loaded>
  );
}
