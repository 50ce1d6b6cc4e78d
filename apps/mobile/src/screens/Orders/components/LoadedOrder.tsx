import { actionObstacle, type Order, type OrderAction } from '@direct-sales/domain';
import { EmptyState } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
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
  const read = useRead('getOrder', { params: { id: orderId } });

  // A screen that has done its action slides away as it was, and does not first turn into a refusal.
  const [shown, setShown] = useState(read.data);
  const follows = useIsFocused() || !action;
  if (follows && shown !== read.data) setShown(read.data);

  return (
    <Loaded read={{ ...read, data: shown }} screenTitle={title}>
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
