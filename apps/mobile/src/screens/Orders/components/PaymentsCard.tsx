import {
  actionObstacle,
  describeTender,
  formatMoney,
  type Order,
  type Payment,
  type Refund,
} from '@direct-sales/domain';
import { Button, Card, ListRow, useConfirm, type BadgeProps } from '@direct-sales/ui-kit';
import { Fragment, type ReactElement } from 'react';
import { useDates } from '../../../components';
import { useWrite } from '../../../store';
import { isHersToRefund } from '../refunds';
import { useShowChange } from '../use-show-change';

const PAYMENT_BADGES: Record<Payment['status'], BadgeProps[]> = {
  succeeded: [],
  pending: [{ label: 'Pending', tone: 'warning' }],
  failed: [{ label: 'Declined', tone: 'danger' }],
  late: [{ label: 'Came too late', tone: 'warning' }],
  voided: [{ label: 'Voided' }],
};

interface RowProps {
  order: Order;
  payment: Payment;
}

function PaymentRow({ order, payment }: RowProps): ReactElement {
  const dates = useDates();
  const confirm = useConfirm();
  const showChange = useShowChange();
  const voidPayment = useWrite('voidPayment');
  const [tender, amount] = [describeTender(payment), formatMoney(payment.amountCents)];
  const succeeded = payment.status === 'succeeded';

  async function askAndVoid(): Promise<void> {
    const message = `Void a payment that you recorded by mistake. The ${amount} becomes due again, and no money moves.`;
    if (
      await confirm({ title: `Void ${tender} ${amount}?`, message, confirmLabel: 'Void payment', destructive: true })
    ) {
      voidPayment.run({ params: { id: order.id, paymentId: payment.id } }, showChange('Payment voided'));
    }
  }

  return (
    <ListRow
      title={tender}
      subtitle={[dates.dateTime(payment.at), payment.failure].filter(Boolean).join('\n')}
      badges={PAYMENT_BADGES[payment.status]}
      figure={amount}
      figureTone={succeeded ? undefined : 'neutral'}
      trailing={
        succeeded &&
        !payment.viaGateway &&
        !actionObstacle(order, 'void') && (
          <Button
            compact
            destructive
            variant="text"
            label="Void"
            accessibilityLabel={`Void ${tender} ${amount}`}
            loading={voidPayment.busy}
            onPress={() => void askAndVoid()}
          />
        )
      }
    />
  );
}

function RefundRow({ order, payment, refund }: RowProps & { refund: Refund }): ReactElement {
  const dates = useDates();
  const showChange = useShowChange();
  const markRefunded = useWrite('markRefunded');
  const badges: Record<Refund['status'], BadgeProps> = {
    succeeded: { label: 'Refunded', tone: 'success' },
    pending: { label: 'On its way', tone: 'info' },
    due: { label: isHersToRefund(order, payment) ? 'Refund due' : 'Due from the company', tone: 'warning' },
  };
  const tickOff = (): void =>
    markRefunded.run({ params: { id: order.id, refundId: refund.id }, body: {} }, showChange('Marked as refunded'));

  return (
    <ListRow
      title={`Refund: ${describeTender(payment)}`}
      subtitle={dates.dateTime(refund.at)}
      badges={[badges[refund.status]]}
      figure={formatMoney(-refund.amountCents)}
      below={
        refund.status === 'due' && (
          <Button
            compact
            variant="outlined"
            icon="check"
            label="Mark as refunded"
            loading={markRefunded.busy}
            onPress={tickOff}
          />
        )
      }
    />
  );
}

/** Every payment attempt, each with the refunds that were drawn on it. */
export function PaymentsCard({ order }: { order: Order }): ReactElement | null {
  if (order.payments.length === 0) return null;
  return (
    <Card title="Payments" flush>
      {order.payments.map((payment) => (
        <Fragment key={payment.id}>
          <PaymentRow order={order} payment={payment} />
          {order.refunds
            .filter(({ paymentId }) => paymentId === payment.id)
            .map((refund) => (
              <RefundRow key={refund.id} order={order} payment={payment} refund={refund} />
            ))}
        </Fragment>
      ))}
    </Card>
  );
}
