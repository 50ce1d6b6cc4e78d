import type { ReportedPayment } from '@direct-sales/contract';
import { formatMoney, paymentNoteOf } from '@direct-sales/domain';
import { Button, Grow, Inline, ListRow, Text, useConfirm, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWrite } from '../../../store';

/** A customer's word that she has paid. One tap records it. */
export function ReportedPaymentRow({
  report,
  onPress,
}: {
  report: ReportedPayment;
  onPress?: () => void;
}): ReactElement {
  const { id, orderId, number, contactName, way, amountCents, balanceCents } = report;
  const navigation = useAppNavigation();
  const dates = useDates();
  const toast = useToast();
  const confirm = useConfirm();
  const recording = useWrite('recordReportedPayment');
  const dismissing = useWrite('dismissReportedPayment');
  const amount = formatMoney(amountCents);
  const excess = amountCents > balanceCents && formatMoney(amountCents - balanceCents);

  function record(): void {
    const action = onPress && { label: 'Open order', onPress: () => navigation.navigate('OrderDetail', { orderId }) };
    recording.run({ params: { id } }, ({ order, payment }) => {
      const refund = order.refunds.find(({ paymentId }) => paymentId === payment.id);
      const standing = order.paidAt ? 'Paid in full.' : `${formatMoney(order.balanceCents)} to go.`;
      toast(`${amount} recorded. ${refund ? `You owe ${formatMoney(refund.amountCents)} back.` : standing}`, {
        action,
      });
    });
  }

  async function dismiss(): Promise<void> {
    const [message, confirmLabel] =
      balanceCents > 0
        ? [
            `Your customer’s page will say that the ${amount} has not come, and ask for what is due. If it comes later, record it on the order.`,
            'Ask again',
          ]
        : ['Nothing is due on this order, so your customer is not asked again.', 'Dismiss'];
    if (await confirm({ title: 'Not received?', message, confirmLabel })) dismissing.run({ params: { id } });
  }

  return (
    <ListRow
      icon="cash-check"
      iconTone="success"
      title={contactName ?? ''}
      subtitle={`${paymentNoteOf(report)} · ${dates.dateTime(report.at)}`}
      figure={amount}
      caption={way}
      onPress={onPress}
      below={
        <Inline>
          <Grow>
            <Button
              compact
              variant="outlined"
              label="Not received"
              accessibilityLabel={`Not received: #${number}`}
              onPress={() => void dismiss()}
            />
          </Grow>
          <Grow>
            <Button compact label={`Record ${amount}`} loading={recording.busy} onPress={record} />
          </Grow>
        </Inline>
      }
    >
      {excess && (
        <Text variant="caption" tone="warning">
          {excess} more than is due. If it came, that is yours to refund.
        </Text>
      )}
    </ListRow>
  );
}
