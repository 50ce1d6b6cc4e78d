import { actionObstacle, type Order } from '@direct-sales/domain';
import { EmptyState } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch } from '../../../store';
import { draftDropped } from '../../../store/drafts';

/** The builder of an order that can no longer change. */
export function LockedOrder({ order, unsentDraftId }: { order: Order; unsentDraftId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function discard(id: string): void {
    navigation.setParams({ orderId: order.id });
    dispatch(draftDropped(id));
  }

  return (
    <Screen title={`Order #${order.number}`}>
      <EmptyState
        icon="lock-outline"
        title="This order can no longer change"
        message={actionObstacle(order, 'edit') ?? undefined}
        action={{ label: 'Open the order', onPress: () => navigation.replace('OrderDetail', { orderId: order.id }) }}
        secondaryAction={
          unsentDraftId ? { label: 'Discard my unsent changes', onPress: () => discard(unsentDraftId) } : undefined
        }
      />
    </Screen>
  );
}
