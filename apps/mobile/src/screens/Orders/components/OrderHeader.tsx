import { dueQty, formatMoney, ORDER_STATUS_LABELS, payableCents, sumOf, type Order } from '@direct-sales/domain';
import { Chip, Inline, Notice, Stack, StatusCard } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useDates } from '../../../components';
import { counterpartOf } from '../../../components/order-words';
import { ORDER_STATUS_TONES } from '../../../components/OrderRow';
import { useAppNavigation } from '../../../navigation/hooks';
import { VisitorCards } from '../../Requests/components/VisitorCards';
import { OrderDetailsSheet } from './OrderDetailsSheet';

function lacksAddress({ kind, status, address, lines }: Order): boolean {
  const dropships = lines.some((line) => line.fulfillment === 'dropship' && dueQty(line) > 0);
  return kind === 'customer' && status !== 'cancelled' && dropships && !address;
}

function RelatedRecords({ order: { contactId, partyId, invoiceId } }: { order: Order }): ReactElement {
  const { push } = useAppNavigation();
  return (
    <Inline wrap>
      {contactId && <Chip icon="account" label="Contact" onPress={() => push('ContactDetail', { contactId })} />}
      {partyId && <Chip icon="party-popper" label="Party" onPress={() => push('PartyDetail', { partyId })} />}
      {invoiceId && <Chip icon="file-document" label="Invoice" onPress={() => push('InvoiceDetail', { invoiceId })} />}
    </Inline>
  );
}

export function OrderHeader({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const [editing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);
  const dueCents = sumOf(order.refunds, ({ status, amountCents }) => (status === 'due' ? amountCents : 0));

  return (
    <Stack padding="md" gap="sm">
      <StatusCard
        title={counterpartOf(order)}
        status={ORDER_STATUS_LABELS[order.status]}
        tone={ORDER_STATUS_TONES[order.status]}
        lines={[
          dates.dateTime(order.createdAt),
          order.address && `Deliver to ${order.address}`,
          order.confirmationNumber && `Confirmation ${order.confirmationNumber}`,
          order.note && `Note: ${order.note}`,
        ]}
        action={{ icon: 'note-edit-outline', label: 'Edit details', onPress: edit }}
      >
        {(order.contactId ?? order.partyId ?? order.invoiceId) && <RelatedRecords order={order} />}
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
      {dueCents > 0 && (
        <Notice
          tone="warning"
          message={`${formatMoney(dueCents)} is still to be refunded. Tick it off under Payments.`}
        />
      )}
      {editing && <OrderDetailsSheet order={order} onClose={() => setEditing(false)} />}
    </Stack>
  );
}
