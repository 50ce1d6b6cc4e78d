import { formatMoney } from '@direct-sales/domain';
import { SegmentedFilter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { useRead } from '../../store';
import { Debtors } from './components/Debtors';
import { RefundsDue } from './components/RefundsDue';

export function BalancesScreen(): ReactElement {
  const [view, setView] = useState<'owed' | 'refunds'>('owed');
  const totals = useRead('getBalances').data;
  const withSum = (label: string, cents?: number): string => (cents ? `${label} ${formatMoney(cents)}` : label);
  const views = [
    { value: 'owed', label: withSum('Owed to you', totals?.owedCents) },
    { value: 'refunds', label: withSum('Refunds due', totals?.refundsDueCents) },
  ] as const;

  return (
    <Screen
      title="Balances"
      body="plain"
      toolbar={<SegmentedFilter label="View" options={views} value={view} onChange={setView} />}
    >
      {view === 'owed' ? <Debtors /> : <RefundsDue />}
    </Screen>
  );
}
