import type { ReportedPayment } from '@direct-sales/contract';
import { formatMoney, paymentNoteOf } from '@direct-sales/domain';
import { Button, Grow, Inline, ListRow, useConfirm, useToast } from '@direct-sales/ui-kit';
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
  const { id, orderId, number, contactName, way, amountCents } = report;
  const navigation = useAppNavigation();
  const dates = useDates();
  const toast = useToast();
  const confirm = useConfirm();
  const recording = useWrite('recordReportedPayment');
  const dismissing = useWrite('dismissReportedPayment');
  const amount = formatMoney(amountCents);

  function record(): void {
    const action = onPress && { label: 'Open order', onPress: () => navigation.navigate('OrderDetail', { orderId }) };
    recording.run({ params: { id } }, ({ order }) =>
      toast(`${amount} recorded. ${order.paidAt ? 'Paid in full.' : `${formatMoney(order.balanceCents)} to go.`}`, {
        action,
      }),
    );
  }

  async function dismiss(): Promise<void> {
    const message = `Your customer’s page says that the ${amount} has not come, and asks for it again. If it comes later, record it on the order.`;
    if (await confirm({ title: 'Not received?', message, confirmLabel: 'Ask again' }))
      dismissing.run({ params: { id } });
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
    />
  );
}
