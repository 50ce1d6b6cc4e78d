import { countOf, formatMoney } from '@direct-sales/domain';
import { List, ListRow, TotalsFooter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen, useDates } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';

const TITLE = 'Not selling';

export function SlowStockScreen({ navigation }: ScreenProps<'SlowStock'>): ReactElement {
  const dates = useDates();
  return (
    <Loaded read={useRead('getSlowStock')} screenTitle={TITLE}>
      {({ days, items, itemCount, costCents }) => (
        <Screen
          title={TITLE}
          subtitle={`No sale in ${days} days`}
          body="plain"
          footer={
            itemCount > 0 && (
              <TotalsFooter
                label="Tied up, at cost"
                caption={countOf(itemCount, 'item') + (itemCount > items.length ? `, ${items.length} shown` : '')}
                value={formatMoney(costCents)}
              />
            )
          }
        >
          <List
            items={items}
            keyOf={({ productId }) => productId}
            renderItem={({ productId, name, qty, costCents, lastSoldOn }) => (
              <ListRow
                chevron
                title={name}
                subtitle={lastSoldOn ? `Last sold ${dates.date(lastSoldOn)}` : 'Never sold from stock'}
                figure={costCents === null ? 'No cost' : formatMoney(costCents)}
                caption={countOf(qty, 'unit')}
                onPress={() => navigation.push('ItemDetail', { productId })}
              />
            )}
            empty={{
              icon: 'check-circle-outline',
              title: 'Nothing is sitting',
              message: `An item shows here once you have had it for ${days} days without selling one.`,
            }}
          />
        </Screen>
      )}
    </Loaded>
  );
}
