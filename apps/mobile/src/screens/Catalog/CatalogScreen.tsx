import type { CatalogItem } from '@direct-sales/contract';
import { formatMoney, type ProductSource } from '@direct-sales/domain';
import { Button, ListRow, SearchField, SegmentedFilter, useActionSheet, useSelection } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, ScanSheet, Screen } from '../../components';
import { useProductLookup, useSearch } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useEveryRow, usePages, useShowError } from '../../store';
import { availability } from '../../components/products/availability';
import { FamilyRow, priceFrom, productHeading } from '../../components/products/FamilyRow';
import { useCategoryFilter } from '../../components/products/use-category-filter';
import { useFamilies } from '../../components/products/use-families';
import { useProductActions } from '../../components/products/use-product-actions';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'corporate', label: 'Corporate' },
  { value: 'custom', label: 'Custom' },
  { value: 'bundle', label: 'Bundles' },
] as const;

const EMPTY = {
  all: { title: 'No products yet', message: 'Import your company’s price list, or add products of your own.' },
  corporate: { title: 'No corporate products yet', message: 'They come from your company’s price list.' },
  custom: { title: 'No custom products yet', message: 'Add what you make, or buy from someone else.' },
  bundle: { title: 'No bundles yet', message: 'Sell several items as one, at a price of its own.' },
};

export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>): ReactElement {
  const showActions = useActionSheet();
  const lookUp = useProductLookup();
  const { q, field } = useSearch();
  const [filter, setFilter] = useState<ProductSource | 'all'>('all');
  const [scanning, setScanning] = useState(false);
  const source = filter === 'all' ? undefined : filter;
  const categories = useCategoryFilter(q);
  const query = { q, source, ...categories.query };
  const products = usePages('listProducts', { query });
  const rows = useFamilies(products.data, ({ id }) => id, q ? 'unfolded' : 'folded');
  const everything = useEveryRow('listProducts', query);
  const selection = useSelection({ keyOf: (product: CatalogItem) => product.id, everything, onError: useShowError() });
  const selected = selection.items;
  const { actions, sheet } = useProductActions(selected ?? [], selection.clear);

  function open(product: CatalogItem | undefined): void {
    if (!product) return;
    setScanning(false);
    navigation.navigate('ProductDetail', { productId: product.id });
  }

  const addProduct = {
    icon: 'tag-plus-outline',
    label: 'Add a product',
    onPress: () => navigation.navigate('ProductEditor'),
  } as const;
  const addBundle = {
    icon: 'gift-outline',
    label: 'Add a bundle',
    onPress: () => navigation.navigate('ProductEditor', { bundle: true }),
  } as const;
  const importList = {
    icon: 'file-import-outline',
    label: 'Import a price list',
    onPress: () => navigation.navigate('Import', { kind: 'products' }),
  } as const;
  return (
    <Screen
      title="Catalog"
      body="plain"
      actions={[
        {
          icon: 'plus',
          label: 'Add to the catalog',
          onPress: () => showActions({ actions: [addProduct, addBundle, importList] }),
        },
      ]}
      menu={[{ icon: 'checkbox-multiple-marked-outline', label: 'Select several', onPress: selection.start }]}
      selection={selection.bar}
      footer={
        selected && (
          <Button label="Change these" disabled={selected.length === 0} onPress={() => showActions({ actions })} />
        )
      }
      toolbar={
        <>
          <SearchField
            label="Search the catalog"
            placeholder="Name, SKU or barcode"
            {...field}
            action={{ icon: 'barcode-scan', label: 'Scan a barcode', onPress: () => setScanning(true) }}
          />
          <SegmentedFilter label="Kind" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        pages={{ ...products, data: rows }}
        header={categories.tiles}
        keyOf={(row) => row.key}
        renderItem={(row) =>
          row.family ? (
            <FamilyRow
              family={row.family}
              figure={priceFrom(row.family.members.map(({ priceCents }) => priceCents))}
              {...selection.rowOfMany(row.family.members, row.family.toggle)}
            />
          ) : (
            <ListRow
              {...productHeading(row.item, row.inFamily)}
              subtitle={[row.item.sku, row.item.discontinued && 'Discontinued'].filter(Boolean).join(' · ')}
              figure={formatMoney(row.item.priceCents)}
              caption={availability(row.item)}
              {...selection.row(row.item, () => open(row.item))}
            />
          )
        }
        filtered={q !== undefined || categories.isOn}
        empty={{
          icon: 'book-open-outline',
          ...EMPTY[filter],
          ...(filter === 'bundle' ? { action: addBundle } : { action: addProduct, secondaryAction: importList }),
        }}
      />
      {sheet}
      <ScanSheet
        visible={scanning}
        onScan={(code) => void lookUp(code).then(open)}
        onClose={() => setScanning(false)}
      />
    </Screen>
  );
}
