import { Button, Card, Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { SaleRow } from '../../../components/sales/SaleRow';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store';
import { selectUnrecordedSales } from '../../../store/till';

/** Stands in for a stored cart's screen while a sale of it waits in the outbox, so that it is not sold twice. */
export function UnlessSold({
  orderId,
  children,
}: {
  orderId: string | undefined;
  children: ReactElement;
}): ReactElement {
  const navigation = useAppNavigation();
  const sale = useAppSelector((state) =>
    selectUnrecordedSales(state).find(({ request }) => orderId && request.body.orderId === orderId),
  );
  if (!sale) return children;
  return (
    <Screen title="Order" footer={<Button label="Ready sales" onPress={() => navigation.replace('ReadySales')} />}>
      <Notice message="You have sold this cart. The order follows once that sale is recorded." />
      <Card flush>
        <SaleRow sale={sale} />
      </Card>
    </Screen>
  );
}
