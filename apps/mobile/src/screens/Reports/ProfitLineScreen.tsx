import type { ProfitEntry } from '@direct-sales/contract';
import { formatMoney, PROFIT_LABELS, profitLineSchema } from '@direct-sales/domain';
import { ListRow, TotalsFooter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages, useRead } from '../../store';

export function ProfitLineScreen({ route, navigation }: ScreenProps<'ProfitLine'>): ReactElement {
  const dates = useDates();
  const { from, to, partyId } = route.params;
  const line = profitLineSchema.catch('goods').parse(route.params.line);
  const entries = usePages('listProfitEntries', { query: { line, from, to, partyId } });
  const cents = useRead('getProfit', { query: { from, to, partyId } }).data?.lines[line];

  function open({ kind, id }: NonNullable<ProfitEntry['source']>): void {
    if (kind === 'order') navigation.push('OrderDetail', { orderId: id });
    if (kind === 'item') navigation.push('ItemDetail', { productId: id });
    if (kind === 'expense') navigation.push('ExpenseEditor', { id });
    if (kind === 'loan') navigation.push('LoanDetail', { loanId: id });
  }

  return (
    <Screen
      title={PROFIT_LABELS[line]}
      subtitle={from && to ? [...new Set([from, to])].map(dates.date).join(' – ') : partyId && 'At this party'}
      body="plain"
      footer={cents !== undefined && <TotalsFooter label="Total" value={formatMoney(cents)} />}
    >
      <PagedList
        pages={entries}
        keyOf={({ id }) => id}
        sectionOf={({ on }) => dates.dayHeading(on)}
        renderItem={({ title, detail, cents, source }) => (
          <ListRow
            title={title}
            subtitle={detail}
            figure={formatMoney(cents)}
            chevron={source !== null}
            onPress={source ? () => open(source) : undefined}
          />
        )}
        empty={{ icon: 'text-box-outline', title: 'Nothing here', message: 'Go back to choose another time or party.' }}
      />
    </Screen>
  );
}
