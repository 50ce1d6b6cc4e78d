import type { InventoryItem } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { useProductLookup, useShowError } from '../../components';
import type { CategoryQuery } from '../../components/products/use-category-filter';
import { useAppNavigation } from '../../navigation/hooks';
import type { InventoryFilter } from '../../navigation/params/inventory';
import { findInventoryItem, putRead, useAppDispatch } from '../../store';

export type ItemQuery = CategoryQuery & { q?: string } & Partial<Record<InventoryFilter, true>>;

export function itemQuery(q: string | undefined, filter: InventoryFilter | undefined, group: CategoryQuery): ItemQuery {
  return { q, ...(filter && { [filter]: true }), ...group };
}

/** Opens an item with what the list already knows of it, so that it shows at once during a first sync too. */
export function useOpenItem(): (item: InventoryItem) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (item) => {
    const params = { productId: item.productId };
    dispatch(putRead('getInventoryItem', { params }, item));
    navigation.navigate('ItemDetail', params);
  };
}

/** Finds the item of a scanned code, with or without a connection. Where there is none, tells her so. */
export function useItemLookup(): (code: string) => Promise<InventoryItem | undefined> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const showError = useShowError();
  const findProduct = useProductLookup();

  return async (code) => {
    const product = await findProduct(code);
    if (!product) return undefined;
    if (product.source === 'bundle') {
      toast(`${product.name} is a bundle. Its items hold the stock.`, { tone: 'danger' });
      return undefined;
    }
    return dispatch(findInventoryItem(product)).catch((error: unknown) => void showError(error));
  };
}
