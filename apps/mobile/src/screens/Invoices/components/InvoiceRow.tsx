import type { Invoice } from '@direct-sales/contract';
import { formatMoney, isUnpaidInvoice } from '@direct-sales/domain';
import { ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { badgeOf } from '../invoice-status';
import { useShowInvoice } from '../use-show-invoice';

export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const show = useShowInvoice();
  const { id, number, status, paidAt, paidCents, balanceCents } = invoice;
  const when = status === 'paid' && paidAt ? `paid ${dates.date(paidAt)}` : `due ${dates.date(invoice.dueDate)}`;

  function open(): void {
    show(invoice);
    navigation.navigate('InvoiceDetail', { invoiceId: id });
  }

  return (
    <ListRow
      icon="file-document"
      title={invoice.contactName ?? ''}
      subtitle={status === 'void' ? `#${number}` : `#${number} · ${when}`}
      badges={[badgeOf(invoice)]}
      figure={formatMoney(invoice.totalCents)}
      caption={isUnpaidInvoice(status) && paidCents > 0 ? `${formatMoney(balanceCents)} due` : null}
      captionTone="warning"
      onPress={open}
    />
  );
}
