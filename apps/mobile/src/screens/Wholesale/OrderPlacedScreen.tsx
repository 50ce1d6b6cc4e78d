import { routes } from '@direct-sales/contract';
import { actionObstacle, countOf, formatMoney, ORDER_STATUS_LABELS, sumOf, type Order } from '@direct-sales/domain';
import { Button, Card, Grow, Inline, ListRow, StatusCard, ValueRow } from '@direct-sales/ui-kit';
import { useRef, type ReactElement } from 'react';
import { FormText, Loaded, Screen, useAppForm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';
import { OrderSheetActions } from './components/OrderSheetActions';
import { unitsByProduct } from '../../components/units-by-product';

const confirmationSchema = routes.updateOrder.body.pick({ confirmationNumber: true });

export function OrderPlacedScreen({ route }: ScreenProps<'OrderPlaced'>): ReactElement {
  const order = useRead('getOrder', { params: { id: route.params.orderId } });
  return (
    <Loaded read={order} screenTitle="Order placed">
      {(data) => <OrderPlaced order={data} />}
    </Loaded>
  );
}

function OrderPlaced({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const update = useWrite('updateOrder');
  const next = useRef<() => void>(undefined);
  const params = { orderId: order.id };
  const form = useAppForm({
    schema: confirmationSchema,
    defaultValues: { confirmationNumber: order.confirmationNumber },
    async onSubmit(entered, sendChanges) {
      if (entered.confirmationNumber !== order.confirmationNumber) {
        await sendChanges(entered, (body) => update.send({ params: { id: order.id }, body }));
      }
      next.current?.();
    },
  });
  const payable = actionObstacle(order, 'pay') === null;
  const custom = unitsByProduct(
    order.lines.filter(({ source }) => source !== 'corporate'),
    (line) => line.qty,
  );

  /** Every way on keeps the number that she typed. */
  function saveAnd(go: () => void): void {
    next.current = go;
    form.submit();
  }

  return (
    <Screen
      title="Order placed"
      footer={
        <Inline>
          <Grow>
            <Button
              variant={payable ? 'outlined' : 'primary'}
              label="Done"
              onPress={() => saveAnd(navigation.goBack)}
            />
          </Grow>
          {payable && (
            <Grow>
              <Button
                label={`Pay ${formatMoney(order.balanceCents)}`}
                onPress={() => saveAnd(() => navigation.navigate('Payment', params))}
              />
            </Grow>
          )}
        </Inline>
      }
    >
      <StatusCard
        title={`Wholesale order #${order.number}`}
        tone={payable ? 'warning' : 'success'}
        status={payable ? 'To pay' : ORDER_STATUS_LABELS[order.status]}
        lines={[
          `${countOf(
            sumOf(order.lines, (line) => line.qty),
            'unit',
          )} · ${formatMoney(order.totalCents)}`,
        ]}
      />
      <OrderSheetActions order={order} />
      {custom.length > 0 && (
        <Card title="Custom products to get yourself">
          {custom.map(({ productId, name, units }) => (
            <ValueRow key={productId} label={name} value={`× ${units}`} />
          ))}
        </Card>
      )}
      <FormText
        form={form}
        name="confirmationNumber"
        label="Confirmation number"
        kind="code"
        hint="From your company, once you have ordered there."
      />
      <Card flush>
        <ListRow
          chevron
          icon="clipboard-text"
          title="View the order"
          onPress={() => saveAnd(() => navigation.replace('OrderDetail', params))}
        />
      </Card>
    </Screen>
  );
}
