import { countOf, formatMoney, incomingOf, sumOf, type Order } from '@direct-sales/domain';
import { Button, Card, ListRow, StatusCard, Text, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { WALK_UP } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import { putRead, useAppDispatch, useWrite } from '../../../store';
import type { Receipt } from '../use-delivery';

interface Props {
  order: Order;
  receipt: Receipt;
  onUndone: () => void;
}

function moneyAfter({ totalCents, balanceCents, refunds }: Order, totalBefore: number): string[] {
  if (totalCents === totalBefore) return [];
  const dueBack = sumOf(refunds, ({ status, amountCents }) => (status === 'succeeded' ? 0 : amountCents));
  return [
    `The total is now ${formatMoney(totalCents)}.`,
    ...(dueBack > 0 ? [`${formatMoney(dueBack)} is due back to you from the company.`] : []),
    ...(balanceCents > 0 ? [`${formatMoney(balanceCents)} is left to pay.`] : []),
  ];
}

/** What a delivery did, and who was waiting for it. */
export function Received({ order, receipt, onUndone }: Props): ReactElement {
  const { good, damaged, covered, totalBefore, revision } = receipt;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const undo = useWrite('undoOrderStep');
  const params = { id: order.id };
  const due = sumOf(order.lines, incomingOf);
  const waiting = [...new Map(covered.map((wait) => [wait.orderId, wait])).values()];
  const goodsFor = (orderId: string): string =>
    covered.flatMap((wait) => (wait.orderId === orderId ? `${wait.qty} × ${wait.name}` : [])).join(', ');

  function takeBack(): void {
    undo.run({ params, query: { revision } }, (undone) => {
      dispatch(putRead('getOrder', { params }, undone));
      toast('Delivery undone');
      onUndone();
    });
  }

  return (
    <Screen title={`Order #${order.number}`} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <StatusCard
        title={good > 0 ? `${countOf(good, 'unit')} received` : 'Nothing added to your shelf'}
        tone={due > 0 ? 'info' : 'success'}
        status={due > 0 ? `${due} still due` : 'Completed'}
        lines={[
          damaged > 0 && `${damaged} damaged. What you still need, or added by hand, is back in the wholesale cart.`,
          ...moneyAfter(order, totalBefore),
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
        good > 0 && <Text tone="secondary">No customer’s order was short of these.</Text>
      )}
      <Button variant="text" icon="undo" label="Undo" loading={undo.busy} onPress={takeBack} />
    </Screen>
  );
}
