import type { CatalogItem } from '@direct-sales/contract';
import { MAX_QTY, sumOf } from '@direct-sales/domain';
import { SearchField, useToast } from '@direct-sales/ui-kit';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { PagedList } from '../PagedList';
import { ScanSheet } from '../ScanSheet';
import { ModalScreen } from '../Screen';
import { UnitsSheet } from '../UnitsSheet';
import { useSearch } from '../use-search';
import { FamilyRow, priceFrom } from './FamilyRow';
import { useProductLookup } from './product-search';
import { ProductPickerRow } from './ProductPickerRow';
import { useCategoryFilter } from './use-category-filter';
import { usePickerRows } from './use-picker-rows';

interface Shared {
  visible: boolean;
  title?: string;
  onClose: () => void;
  /** Leaves bundles out. */
  stocked?: boolean;
  /** Shows what she pays, in place of what she charges. */
  wholesale?: boolean;
  /** Pinned at the bottom, such as the running total and the way on. */
  footer?: ReactNode;
  /** When this changes, the picker is as if newly opened. */
  round?: string;
}

/** One tap picks a product and closes the picker. */
interface PickOne {
  onPick: (product: CatalogItem) => void;
  qtyOf?: undefined;
  onChangeQty?: undefined;
}

/** Each tap or scan adds a unit, and the picker stays open. */
interface TapToAdd {
  onPick?: undefined;
  qtyOf: (productId: string) => number;
  onChangeQty: (product: CatalogItem, qty: number) => void;
}

type ProductPickerProps = Shared & (PickOne | TapToAdd);

/** A full-screen search of her catalog, recent products first, with price and free stock. It works offline. */
export function ProductPicker(props: ProductPickerProps): ReactElement | null {
  return props.visible ? <OpenProductPicker {...props} /> : null;
}

function OpenProductPicker(props: ProductPickerProps): ReactElement {
  const { onClose, onPick, qtyOf, onChangeQty, stocked = false, round } = props;
  const navigation = useAppNavigation();
  const toast = useToast();
  const search = useSearch(round);
  const categories = useCategoryFilter(search.q, round);
  const rows = usePickerRows(search.q, stocked, categories.query, round);
  const lookUp = useProductLookup();
  const [scanning, setScanning] = useState(false);
  const [typingFor, setTypingFor] = useState<CatalogItem>();

  function choose(product: CatalogItem): void {
    if (!onPick) return onChangeQty(product, Math.min(qtyOf(product.id) + 1, MAX_QTY));
    onPick(product);
    onClose();
  }

  // A look-up takes a moment, and must then add to the quantity as it stands, not as it was.
  const latestChoose = useRef(choose);
  useEffect(() => {
    latestChoose.current = choose;
  });

  async function scan(code: string): Promise<void> {
    const product = await lookUp(code);
    if (!product) return;
    if (stocked && product.source === 'bundle') return toast('A bundle cannot be chosen here.', { tone: 'danger' });
    latestChoose.current(product);
    if (!onPick) toast(`Added ${product.name}`);
  }

  function addFirstProduct(): void {
    onClose();
    navigation.push('ProductEditor');
  }

  const priceOf = (product: CatalogItem): number | null =>
    props.wholesale ? product.wholesaleCents : product.priceCents;
  function addedOf(products: CatalogItem[]): string | undefined {
    const units = sumOf(products, ({ id }) => qtyOf?.(id) ?? 0);
    return units > 0 ? `${units} added` : undefined;
  }

  const scanAction = { icon: 'barcode-scan', label: 'Scan a barcode', onPress: () => setScanning(true) } as const;
  return (
    <ModalScreen
      visible
      title={props.title ?? (onPick ? 'Choose a product' : 'Add products')}
      onClose={onClose}
      toolbar={<SearchField key={round} label="Search products" {...search.field} action={scanAction} />}
      footer={props.footer}
    >
      <PagedList
        pages={rows}
        round={round}
        header={categories.tiles}
        keyOf={(row) => row.key}
        sectionOf={(row) => row.section}
        renderItem={(row) =>
          row.family ? (
            <FamilyRow
              family={row.family}
              figure={priceFrom(row.family.members.map(priceOf))}
              caption={addedOf(row.family.members)}
            />
          ) : (
            <ProductPickerRow
              product={row.item}
              inFamily={row.inFamily}
              priceCents={priceOf(row.item)}
              qty={qtyOf?.(row.item.id) ?? 0}
              onPress={() => choose(row.item)}
              onChangeQty={(qty) => onChangeQty?.(row.item, qty)}
              onTypeQty={() => setTypingFor(row.item)}
            />
          )
        }
        filtered={search.q !== undefined || categories.isOn}
        empty={{
          icon: 'tag-outline',
          title: 'No products yet',
          message: 'Add what you sell, and it will be here to choose.',
          action: { icon: 'plus', label: 'Add a product', onPress: addFirstProduct },
        }}
      />
      <ScanSheet visible={scanning} onScan={(code) => void scan(code)} onClose={() => setScanning(false)} />
      {typingFor && qtyOf && (
        <UnitsSheet
          title="Quantity"
          subtitle={typingFor.name}
          initial={qtyOf(typingFor.id)}
          submitLabel="Done"
          onSubmit={(qty) => {
            onChangeQty(typingFor, qty);
            setTypingFor(undefined);
          }}
          onClose={() => setTypingFor(undefined)}
        />
      )}
    </ModalScreen>
  );
}
