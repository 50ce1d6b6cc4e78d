import type { TakingsQuery } from '@direct-sales/contract';
import { countOf, formatMoney } from '@direct-sales/domain';
import { List, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useRead } from '../../store';
import { ChooseAParty, ScopePicker } from './components/ScopePicker';
import { useScope } from './scope';

const EMPTY = { icon: 'podium', title: 'No sales here', message: 'Choose another time or party.' } as const;

function Ranking({ title, of: Rows }: { title: string; of: (props: { query: TakingsQuery }) => ReactElement }) {
  const { scope, query, change } = useScope('year');
  return (
    <Screen title={title} body="plain" toolbar={<ScopePicker scope={scope} onChange={change} />}>
      {query ? <Rows query={query} /> : <ChooseAParty />}
    </Screen>
  );
}

function Products({ query }: { query: TakingsQuery }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded read={useRead('getBestSellers', { query })}>
      {({ products }) => (
        <List
          items={products}
          keyOf={({ productId }) => productId}
          empty={EMPTY}
          renderItem={({ productId, name, qty, goodsCents, deleted }) => (
            <ListRow
              title={name}
              subtitle={`${qty.toLocaleString('en-US')} sold`}
              figure={formatMoney(goodsCents)}
              chevron={!deleted}
              onPress={deleted ? undefined : () => navigation.push('ProductDetail', { productId })}
            />
          )}
        />
      )}
    </Loaded>
  );
}

function Customers({ query }: { query: TakingsQuery }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded read={useRead('getBestCustomers', { query })}>
      {({ customers }) => (
        <List
          items={customers}
          keyOf={({ contactId }) => contactId}
          empty={{ ...EMPTY, title: 'No sales to a contact here' }}
          renderItem={({ contactId, name, orders, goodsCents }) => (
            <ListRow
              chevron
              title={name}
              subtitle={countOf(orders, 'order')}
              figure={formatMoney(goodsCents)}
              onPress={() => navigation.push('ContactDetail', { contactId })}
            />
          )}
        />
      )}
    </Loaded>
  );
}

export function BestSellersScreen(): ReactElement {
  return <Ranking title="Best sellers" of={Products} />;
}

export function BestCustomersScreen(): ReactElement {
  return <Ranking title="Best customers" of={Customers} />;
}
