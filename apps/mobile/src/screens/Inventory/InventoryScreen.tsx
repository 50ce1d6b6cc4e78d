import type { InventoryItem } from '@direct-sales/contract';
import { SearchField, SegmentedFilter, useActionSheet, useSelection } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, ScanSheet, Screen, useSearch, useShowError } from '../../components';
import { useCategoryFilter } from '../../components/products/use-category-filter';
import { useFamilies } from '../../components/products/use-families';
import type { TabProps } from '../../navigation/types';
import { useEveryRow, usePages } from '../../store';
import { CostSheet } from './components/CostSheet';
import { CountNotices } from './components/CountNotices';
import { InventoryFamilyRow, InventoryRow } from './components/InventoryRow';
import { SelectionFooter } from './components/SelectionFooter';
import { itemQuery, useItemLookup, useOpenItem } from './use-inventory';
import { SORTS, useSortedItems, type Sort } from './use-sorted-items';
import { waitingName } from './wording';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'kept', label: 'Stocked' },
  { value: 'low', label: 'Low stock' },
  { value: 'owed', label: 'Owed' },
  { value: 'out', label: 'Out' },
  { value: 'clearance', label: 'Clearance' },
] as const;
/** Offered only while it is chosen, since most days there is nothing under it. */
const NEEDS_COST = { value: 'needsCost', label: 'Needs cost' } as const;

const NONE = {
  kept: 'Nothing has stock or a minimum yet',
  low: 'Nothing is below its minimum',
  owed: 'Nothing is owed',
  out: 'Nothing is out of stock',
  clearance: 'Nothing discontinued is left on your shelf',
  needsCost: 'All that you stock or have sold has a cost',
};

export function InventoryScreen({ navigation, route }: TabProps<'Inventory'>): ReactElement {
  const filter = route.params?.filter;
  const search = useSearch();
  const showActions = useActionSheet();
  const categories = useCategoryFilter(search.q);
  const [sort, setSort] = useState<Sort>('name');
  const query = itemQuery(search.q, filter, categories.query);
  const { pages, rankOf } = useSortedItems(query, sort);
  // Each shade has a rank of its own, so only the list by name keeps them together.
  const rows = useFamilies(
    pages.data,
    ({ productId }) => productId,
    sort !== 'name' ? 'apart' : search.q || (filter && filter !== 'kept') ? 'unfolded' : 'folded',
  );
  const owed = usePages('listOwedUnits', filter === 'owed' ? { query: { limit: 200 } } : null).data;
  const openItem = useOpenItem();
  const lookUp = useItemLookup();
  const [scanning, setScanning] = useState(false);
  const [costing, setCosting] = useState<InventoryItem>();
  const everything = useEveryRow('listInventory', query);
  const selection = useSelection({
    keyOf: (item: InventoryItem) => item.productId,
    everything,
    onError: useShowError(),
  });
  const selected = selection.items;
  const open = filter === 'needsCost' ? setCosting : openItem;

  async function scan(code: string): Promise<void> {
    const item = await lookUp(code);
    if (!item) return;
    setScanning(false);
    openItem(item);
  }

  function waitingFor({ productId }: InventoryItem): string | undefined {
    const names = new Set(owed?.filter((units) => units.productId === productId).map(waitingName));
    return names.size > 0 ? `For ${[...names].join(', ')}` : undefined;
  }

  function askSort(): void {
    const actions = (Object.keys(SORTS) as Sort[]).map((value) => ({
      icon: value === sort ? ('radiobox-marked' as const) : ('radiobox-blank' as const),
      label: SORTS[value],
      onPress: () => setSort(value),
    }));
    showActions({ title: 'Sort by', actions });
  }

  const add = { icon: 'plus', label: 'New product', onPress: () => navigation.navigate('ProductEditor') } as const;
  const importList = {
    label: 'Import a price list',
    onPress: () => navigation.navigate('Import', { kind: 'products' }),
  };
  return (
    <Screen
      title="Inventory"
      body="plain"
      subtitle={sort === 'name' ? undefined : `By ${SORTS[sort].toLowerCase()}`}
      actions={[
        { icon: 'sort', label: 'Sort', onPress: askSort },
        { icon: 'clipboard-check-outline', label: 'Count the shelf', onPress: () => navigation.navigate('CountMode') },
        add,
      ]}
      menu={[
        { icon: 'cart-outline', label: 'Wholesale cart', onPress: () => navigation.navigate('WholesaleCart') },
        { icon: 'checkbox-multiple-marked-outline', label: 'Select several', onPress: selection.start },
        { icon: 'tray-arrow-up', label: 'Take off the shelf', onPress: () => navigation.navigate('TakeOff') },
        { icon: 'swap-horizontal', label: 'Loans and trades', onPress: () => navigation.navigate('Loans') },
        {
          icon: 'currency-usd-off',
          label: 'Items with no cost',
          onPress: () => navigation.setParams({ filter: 'needsCost' }),
        },
        { icon: 'cash-multiple', label: 'Shelf value', onPress: () => navigation.navigate('ShelfValue') },
        { icon: 'book-open-outline', label: 'Catalog', onPress: () => navigation.navigate('Catalog') },
        { icon: 'file-import-outline', ...importList },
      ]}
      selection={selection.bar}
      notice={<CountNotices />}
      toolbar={
        <>
          <SearchField
            label="Search inventory"
            placeholder="Name, SKU or barcode"
            {...search.field}
            action={{ icon: 'barcode-scan', label: 'Scan a barcode', onPress: () => setScanning(true) }}
          />
          <SegmentedFilter
            label="Stock"
            options={filter === 'needsCost' ? [FILTERS[0], NEEDS_COST] : FILTERS}
            value={filter ?? 'all'}
            onChange={(value) => navigation.setParams({ filter: value === 'all' ? undefined : value })}
          />
        </>
      }
      footer={selected && <SelectionFooter items={selected} onDone={selection.clear} />}
    >
      <PagedList
        pages={{ ...pages, data: rows }}
        header={categories.tiles}
        keyOf={(row) => row.key}
        renderItem={({ family, item, inFamily }) =>
          family ? (
            <InventoryFamilyRow family={family} {...selection.rowOfMany(family.members, family.toggle)} />
          ) : (
            <InventoryRow
              {...{ item, inFamily }}
              notes={[rankOf(item), waitingFor(item)]}
              {...selection.row(item, () => open(item))}
            />
          )
        }
        filtered={search.q !== undefined || categories.isOn}
        empty={
          filter
            ? { icon: 'check-circle-outline', tone: 'success', title: NONE[filter] }
            : {
                icon: 'archive-outline',
                title: 'No products yet',
                message: 'Add what you sell, or bring in your spreadsheet. Stock then follows every sale and delivery.',
                action: { ...add, label: 'Add a product' },
                secondaryAction: importList,
              }
        }
      />
      <ScanSheet visible={scanning} onScan={(code) => void scan(code)} onClose={() => setScanning(false)} />
      {costing && <CostSheet item={costing} onClose={() => setCosting(undefined)} />}
    </Screen>
  );
}
