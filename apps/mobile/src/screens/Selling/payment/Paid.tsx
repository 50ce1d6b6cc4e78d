import type { PaymentInput } from '@direct-sales/contract';
import { describeTender, formatMoney, type Order } from '@direct-sales/domain';
import {
  Button,
  Card,
  Grow,
  Inline,
  ListRow,
  Notice,
  RoundIcon,
  Stack,
  Text,
  type PageProps,
} from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../../components';
import { RefundNotice } from '../../../components/RefundNotice';
import { useAppNavigation } from '../../../navigation/hooks';
import { putRead, useAppDispatch, useDownload, useWrite } from '../../../store';
import { handOverLines } from './hand-over';
import { PaymentList } from './PaymentList';
import type { Exits } from './use-exits';

interface Props {
  order: Order;
  frame: PageProps;
  changeCents: number;
  /** A tender that was refused, as when another device had just taken the rest. */
  refused: PaymentInput | undefined;
  /** Was split off this order, and is still to be paid. */
  dropshipOrder: Order | undefined;
  exits: Exits;
}

function whatIsNext({ kind, status }: Order): string {
  if (status === 'completed') return 'The order is complete.';
  return kind === 'wholesale' ? 'Your stock goes up when you receive it.' : 'It waits in your fulfillment queue.';
}

export function Paid({ order, frame, changeCents, refused, dropshipOrder, exits }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const receipt = useDownload('getReceiptPdf');
  const deliver = useWrite('deliverOrder');
  const params = { id: order.id };
  const lines = handOverLines(order);
  const isSale = order.kind === 'customer';
  const step = { iconTone: 'primary', chevron: true } as const;

  const handOver = (): void =>
    deliver.run({ params, body: { lines } }, (delivered) => dispatch(putRead('getOrder', { params }, delivered)));

  const footer = dropshipOrder ? (
    <Button
      label={`Next: dropship order #${dropshipOrder.number}`}
      onPress={() => navigation.replace('Payment', { orderId: dropshipOrder.id })}
    />
  ) : (
    <Inline>
      {isSale && !order.partyId && <Button label="Next sale" variant="outlined" onPress={exits.newSale} />}
      <Grow>
        <Button label="Done" onPress={exits.done} />
      </Grow>
    </Inline>
  );

  return (
    <Screen {...frame} footer={footer}>
      <Stack align="center" gap="xs" padding="lg">
        <RoundIcon name="check-bold" tone="success" size={64} />
        <Text variant="title" role="heading" align="center" aria-live="polite">
          {`Paid in full: ${formatMoney(order.totalCents - order.returnedCents)}`}
        </Text>
        <Text tone="secondary" align="center">
          {whatIsNext(order)}
        </Text>
      </Stack>
      {refused && (
        <Notice
          tone="warning"
          title={`Not recorded: ${describeTender(refused)}, ${formatMoney(refused.amountCents)}`}
          message="This order was settled meanwhile by the payments below. If this is other money, hand it back."
        />
      )}
      {changeCents > 0 && (
        <Card>
          <Inline wrap justify="space-between">
            <Text variant="heading">Change due</Text>
            <Text variant="display" tone="success">
              {formatMoney(changeCents)}
            </Text>
          </Inline>
        </Card>
      )}
      <RefundNotice order={order} onOpen={exits.openOrder} />
      <PaymentList payments={order.payments} />
      <Card flush>
        {lines.length > 0 && (
          <ListRow
            {...step}
            icon="handshake"
            title="Mark as handed over"
            subtitle="The customer has the items from your inventory"
            disabled={deliver.busy}
            onPress={handOver}
          />
        )}
        {isSale && (
          <ListRow
            {...step}
            icon="receipt-text"
            title="Share the receipt"
            disabled={receipt.busy}
            onPress={() => receipt.share({ params })}
          />
        )}
        <ListRow {...step} icon="clipboard-text" title="Open the order" onPress={exits.openOrder} />
      </Card>
    </Screen>
  );
}
