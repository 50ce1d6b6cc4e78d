import { dueQty, formatMoney, isGivenUp, payableCents, type Order } from '@direct-sales/domain';
import { Notice, Stack, StatusCard } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useDates } from '../../../components';
import { LapsedCoupons } from '../../../components/cart';
import { counterpartOf, standingOf } from '../../../components/order-words';
import { toneOf } from '../../../components/OrderRow';
import { RefundNotice } from '../../../components/RefundNotice';
import { useAppNavigation } from '../../../navigation/hooks';
import { VisitorCards } from '../../Requests/components/VisitorCards';
import { OrderDetailsSheet } from './OrderDetailsSheet';
import { RelatedRecords } from './RelatedRecords';

function lacksAddress(order: Order): boolean {
  const { kind, address, lines } = order;
  const dropships = lines.some((line) => line.fulfillment === 'dropship' && dueQty(line) > 0);
  return kind === 'customer' && !isGivenUp(order) && dropships && !address;
}

export function OrderHeader({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  return (
    <Stack padding="md" gap="sm">
      <StatusCard
        title={counterpartOf(order)}
        status={standingOf(order)}
        tone={toneOf(order)}
        lines={[
          dates.dateTime(order.createdAt),
          order.writtenOffCents > 0 && `${formatMoney(order.writtenOffCents)} was never paid`,
          order.address && `Deliver to ${order.address}`,
          order.confirmationNumber && `Confirmation ${order.confirmationNumber}`,
          order.note && `Note: ${order.note}`,
        ]}
        action={{ icon: 'note-edit-outline', label: 'Edit details', onPress: edit }}
      >
        {order.kind === 'customer' && <RelatedRecords order={order} />}
      </StatusCard>
      <VisitorCards order={order} />
      {lacksAddress(order) && (
        <Notice
          tone="warning"
          message="The company needs an address for the dropship items."
          action={{ label: 'Add address', onPress: edit }}
        />
      )}
      {order.kind === 'wholesale' && payableCents(order) > 0 && (
        <Notice
          tone="warning"
          message={`${formatMoney(payableCents(order))} is not paid yet.`}
          action={{ label: 'Record payment', onPress: () => navigation.push('Payment', { orderId: order.id }) }}
        />
      )}
      <RefundNotice order={order} />
      <LapsedCoupons order={order} />
      {editing && <OrderDetailsSheet order={order} onClose={() => setEditing(false)} />}
    </Stack>
  );
}
