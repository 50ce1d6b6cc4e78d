import { dateField } from '@direct-sales/contract';
import { periodOf } from '@direct-sales/domain';
import { EmptyState } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { MoneyTakenCard } from './components/MoneyTakenCard';
import { MonthsCard } from './components/MonthsCard';
import { ProfitCard } from './components/ProfitCard';
import { SalesCard } from './components/SalesCard';
import { ScopePicker } from './components/ScopePicker';
import { queryOf, type Scope } from './scope';

export function TakingsScreen({ route, navigation }: ScreenProps<'Takings'>): ReactElement {
  const today = useDates().today();
  const { partyId, month } = route.params ?? {};
  const [scope, setScope] = useState<Scope>({
    view: partyId ? 'party' : month ? 'month' : 'day',
    day: dateField.safeParse(month).data ?? today,
    dates: { from: periodOf('month', today).from, to: today },
    partyId,
  });
  const change = (next: Partial<Scope>): void => setScope({ ...scope, ...next });
  const query = queryOf(scope);
  const takings = useRead('getTakings', query && { query });

  return (
    <Screen title="Takings" toolbar={<ScopePicker scope={scope} onChange={change} />}>
      {query ? (
        <Loaded read={takings}>
          {(data) => (
            <>
              <MoneyTakenCard takings={data} />
              <SalesCard takings={data} />
              <ProfitCard figures={data.sales} uncostedItems={data.uncostedItems} />
            </>
          )}
        </Loaded>
      ) : (
        <EmptyState icon="party-popper" title="Choose a party" message="You will see all that its orders brought in." />
      )}
      {scope.view !== 'party' && !month && <MonthsCard onOpen={(month) => navigation.push('Takings', { month })} />}
    </Screen>
  );
}
