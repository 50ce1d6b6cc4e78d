import type { Invoice } from '@direct-sales/contract';
import { formatMoney, isUnpaidInvoice } from '@direct-sales/domain';
import { StatusCard } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen, useDates } from '../../components';
import { CartFooter } from '../../components/cart';
import { LinesCard } from '../../components/links/LinesCard';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { ReportedPaymentsCard } from '../Requests/components/ReportedPaymentsCard';
import { DueDateField } from './components/DueDateField';
import { InvoiceMessage } from './components/InvoiceMessage';
import { RefundNotice } from './components/RefundNotice';
import { badgeOf } from './invoice-status';
import { useInvoiceActions } from './use-invoice-actions';

const WHILE_MAILING = { pollMs: 3000, pollWhile: ({ messageState }: Invoice): boolean => messageState === 'mailing' };

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const invoice = useRead('getInvoice', { params: { id: route.params.invoiceId } }, WHILE_MAILING);
  return (
    <Loaded read={invoice} screenTitle="Invoice">
      {(data) => <InvoiceDetail invoice={data} />}
    </Loaded>
  );
}

function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactElement {
  const { id, status, paidAt, paidCents, balanceCents, lastReminderAt, nextReminderOn } = invoice;
  const navigation = useAppNavigation();
  const dates = useDates();
  const { main, menu } = useInvoiceActions(invoice);
  const { label, tone } = badgeOf(invoice);
  const unpaid = isUnpaidInvoice(status);
  const edit = () => navigation.navigate('InvoiceEditor', { invoiceId: id });

  return (
    <Screen
      title={`Invoice #${invoice.number}`}
      actions={unpaid || status === 'draft' ? [{ icon: 'pencil-outline', label: 'Edit', onPress: edit }] : []}
      menu={menu}
      footer={<CartFooter totals={invoice} action={main} />}
    >
      <StatusCard
        title={invoice.contactName ?? ''}
        status={label}
        tone={tone}
        lines={[
          status === 'paid' && paidAt ? `Paid ${dates.date(paidAt)}` : `Due ${dates.date(invoice.dueDate)}`,
          paidCents > 0 && balanceCents > 0 && `${formatMoney(paidCents)} paid, ${formatMoney(balanceCents)} to go`,
          unpaid && lastReminderAt && `Last reminder ${dates.date(lastReminderAt)}`,
          nextReminderOn &&
            (nextReminderOn < dates.today()
              ? 'Reminders wait for a payment to be confirmed'
              : `Next reminder ${dates.date(nextReminderOn)}`),
        ]}
      />
      <RefundNotice invoice={invoice} />
      <ReportedPaymentsCard orderId={invoice.orderId} />
      {unpaid && <InvoiceMessage invoice={invoice} />}
      <LinesCard lines={invoice.lines} />
      {(unpaid || status === 'draft') && <DueDateField invoice={invoice} />}
    </Screen>
  );
}
