import type { InventoryItem } from '@direct-sales/contract';
import { Button, SearchField, SegmentedFilter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, ScanSheet, Screen, useSearch } from '../../components';
import type { TabProps } from '../../navigation/types';
import { CountNotices } from './components/CountNotices';
import { InventoryRow } from './components/InventoryRow';
import { MinimumSheet } from './components/MinimumSheet';
import { useInventory, useItemLookup, useOpenItem } from './use-inventory';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'kept', label: 'Stocked' },
  { value: 'low', label: 'Low stock' },
  { value: 'owed', label: 'Owed' },
  { value: 'out', label: 'Out' },
] as const;

const NONE = {
  kept: 'Nothing has stock or a minimum yet',
  low: 'Nothing is below its minimum',
  owed: 'Nothing is owed',
  out: 'Nothing is out of stock',
};

export function InventoryScreen({ navigation, route }: TabProps<'Inventory'>): ReactElement {
  const filter = route.params?.filter;
  const search = useSearch();
  const items = useInventory(search.q, filter);
  const openItem = useOpenItem();
  const lookUp = useItemLookup();
  const [sheet, setSheet] = useState<'scan' | 'minimum'>();
  const [selected, setSelected] = useState<InventoryItem[] | null>(null);
  const isSelected = (item: InventoryItem): boolean | undefined =>
    selected?.some(({ productId }) => productId === item.productId);

  function toggle(item: InventoryItem): void {
    const others = (selected ?? []).filter(({ productId }) => productId !== item.productId);
    setSelected(isSelected(item) ? others : [...others, item]);
  }

  function selectAll(): void {
    setSelected([...(selected ?? []), ...(items.data ?? []).filter((item) => !isSelected(item))]);
  }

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
        { icon: 'checkbox-multiple-marked-outline', label: 'Set many minimums', onPress: () => setSelected([]) },
        { icon: 'cash-multiple', label: 'Shelf value', onPress: () => navigation.navigate('ShelfValue') },
        { icon: 'book-open-outline', label: 'Catalog', onPress: () => navigation.navigate('Catalog') },
        { icon: 'file-import-outline', ...importList },
      ]}
      selection={
        selected
          ? {
              count: selected.length,
              onClear: () => setSelected(null),
              actions: [{ icon: 'select-all', label: 'Select all shown', onPress: selectAll }],
            }
          : undefined
      }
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
            options={FILTERS}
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
        renderItem={(item) => (
          <InventoryRow
            item={item}
            selected={isSelected(item)}
            onPress={() => (selected ? toggle(item) : openItem(item))}
            onLongPress={() => toggle(item)}
          />
        )}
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
        <MinimumSheet items={selected} onSaved={() => setSelected(null)} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}
