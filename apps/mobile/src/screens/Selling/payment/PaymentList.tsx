import { describeTender, formatMoney, type Payment } from '@direct-sales/domain';
import { Card, Icon, ListRow, type IconName, type Tone } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

const OUTCOMES: Record<Payment['status'], { word: string; tone: Tone; icon: IconName }> = {
  succeeded: { word: 'Paid', tone: 'success', icon: 'check-circle' },
  pending: { word: 'Pending', tone: 'warning', icon: 'clock-outline' },
  failed: { word: 'Declined', tone: 'danger', icon: 'close-circle' },
  late: { word: 'Came too late', tone: 'warning', icon: 'cash-refund' },
  voided: { word: 'Voided', tone: 'neutral', icon: 'cancel' },
};

export function PaymentList({ payments }: { payments: readonly Payment[] }): ReactElement {
  return (
    <Card flush>
      {payments.map((payment) => {
        const { word, tone, icon } = OUTCOMES[payment.status];
        return (
          <ListRow
            key={payment.id}
            leading={<Icon name={icon} tone={tone} />}
            title={describeTender(payment)}
            figure={formatMoney(payment.amountCents)}
            caption={payment.status === 'failed' && payment.stopped ? 'Cancelled' : word}
            captionTone={tone}
          />
        );
      })}
    </Card>
  );
}
