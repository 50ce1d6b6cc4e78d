import { SegmentedFilter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen, useSearch } from '../../components';
import type { TabProps } from '../../navigation/types';
import { FulfillmentQueue } from './components/FulfillmentQueue';
import { HistoryFilters } from './components/HistoryFilters';
import { OrderHistory } from './components/OrderHistory';

const VIEWS = [
  { value: 'history', label: 'History' },
  { value: 'queue', label: 'Fulfillment queue' },
] as const;

export function OrdersScreen({ route, navigation }: TabProps<'Orders'>): ReactElement {
  const { view = 'history', status, kind } = route.params ?? {};
  const search = useSearch();
  const newSale = { icon: 'plus', label: 'New sale', onPress: () => navigation.navigate('OrderBuilder') } as const;

  return (
    <Screen
      title="Orders"
      body="plain"
      actions={[
        { icon: 'cash-clock', label: 'Balances', onPress: () => navigation.navigate('Balances') },
        { icon: 'chart-bar', label: 'Sales report', onPress: () => navigation.navigate('Sales') },
        newSale,
      ]}
      toolbar={
        <>
          <SegmentedFilter
            label="View"
            options={VIEWS}
            value={view}
            onChange={(next) => navigation.setParams({ view: next })}
          />
          {view === 'history' && (
            <HistoryFilters search={search.field} filter={{ status, kind }} onChange={navigation.setParams} />
          )}
        </>
      }
    >
      {view === 'queue' ? (
        <FulfillmentQueue create={{ ...newSale, label: 'Start a sale' }} />
      ) : (
        <OrderHistory query={{ q: search.q, status, kind }} create={{ ...newSale, label: 'Start a sale' }} />
      )}
    </Screen>
  );
}
