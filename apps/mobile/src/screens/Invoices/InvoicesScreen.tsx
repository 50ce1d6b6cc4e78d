import type { Invoice, InvoiceQuery } from '@direct-sales/contract';
import { isUnpaidInvoice } from '@direct-sales/domain';
import { SegmentedFilter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';
import { InvoiceRow } from './components/InvoiceRow';
import { INVOICE_STATUSES } from './invoice-status';

const FILTERS = [
  { value: 'all' as const, label: 'All' },
  { value: 'unpaid' as const, label: 'Unpaid' },
  ...(['overdue', 'sent', 'draft', 'paid', 'void'] as const).map((value) => ({
    value,
    label: INVOICE_STATUSES[value].label,
  })),
];

function fits({ status }: Invoice, filter: InvoiceQuery['status']): boolean {
  return filter === 'unpaid' ? isUnpaidInvoice(status) : !filter || status === filter;
}

export function InvoicesScreen({ navigation, route }: ScreenProps<'Invoices'>): ReactElement {
  const dates = useDates();
  const status = route.params?.filter;
  const invoices = usePages(
    'listInvoices',
    { query: { status } },
    { offline: (saved) => saved.filter((invoice) => fits(invoice, status)) },
  );
  const add = { icon: 'plus', label: 'New invoice', onPress: () => navigation.navigate('InvoiceEditor') } as const;
  const empty = status
    ? { title: `No ${status} invoices`, message: 'Choose All to see the others.' }
    : { title: 'No invoices yet', message: 'Send a customer a bill to pay online. Reminders follow by themselves.' };

  return (
    <Screen
      title="Invoices"
      body="plain"
      actions={[add]}
      toolbar={
        <SegmentedFilter
          label="Status"
          options={FILTERS}
          value={status ?? 'all'}
          onChange={(filter) => navigation.setParams({ filter: filter === 'all' ? undefined : filter })}
        />
      }
    >
      <PagedList
        pages={invoices}
        keyOf={(invoice) => invoice.id}
        sectionOf={(invoice) => dates.dayHeading(invoice.createdAt)}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={{ ...empty, icon: 'file-document-outline', action: { ...add, label: 'Create an invoice' } }}
      />
    </Screen>
  );
}
