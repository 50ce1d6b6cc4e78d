import type { ShelfValue } from '@direct-sales/contract';
import { countOf, formatMoney, shiftDay } from '@direct-sales/domain';
import { Card, Chip, DateField, Inline, List, ListRow, Stack, ValueRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, Screen, useDates } from '../../components';
import { MissingCosts } from '../../components/products/MissingCosts';
import { useAppNavigation } from '../../navigation/hooks';
import { useRead } from '../../store';
import { Figure } from './components/Figure';

export function ShelfValueScreen(): ReactElement {
  const today = useDates().today();
  const [date, setDate] = useState(today);
  const value = useRead('getShelfValue', { query: { date: date === today ? undefined : date } });
  const shortcuts = [
    { label: 'Today', day: today },
    { label: 'End of last month', day: shiftDay(`${today.slice(0, 7)}-01`, -1) },
    { label: 'End of last year', day: shiftDay(`${today.slice(0, 4)}-01-01`, -1) },
  ];

  return (
    <Screen
      title="Shelf value"
      body="plain"
      toolbar={
        <>
          <DateField label="At the end of" value={date} max={today} onChange={setDate} />
          <Inline wrap gap="xs">
            {shortcuts.map(({ label, day }) => (
              <Chip key={label} label={label} onPress={() => setDate(day)} />
            ))}
          </Inline>
        </>
      }
    >
      <Loaded read={value}>{(data) => <Worth value={data} isToday={date === today} />}</Loaded>
    </Screen>
  );
}

function Worth({ value, isToday }: { value: ShelfValue; isToday: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { costCents, retailCents, largest, itemCount } = value;
  const count = { label: 'Count the shelf', onPress: () => navigation.navigate('CountMode') };
  return (
    <List
      items={largest}
      header={
        <Stack padding="md">
          <Card>
            <Inline wrap>
              <Figure label="At cost" value={formatMoney(costCents)} />
              <Figure label="At retail" value={formatMoney(retailCents)} />
            </Inline>
            <ValueRow label="Profit if it all sells" value={formatMoney(retailCents - costCents)} />
            <ValueRow label="Unsold stock" value={`${countOf(value.qty, 'unit')} of ${countOf(itemCount, 'item')}`} />
          </Card>
          <MissingCosts count={value.uncostedItems} effect="the value at cost is too low" />
        </Stack>
      }
      keyOf={(item) => item.productId}
      sectionOf={() => (itemCount > largest.length ? `The ${largest.length} largest, by cost` : 'By cost')}
      renderItem={({ productId, ...item }) => (
        <ListRow
          title={item.name}
          subtitle={countOf(item.qty, 'unit')}
          figure={item.needsCost ? 'No cost' : formatMoney(item.costCents)}
          caption={`${formatMoney(item.retailCents)} retail`}
          onPress={() => navigation.navigate('ItemDetail', { productId })}
        />
      )}
      empty={{
        icon: 'archive-outline',
        title: isToday ? 'Nothing on the shelf' : 'Nothing on the shelf that day',
        action: isToday ? count : undefined,
      }}
    />
  );
}
