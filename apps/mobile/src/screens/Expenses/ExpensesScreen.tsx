import type { Expense } from '@direct-sales/contract';
import { describeMiles, formatMoney, type ExpenseKind } from '@direct-sales/domain';
import { ListRow, SegmentedFilter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';
import { WaitingExpenses } from './components/WaitingExpenses';
import { KINDS } from './kinds';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'expense', label: 'Expenses' },
  { value: 'mileage', label: 'Mileage' },
  { value: 'income', label: 'Income' },
] as const;

function ExpenseRow({ expense, onPress }: { expense: Expense; onPress: () => void }): ReactElement {
  const { kind, category, amountCents, miles, note, receiptUrl } = expense;
  const isIncome = kind === 'income';
  return (
    <ListRow
      icon={KINDS[kind].icon}
      title={category}
      subtitle={[miles && describeMiles(miles), note].filter(Boolean).join(' · ')}
      subtitleLines={2}
      figure={isIncome ? `+${formatMoney(amountCents)}` : formatMoney(amountCents)}
      figureTone={isIncome ? 'success' : undefined}
      caption={receiptUrl && 'has a receipt'}
      onPress={onPress}
    />
  );
}

export function ExpensesScreen({ navigation }: ScreenProps<'Expenses'>): ReactElement {
  const dates = useDates();
  const [filter, setFilter] = useState<ExpenseKind | 'all'>('all');
  const kind = filter === 'all' ? undefined : filter;
  const expenses = usePages('listExpenses', { query: { kind } });
  const add = {
    icon: 'plus',
    label: `New ${KINDS[kind ?? 'expense'].noun}`,
    onPress: () => navigation.navigate('ExpenseEditor', { kind }),
  } as const;

  return (
    <Screen
      title="Expenses"
      body="plain"
      actions={[add]}
      notice={<WaitingExpenses />}
      toolbar={<SegmentedFilter label="Show" options={FILTERS} value={filter} onChange={setFilter} />}
    >
      <PagedList
        pages={expenses}
        keyOf={({ id }) => id}
        sectionOf={({ on }) => dates.dayHeading(on)}
        renderItem={(expense) => (
          <ExpenseRow expense={expense} onPress={() => navigation.navigate('ExpenseEditor', { id: expense.id })} />
        )}
        empty={{
          icon: KINDS[kind ?? 'expense'].icon,
          title: 'Nothing here yet',
          message: 'Record what you spend, the miles you drive and your commissions, and your profit counts them.',
          action: { ...add, label: 'Add the first' },
        }}
      />
    </Screen>
  );
}
