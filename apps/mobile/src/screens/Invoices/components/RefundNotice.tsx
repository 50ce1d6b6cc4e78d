import type { Invoice } from '@direct-sales/contract';
import { formatMoney, sumOf } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';

export function RefundNotice({
  invoice: { refunds, orderId, contactName },
}: {
  invoice: Invoice;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const allCents = sumOf(refunds, ({ amountCents }) => amountCents);
  const owedCents = sumOf(refunds, ({ status, amountCents }) => (status === 'succeeded' ? 0 : amountCents));
  if (allCents === 0) return null;
  if (owedCents === 0) return <Notice message={`${formatMoney(allCents)} was refunded to ${contactName}.`} />;
  return (
    <Notice
      tone="warning"
      message={`${formatMoney(owedCents)} is still to be refunded to ${contactName}.`}
      action={{ label: 'See refund', onPress: () => navigation.navigate('OrderDetail', { orderId }) }}
    />
  );
}
