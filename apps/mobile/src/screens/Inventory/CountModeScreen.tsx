import type { InventoryItem } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { Button, SearchField, SegmentedFilter, useConfirm } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, ScanSheet, Screen, useSearch } from '../../components';
import { useCategoryFilter } from '../../components/products/use-category-filter';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppDispatch, useAppSelector, usePages } from '../../store';
import { walkDiscarded, walkEntered } from '../../store/counts/slice';
import { makeCount } from '../../store/counts/thunks';
import { CountReview } from './components/CountReview';
import { CountSheet } from './components/CountSheet';
import { WalkRow } from './components/WalkRow';
import { itemQuery, useItemLookup } from './use-inventory';

/** Going from item to item never scrolls the list, so the next page is asked for this far ahead. */
const ROWS_AHEAD = 10;

const SCOPES = [
  { value: 'kept', label: 'Stocked' },
  { value: 'all', label: 'All items' },
] as const;

/** She walks the shelf with one entry an item. Entries stay on the phone until she saves or discards them. */
export function CountModeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const search = useSearch();
  const [scope, setScope] = useState<'kept' | 'all'>('kept');
  const keptOnly = scope === 'kept' && !search.q;
  const categories = useCategoryFilter(search.q);
  const items = usePages('listInventory', {
    query: itemQuery(search.q, keptOnly ? 'kept' : undefined, categories.query),
  });
  const lookUp = useItemLookup();
  const walk = useAppSelector(({ counts }) => counts.walk);
  const [counting, setCounting] = useState<InventoryItem>();
  const [scanning, setScanning] = useState(false);
  const [reviewing, setReviewing] = useState(false);
  const entered = Object.keys(walk).length;

  const rows = items.data ?? [];
  const place = rows.findIndex(({ productId }) => productId === counting?.productId);
  const next = scanning ? undefined : rows.slice(place + 1).find(({ productId }) => !walk[productId]);

  function enter(item: InventoryItem, counted: number, expected: number): void {
    dispatch(walkEntered({ ...dispatch(makeCount(item, counted)), expected }));
  }

  async function scan(code: string): Promise<void> {
    const item = await lookUp(code);
    // A package may carry a second code, whose look-up ends while she is already typing.
    setCounting((open) => open ?? item);
  }

  async function discard(): Promise<void> {
    const title = `Discard ${countOf(entered, 'entry', 'entries')}?`;
    if (await confirm({ title, confirmLabel: 'Discard', destructive: true })) dispatch(walkDiscarded());
  }

  return (
    <Screen
      title="Count the shelf"
      subtitle={entered > 0 ? `${entered} counted, not saved yet` : 'Tap an item, or scan it'}
      body="plain"
      actions={[
        {
          icon: 'trash-can-outline',
          label: 'Discard this count',
          disabled: entered === 0,
          onPress: () => void discard(),
        },
      ]}
      toolbar={
        <>
          <SearchField
            label="Search items"
            {...search.field}
            action={{ icon: 'barcode-scan', label: 'Scan a barcode', onPress: () => setScanning(true) }}
          />
          <SegmentedFilter label="Items" options={SCOPES} value={keptOnly ? 'kept' : 'all'} onChange={setScope} />
        </>
      }
      footer={<Button label="Review differences" disabled={entered === 0} onPress={() => setReviewing(true)} />}
    >
      <PagedList
        pages={items}
        header={categories.tiles}
        keyOf={(item) => item.productId}
        renderItem={(item) => (
          <WalkRow
            item={item}
            entry={walk[item.productId]}
            onPress={() => setCounting(item)}
            onMatch={(expected) => enter(item, expected, expected)}
          />
        )}
        filtered={search.q !== undefined || (categories.isOn && !keptOnly)}
        empty={{
          icon: 'clipboard-check-outline',
          title: keptOnly
            ? `Nothing is stocked ${categories.isOn ? 'in this category' : 'yet'}`
            : 'Nothing to count yet',
          action: keptOnly
            ? { label: 'Count from all items', onPress: () => setScope('all') }
            : { label: 'Add a product', onPress: () => navigation.navigate('ProductEditor') },
        }}
      />
      <ScanSheet
        visible={scanning}
        paused={counting !== undefined}
        onScan={(code) => void scan(code)}
        onClose={() => setScanning(false)}
      />
      {counting && (
        <CountSheet
          item={counting}
          initial={walk[counting.productId]?.counted}
          submitLabel={next || scanning ? 'Next' : 'Done'}
          onCount={(counted, expected) => {
            enter(counting, counted, expected);
            setCounting(next);
            if (place > rows.length - ROWS_AHEAD) items.loadMore();
          }}
          onClose={() => setCounting(undefined)}
          key={counting.productId}
        />
      )}
      {reviewing && <CountReview onSaved={navigation.goBack} onClose={() => setReviewing(false)} />}
    </Screen>
  );
}
