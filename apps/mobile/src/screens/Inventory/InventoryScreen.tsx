import type { InventoryItem } from '@direct-sales/contract';
import { Button, SearchField, SegmentedFilter, useSelection } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, ScanSheet, Screen, useSearch, useShowError } from '../../components';
import type { TabProps } from '../../navigation/types';
import { CostSheet } from './components/CostSheet';
import { CountNotices } from './components/CountNotices';
import { InventoryRow } from './components/InventoryRow';
import { MinimumSheet } from './components/MinimumSheet';
import { useEveryItem } from './use-every-item';
import { useInventory, useItemLookup, useOpenItem } from './use-inventory';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'kept', label: 'Stocked' },
  { value: 'low', label: 'Low stock' },
  { value: 'owed', label: 'Owed' },
  { value: 'out', label: 'Out' },
] as const;
/** Offered only while it is chosen, since most days there is nothing under it. */
const NEEDS_COST = { value: 'needsCost', label: 'Needs cost' } as const;

const NONE = {
  kept: 'Nothing has stock or a minimum yet',
  low: 'Nothing is below its minimum',
  owed: 'Nothing is owed',
  out: 'Nothing is out of stock',
  needsCost: 'All that you stock or have sold has a cost',
};

export function InventoryScreen({ navigation, route }: TabProps<'Inventory'>): ReactElement {
  const filter = route.params?.filter;
  const search = useSearch();
  const items = useInventory(search.q, filter);
  const openItem = useOpenItem();
  const lookUp = useItemLookup();
  const [sheet, setSheet] = useState<'scan' | 'minimum'>();
  const [costing, setCosting] = useState<InventoryItem>();
  const everything = useEveryItem(search.q, filter);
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
    setSheet(undefined);
    openItem(item);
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
      actions={[
        { icon: 'clipboard-check-outline', label: 'Count the shelf', onPress: () => navigation.navigate('CountMode') },
        add,
      ]}
      menu={[
        { icon: 'cart-outline', label: 'Wholesale cart', onPress: () => navigation.navigate('WholesaleCart') },
        { icon: 'checkbox-multiple-marked-outline', label: 'Set many minimums', onPress: selection.start },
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
            action={{ icon: 'barcode-scan', label: 'Scan a barcode', onPress: () => setSheet('scan') }}
          />
          <SegmentedFilter
            label="Stock"
            options={filter === 'needsCost' ? [FILTERS[0], NEEDS_COST] : FILTERS}
            value={filter ?? 'all'}
            onChange={(value) => navigation.setParams({ filter: value === 'all' ? undefined : value })}
          />
        </>
      }
      footer={
        selected && <Button label="Set minimum" disabled={selected.length === 0} onPress={() => setSheet('minimum')} />
      }
    >
      <PagedList
        pages={items}
        keyOf={(item) => item.productId}
        renderItem={(item) => <InventoryRow item={item} {...selection.row(item, () => open(item))} />}
        filtered={search.q !== undefined}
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
      <ScanSheet visible={sheet === 'scan'} onScan={(code) => void scan(code)} onClose={() => setSheet(undefined)} />
      {sheet === 'minimum' && selected && (
        <MinimumSheet items={selected} onSaved={selection.clear} onClose={() => setSheet(undefined)} />
      )}
      {costing && <CostSheet item={costing} onClose={() => setCosting(undefined)} />}
    </Screen>
  );
}
