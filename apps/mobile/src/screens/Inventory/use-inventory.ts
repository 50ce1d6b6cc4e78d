import type { InventoryItem } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { matchingProducts, useProductLookup, useShowError } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { InventoryFilter } from '../../navigation/params/inventory';
import { callRoute, putRead, savedRows, useAppDispatch, usePages, type Pages } from '../../store';

/** The server's filters, for the rows that are saved on the phone. */
const FILTERS: Record<InventoryFilter, (item: InventoryItem) => boolean> = {
  kept: (item) => item.qty !== 0 || item.minQty > 0,
  low: (item) => item.qty < item.minQty,
  owed: (item) => item.owed > 0,
  needsCost: (item) => item.needsCost,
  out: (item) => item.qty <= 0,
};

export function useInventory(q: string | undefined, filter?: InventoryFilter): Pages<InventoryItem> {
  return usePages(
    'listInventory',
    { query: { q, ...(filter && { [filter]: true }) } },
    { offline: (saved) => matchingProducts(filter ? saved.filter(FILTERS[filter]) : saved, q) },
  );
}

/** Opens an item with what the list already knows of it, so that it shows at once, and offline. */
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
    const saved = dispatch(savedRows('listInventory')).find(({ productId }) => productId === product.id);
    if (saved && dispatch((_, getState) => getState().connection.offline)) return saved;
    return dispatch(callRoute('getInventoryItem', { params: { productId: product.id } })).catch((error: unknown) => {
      if (!saved) showError(error);
      return saved;
    });
  };
}
