import { actionObstacle, type Order, type OrderAction } from '@direct-sales/domain';
import { EmptyState } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../../components';
import { useRead } from '../../../store';

interface Props {
  orderId: string;
  title: string;
  /** What the screen is for. Where the order's state forbids it, the screen says why instead. */
  action?: OrderAction;
  children: (order: Order) => ReactElement;
}

export function LoadedOrder({ orderId, title, action, children }: Props): ReactElement {
  return (
    <Loaded read={useRead('getOrder', { params: { id: orderId } })} screenTitle={title}>
      {(order) => {
        const obstacle = action && actionObstacle(order, action);
        if (!obstacle) return children(order);
        return (
          <Screen title={title}>
            <EmptyState icon="clipboard-text-outline" title={`Order #${order.number}`} message={obstacle} />
          </Screen>
        );
      }}
    </Loaded>
  );
}
