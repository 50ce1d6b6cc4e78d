import { formatMoney } from '@direct-sales/domain';
import { TotalsFooter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { ProfitLines } from './components/ProfitLines';
import { ChooseAParty, ScopePicker } from './components/ScopePicker';
import { useScope } from './scope';

export function ProfitScreen({ route, navigation }: ScreenProps<'Profit'>): ReactElement {
  const { scope, query, change } = useScope('month', route.params);
  const profit = useRead('getProfit', query && { query });
  const netCents = query ? profit.data?.netCents : undefined;
  const addExpense = (): void => navigation.push('ExpenseEditor', { partyId: query?.partyId });

  return (
    <Screen
      title="Profit"
      actions={[{ icon: 'plus', label: 'New expense', onPress: addExpense }]}
      toolbar={<ScopePicker scope={scope} onChange={change} />}
      footer={
        netCents !== undefined && (
          <TotalsFooter label="Net profit" value={formatMoney(netCents)} tone={netCents < 0 ? 'danger' : 'success'} />
        )
      }
    >
      {query ? (
        <Loaded read={profit}>{(data) => <ProfitLines profit={data} query={query} />}</Loaded>
      ) : (
        <ChooseAParty />
      )}
    </Screen>
  );
}
