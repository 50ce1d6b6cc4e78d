import { actionObstacle, countOf, type Order } from '@direct-sales/domain';
import { Button, CheckboxRow, EmptyState, List, Notice, SwitchRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, Screen, useLeaveGuard } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { DeliveryRow } from './components/DeliveryRow';
import { Received } from './components/Received';
import { useDelivery } from './use-delivery';

export function ReceiveScreen({ route }: ScreenProps<'Receive'>): ReactElement {
  const order = useRead('getOrder', { params: { id: route.params.orderId } });
  return (
    <Loaded read={order} screenTitle="Receive">
      {(data) => <Receive order={data} />}
    </Loaded>
  );
}

function actionLabel(
  { good, damaged, missing }: Record<'good' | 'damaged' | 'missing', number>,
  closing: boolean,
): string {
  if (good + damaged === 0) return missing === 0 ? 'Mark as shipped' : closing ? 'Close short' : 'Receive';
  if (damaged + missing === 0) return `Receive all ${good}`;
  return `Receive ${good}${damaged > 0 ? `, ${damaged} damaged` : ''}${closing ? ', and close' : ''}`;
}

function Receive({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const delivery = useDelivery(order);
  const [closeShort, setCloseShort] = useState(false);
  const [anyDamaged, setAnyDamaged] = useState(false);
  const { lines, good, damaged, missing, receipt } = delivery;
  const obstacle = actionObstacle(order, 'receive');
  useLeaveGuard(delivery.changed);

  if (receipt) return <Received order={order} receipt={receipt} />;
  const title = `Receive order #${order.number}`;
  const viewOrder = {
    label: 'View the order',
    onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }, { pop: true }),
  };
  if (obstacle && !delivery.saving) {
    return (
      <Screen title={title} body="plain">
        <EmptyState icon="package-variant" title="Nothing to receive" message={obstacle} action={viewOrder} />
      </Screen>
    );
  }

  const closing = lines.length === 0 || (closeShort && missing > 0);
  const setAllToNone = (): void =>
    delivery.enter(Object.fromEntries(lines.map(({ productId }) => [productId, { qty: 0, damagedQty: 0 }])));
  return (
    <Screen
      title={title}
      subtitle="Change only what differs"
      body="plain"
      menu={[
        { icon: 'numeric-0-box-outline', label: 'Start from none', onPress: setAllToNone },
        { icon: 'clipboard-text-outline', ...viewOrder },
      ]}
      notice={
        delivery.outdated && (
          <Notice
            banner
            tone="warning"
            message="Part of this order was just received. These are the units that are still due."
          />
        )
      }
      toolbar={
        lines.length > 0 && (
          <SwitchRow
            label="Some units are damaged"
            value={anyDamaged || damaged > 0}
            disabled={damaged > 0}
            onChange={setAnyDamaged}
          />
        )
      }
      footer={
        <>
          {missing > 0 && (
            <CheckboxRow
              label={`Close short: ${countOf(missing, 'unit')} will not come`}
              hint={
                closeShort ? 'What you still need goes back into the wholesale cart.' : 'Otherwise the rest stays due.'
              }
              value={closeShort}
              onChange={setCloseShort}
            />
          )}
          <Button
            icon="package-down"
            label={actionLabel(delivery, closing)}
            disabled={good + damaged === 0 && !closing}
            loading={delivery.saving}
            onPress={() => delivery.save(closing)}
          />
        </>
      }
    >
      <List
        items={lines}
        keyOf={(line) => line.productId}
        renderItem={(line) => (
          <DeliveryRow
            key={line.productId}
            line={line}
            showDamaged={anyDamaged || damaged > 0}
            onChange={(arrived) => delivery.enter({ [line.productId]: arrived })}
          />
        )}
        empty={{
          icon: 'truck-outline',
          title: 'Nothing comes to your shelf',
          message: 'The company ships this order straight to your customers.',
        }}
      />
    </Screen>
  );
}
