import { describeTender, formatMoney, voidObstacle, voidPayment, withProgress } from '@direct-sales/domain';
import type { Dispute, Order, Payment } from '@direct-sales/domain';
import { Button, Card, ListRow, useConfirm, type BadgeProps } from '@direct-sales/ui-kit';
import { Fragment, type ReactElement } from 'react';
import { useDates } from '../../../components';
import { useWrite } from '../../../store';
import { CancelPaymentButton } from '../../Selling/payment/CancelPaymentButton';
import { describeNewDebt } from '../debt-words';
import { useShowChange } from '../use-show-change';
import { RefundRow } from './RefundRow';

const PAYMENT_BADGES: Record<Payment['status'], BadgeProps[]> = {
  succeeded: [],
  pending: [{ label: 'Pending', tone: 'warning' }],
  failed: [{ label: 'Declined', tone: 'danger' }],
  late: [{ label: 'Came too late', tone: 'warning' }],
  voided: [{ label: 'Voided' }],
};

const DISPUTE_BADGES: Record<Dispute['status'], BadgeProps> = {
  open: { label: 'Disputed', tone: 'danger' },
  won: { label: 'Dispute won', tone: 'success' },
  lost: { label: 'Dispute lost', tone: 'danger' },
};

function badgesOf({ status, stopped, dispute }: Payment): BadgeProps[] {
  if (dispute) return [DISPUTE_BADGES[dispute.status]];
  return status === 'failed' && stopped ? [{ label: 'Cancelled' }] : PAYMENT_BADGES[status];
}

function voidingMeans(order: Order, payment: Payment, dayOf: (time: string) => string): string {
  const after = withProgress(voidPayment(order, payment), payment.at);
  const withdrawnCents = order.refundedCents - after.refundedCents;
  const effects = [
    'For a payment that you recorded by mistake, or that bounced. No money moves.',
    withdrawnCents > 0 && `The refund of ${formatMoney(withdrawnCents)} is no longer due.`,
    ...describeNewDebt(order, after, dayOf),
  ];
  return effects.filter(Boolean).join(' ');
}

function PaymentRow({ order, payment }: { order: Order; payment: Payment }): ReactElement {
  const dates = useDates();
  const confirm = useConfirm();
  const showChange = useShowChange();
  const voiding = useWrite('voidPayment');
  const name = `${describeTender(payment)} ${formatMoney(payment.amountCents)}`;
  const succeeded = payment.status === 'succeeded';
  const isHersToVoid = succeeded && !payment.viaGateway;
  const obstacle = isHersToVoid && voidObstacle(order, payment);

  async function askAndVoid(): Promise<void> {
    const message = voidingMeans(order, payment, dates.date);
    if (await confirm({ title: `Void ${name}?`, message, confirmLabel: 'Void payment', destructive: true })) {
      voiding.run({ params: { id: order.id, paymentId: payment.id } }, showChange('Payment voided'));
    }
  }

  const remarks = [dates.dateTime(payment.at), payment.failure, obstacle && `Cannot be voided: ${obstacle}`];
  return (
    <ListRow
      title={describeTender(payment)}
      subtitle={remarks.filter(Boolean).join('\n')}
      badges={badgesOf(payment)}
      figure={formatMoney(payment.amountCents)}
      figureTone={succeeded ? undefined : 'neutral'}
      below={payment.status === 'pending' && <CancelPaymentButton payment={payment} />}
      trailing={
        isHersToVoid &&
        !obstacle && (
          <Button
            compact
            destructive
            variant="text"
            label="Void"
            accessibilityLabel={`Void ${name}`}
            loading={voiding.busy}
            onPress={() => void askAndVoid()}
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
              <RefundRow key={refund.id} order={order} refund={refund} />
            ))}
        </Fragment>
      ))}
    </Card>
  );
}
