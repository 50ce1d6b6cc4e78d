import type { ReactElement } from 'react';
import { Loaded } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePolling, useRead } from '../../store';
import { Till } from './payment/Till';

const ASK_AGAIN_MS = 2000;

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const order = useRead('getOrder', { params: { id: route.params.orderId } });
  usePolling('getOrder', ASK_AGAIN_MS, Boolean(order.data?.pendingCents));
  return (
    <Loaded read={order} screenTitle="Payment">
      {(data) => <Till key={data.id} order={data} />}
    </Loaded>
  );
}
