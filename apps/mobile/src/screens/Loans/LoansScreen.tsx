import { fold } from '@direct-sales/domain';
import { ListRow, SegmentedFilter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';
import { goodsText, loanStatus, loanTitle } from './wording';

const VIEWS = [
  { value: 'open', label: 'Who has what' },
  { value: 'all', label: 'History' },
] as const;

export function LoansScreen({ navigation }: ScreenProps<'Loans'>): ReactElement {
  const dates = useDates();
  const [view, setView] = useState<'open' | 'all'>('open');
  const open = view === 'open';
  const loans = usePages('listLoans', { query: { open: open || undefined } });
  const spellings = new Map(loans.data?.map(({ consultant }) => [fold(consultant), consultant]));
  const add = { icon: 'plus', label: 'New loan or trade', onPress: () => navigation.navigate('LoanEditor') } as const;

  return (
    <Screen
      title="Loans and trades"
      body="plain"
      actions={[add]}
      toolbar={<SegmentedFilter options={VIEWS} value={view} onChange={setView} />}
    >
      <PagedList
        pages={loans}
        keyOf={({ id }) => id}
        sectionOf={({ consultant, createdAt }) =>
          open ? (spellings.get(fold(consultant)) ?? consultant) : dates.dayHeading(createdAt)
        }
        renderItem={(loan) => {
          const goods = goodsText(loan.status === 'open' ? loan.stillOut : (loan.steps[0]?.lines ?? []));
          return (
            <ListRow
              chevron
              icon={
                loan.isTrade ? 'swap-horizontal' : loan.direction === 'lent' ? 'arrow-top-right' : 'arrow-bottom-left'
              }
              title={open ? goods : loanTitle(loan)}
              subtitle={open ? `Since ${dates.date(loan.createdAt)}` : goods}
              badges={[loanStatus(loan)]}
              onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
            />
          );
        }}
        empty={{
          icon: 'swap-horizontal',
          title: open ? 'Nothing is out on loan' : 'No loans or trades yet',
          message: 'Keep track of what you lend to, borrow from and trade with other consultants.',
          action: add,
        }}
      />
    </Screen>
  );
}
