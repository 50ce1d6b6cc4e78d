import { actionObstacle, countOf, formatMoney, type Order } from '@direct-sales/domain';
import { Button, CheckboxRow, EmptyState, List, Notice, SwitchRow, ValueRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, PriceSheet, Screen, useLeaveGuard } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { DeliveryRow } from './components/DeliveryRow';
import { Received } from './components/Received';
import { useDelivery, type DeliveryLine } from './use-delivery';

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
  const [pricing, setPricing] = useState<DeliveryLine>();
  const [anyDamaged, setAnyDamaged] = useState(false);
  const { lines, good, damaged, missing, closeShort, closing, totalCents, receipt } = delivery;
  const obstacle = actionObstacle(order, 'receive');
  useLeaveGuard(delivery.changed);

  if (receipt) return <Received order={order} receipt={receipt} onUndone={delivery.startOver} />;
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

  return (
    <Screen
      title={title}
      subtitle="Change only what differs"
      body="plain"
      menu={[
        { icon: 'numeric-0-box-outline', label: 'Start from none', onPress: delivery.startFromNone },
        { icon: 'clipboard-text-outline', ...viewOrder },
      ]}
      notice={
        delivery.outdated && (
          <Notice
            banner
            tone="warning"
            message="Part of this order was just received. Enter only what has come since."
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
          {damaged > 0 && (
            <CheckboxRow
              label={`The company refunds the ${damaged} damaged`}
              value={delivery.damageRefunded}
              onChange={delivery.setDamageRefunded}
            />
          )}
          {missing > 0 && (
            <CheckboxRow
              label={`Close short: ${countOf(missing, 'unit')} will not come`}
              hint={
                closeShort
                  ? 'Any that you still need, or added by hand, go back in the cart.'
                  : 'Otherwise the rest stays due.'
              }
              value={closeShort}
              onChange={delivery.setCloseShort}
            />
          )}
          {totalCents !== order.totalCents && (
            <ValueRow label={`New total, from ${formatMoney(order.totalCents)}`} value={formatMoney(totalCents)} />
          )}
          <Button
            icon="package-down"
            label={actionLabel(delivery, closing)}
            disabled={good + damaged === 0 && !closing}
            loading={delivery.saving}
            onPress={delivery.save}
          />
        </>
      }
    >
      <List
        items={lines}
        keyOf={(line) => line.productId}
        renderItem={(line) => (
          <DeliveryRow
            line={line}
            showDamaged={anyDamaged || damaged > 0}
            onChange={(arrived) => delivery.enter(line, arrived)}
            onPrice={() => setPricing(line)}
          />
        )}
        empty={{
          icon: 'truck-outline',
          title: 'Nothing comes to your shelf',
          message: 'The company ships this order straight to your customers.',
        }}
      />
      {pricing && (
        <PriceSheet
          title="Price as billed"
          subtitle={pricing.name}
          initial={pricing.unitCents ?? pricing.orderedCents}
          hint="For one unit, after any coupon and before tax."
          submitLabel="Done"
          onSubmit={(cents) => {
            delivery.enter(pricing, { unitCents: cents === pricing.orderedCents ? undefined : cents });
            setPricing(undefined);
          }}
          onClose={() => setPricing(undefined)}
        />
      )}
    </Screen>
  );
}
