import type { InventoryItem } from '@direct-sales/contract';
import { Button, Grow, Inline, Notice, Stack } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, PagedList, Screen, useDates } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, usePages, useRead } from '../../store';
import { makeCount } from '../../store/counts/thunks';
import { AddToCartSheet } from '../Wholesale/components/AddToCartSheet';
import { AdjustSheet } from './components/AdjustSheet';
import { CostSheet } from './components/CostSheet';
import { CountNotices } from './components/CountNotices';
import { CountSheet } from './components/CountSheet';
import { InsightCard } from './components/InsightCard';
import { ItemSummary } from './components/ItemSummary';
import { ItemTies } from './components/ItemTies';
import { MinimumSheet } from './components/MinimumSheet';
import { MoveRow } from './components/MoveRow';
import { useSaveCounts } from './use-counts';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  const item = useRead('getInventoryItem', { params: { productId: route.params.productId } });
  return (
    <Loaded read={item} screenTitle="Item">
      {(data) => <ItemDetail item={data} />}
    </Loaded>
  );
}

function ItemDetail({ item }: { item: InventoryItem }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const dates = useDates();
  const saveCounts = useSaveCounts();
  const { productId } = item;
  const moves = usePages('listStockMoves', { query: { productId } });
  const [sheet, setSheet] = useState<'count' | 'adjust' | 'minimum' | 'cost' | 'order'>();
  const close = (): void => setSheet(undefined);

  function count(counted: number): void {
    saveCounts([dispatch(makeCount(item, counted))]);
    close();
  }

  return (
    <Screen
      title="Item"
      body="plain"
      actions={[
        { icon: 'cart-arrow-down', label: 'Add to wholesale cart', onPress: () => setSheet('order') },
        {
          icon: 'tag-outline',
          label: 'Product details',
          onPress: () => navigation.navigate('ProductDetail', { productId }),
        },
      ]}
      notice={<CountNotices productId={productId} />}
      footer={
        <Inline>
          <Grow>
            <Button variant="outlined" icon="plus-minus-variant" label="Adjust" onPress={() => setSheet('adjust')} />
          </Grow>
          <Grow>
            <Button icon="clipboard-check-outline" label="Count" onPress={() => setSheet('count')} />
          </Grow>
        </Inline>
      }
    >
      <PagedList
        pages={moves}
        header={
          <Stack padding="md">
            <ItemSummary item={item} onSetMinimum={() => setSheet('minimum')} onSetCost={() => setSheet('cost')} />
            {item.needsCost && (
              <Notice
                tone="warning"
                message="This item has no cost, so your profit and shelf value are off."
                action={{ label: 'Enter cost', onPress: () => setSheet('cost') }}
              />
            )}
            <ItemTies item={item} />
            {moves.data?.length !== 0 && <InsightCard item={item} />}
          </Stack>
        }
        keyOf={(move) => move.id}
        sectionOf={(move) => dates.dayHeading(move.at)}
        renderItem={(move) => <MoveRow move={move} />}
        empty={{
          icon: 'history',
          title: 'No history yet',
          message: 'Count what you have, and every change shows here.',
        }}
      />
      {sheet === 'count' && <CountSheet item={item} submitLabel="Save" onCount={count} onClose={close} />}
      {sheet === 'adjust' && <AdjustSheet item={item} onClose={close} />}
      {sheet === 'minimum' && <MinimumSheet items={[item]} onClose={close} />}
      {sheet === 'cost' && <CostSheet item={item} onClose={close} />}
      {sheet === 'order' && <AddToCartSheet productId={productId} name={item.name} offerCart onClose={close} />}
    </Screen>
  );
}
