import type { CatalogItem } from '@direct-sales/contract';
import { formatMoney, type ProductSource } from '@direct-sales/domain';
import { ListRow, SearchField, SegmentedFilter, useActionSheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, ProductPicture, ScanSheet, Screen } from '../../components';
import { useProductLookup, useSearch } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';
import { availability } from '../../components/products/availability';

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
  const products = usePages('listProducts', { query: { q, source } });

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
        pages={products}
        keyOf={(product) => product.id}
        renderItem={(product) => (
          <ListRow
            leading={<ProductPicture product={product} />}
            title={product.name}
            subtitle={[product.sku, product.discontinued && 'Discontinued'].filter(Boolean).join(' · ')}
            figure={formatMoney(product.priceCents)}
            caption={availability(product)}
            onPress={() => open(product)}
          />
        )}
        filtered={q !== undefined}
        empty={{
          icon: 'book-open-outline',
          ...EMPTY[filter],
          ...(filter === 'bundle' ? { action: addBundle } : { action: addProduct, secondaryAction: importList }),
        }}
      />
      <ScanSheet
        visible={scanning}
        onScan={(code) => void lookUp(code).then(open)}
        onClose={() => setScanning(false)}
      />
    </Screen>
  );
}
