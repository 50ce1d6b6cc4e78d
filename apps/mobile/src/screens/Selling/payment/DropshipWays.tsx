import { splitObstacle, type Order } from '@direct-sales/domain';
import { ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { putRead, useAppDispatch, useUser, useWrite } from '../../../store';

interface Props {
  order: Order;
  blocked: boolean;
  onSplitOff: (dropshipOrder: Order) => void;
}

/** The ways to take cash for an order that has dropship lines, as far as they are open to it. */
export function DropshipWays({ order, blocked, onSplitOff }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const takesOpenOrders = useUser().fulfillmentOptions.includes('openOrder');
  const makeOpenOrder = useWrite('makeDropshipOpenOrder');
  const splitOff = useWrite('splitOffDropship');
  const request = { params: { id: order.id } };
  const show = (changed: Order): unknown => dispatch(putRead('getOrder', { params: { id: changed.id } }, changed));
  const row = { iconTone: 'primary', chevron: true, disabled: blocked || makeOpenOrder.busy || splitOff.busy } as const;

  return (
    <>
      {takesOpenOrders && (
        <ListRow
          {...row}
          icon="package-variant"
          title="Make them open-order"
          subtitle="You buy and deliver them, at the same prices"
          onPress={() => makeOpenOrder.run(request, show)}
        />
      )}
      {!splitObstacle(order) && (
        <ListRow
          {...row}
          icon="call-split"
          title="Move dropship items"
          subtitle="To an order of their own. The two come to the same total"
          onPress={() =>
            splitOff.run(request, (split) => {
              show(split.order);
              onSplitOff(split.dropshipOrder);
            })
          }
        />
      )}
    </>
  );
}
