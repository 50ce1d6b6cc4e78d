import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { MoneyTakenCard } from './components/MoneyTakenCard';
import { MonthsCard } from './components/MonthsCard';
import { ProfitCard } from './components/ProfitCard';
import { SalesCard } from './components/SalesCard';
import { ChooseAParty, ScopePicker } from './components/ScopePicker';
import { useScope } from './scope';

export function SalesScreen({ route, navigation }: ScreenProps<'Sales'>): ReactElement {
  const { scope, query, change } = useScope('day', route.params);
  const takings = useRead('getTakings', query && { query });
  const netProfit = { label: 'Net profit', onPress: () => navigation.push('Profit', { view: scope.view, ...query }) };

  return (
    <Screen title="Sales" toolbar={<ScopePicker scope={scope} onChange={change} />}>
      {query ? (
        <Loaded read={takings}>
          {(data) => (
            <>
              <MoneyTakenCard takings={data} />
              <SalesCard takings={data} />
              <ProfitCard figures={data.sales} uncostedItems={data.uncostedItems} action={netProfit} />
            </>
          )}
        </Loaded>
      ) : (
        <ChooseAParty />
      )}
      {scope.view !== 'party' && !route.params?.from && (
        <MonthsCard onOpen={(from) => navigation.push('Sales', { view: 'month', from })} />
      )}
    </Screen>
  );
}
