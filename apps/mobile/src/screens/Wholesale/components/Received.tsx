import { countOf, incomingOf, sumOf, type Order } from '@direct-sales/domain';
import { Button, Card, ListRow, StatusCard, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { WALK_UP } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Receipt } from '../use-delivery';

/** What a delivery did, and who was waiting for it. */
export function Received({
  order,
  receipt: { good, damaged, covered },
}: {
  order: Order;
  receipt: Receipt;
}): ReactElement {
  const navigation = useAppNavigation();
  const due = sumOf(order.lines, incomingOf);
  const waiting = [...new Map(covered.map((wait) => [wait.orderId, wait])).values()];
  const goodsFor = (orderId: string): string =>
    covered.flatMap((wait) => (wait.orderId === orderId ? `${wait.qty} × ${wait.name}` : [])).join(', ');

  return (
    <Screen title={`Order #${order.number}`} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <StatusCard
        title={good > 0 ? `${countOf(good, 'unit')} received` : 'Nothing added to your shelf'}
        tone={due > 0 ? 'info' : 'success'}
        status={due > 0 ? `${due} still due` : 'Completed'}
        lines={[
          damaged > 0 &&
            `${damaged} damaged. If you still need ${damaged === 1 ? 'it, it is' : 'them, they are'} back in the wholesale cart.`,
        ]}
      />
      {waiting.length > 0 ? (
        <Card flush title="Who was waiting">
          {waiting.map(({ orderId, orderNumber, contactName }) => (
            <ListRow
              key={orderId}
              chevron
              icon="account-clock"
              title={`${contactName ?? WALK_UP} · #${orderNumber}`}
              subtitle={goodsFor(orderId)}
              onPress={() => navigation.push('OrderDetail', { orderId })}
            />
          ))}
        </Card>
      ) : (
        good > 0 && <Text tone="secondary">No customer was waiting for these.</Text>
      )}
    </Screen>
  );
}
