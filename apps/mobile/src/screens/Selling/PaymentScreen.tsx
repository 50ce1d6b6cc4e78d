import type { ReactElement } from 'react';
import { Loaded } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { Till } from './payment/Till';
import { UnlessSold } from './till/UnlessSold';

const ASK_AGAIN_MS = 2000;

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const order = useRead(
    'getOrder',
    { params: { id: route.params.orderId } },
    { pollMs: ASK_AGAIN_MS, pollWhile: ({ pendingCents }) => pendingCents > 0 },
  );
  return (
    <UnlessSold orderId={route.params.orderId}>
      <Loaded read={order} screenTitle="Payment">
        {(data) => <Till key={data.id} order={data} />}
      </Loaded>
    </UnlessSold>
  );
}
