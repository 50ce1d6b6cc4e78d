import type { CatalogItem, InventoryItem } from '@direct-sales/contract';
import { callRoute } from '../api/call';
import type { AppThunk } from '../thunk';
import { clock, selectShop } from './hooks';
import { localRows } from './lists';

/** The products with a barcode or SKU. One that the copy lacks may just have been added, so the server is asked too. */
export function findByCode(code: string): AppThunk<Promise<CatalogItem[]>> {
  return async (dispatch, getState) => {
    const shop = selectShop(getState());
    const held = (shop && localRows(shop, 'listProducts', { code }, Infinity, dispatch(clock()))) ?? [];
    if (held.length > 0 || (shop && getState().connection.offline)) return held as CatalogItem[];
    return (await dispatch(callRoute('listProducts', { query: { code } }))).items;
  };
}

export function findInventoryItem(product: CatalogItem): AppThunk<Promise<InventoryItem>> {
  return async (dispatch, getState) =>
    selectShop(getState())?.inventoryItem(product) ??
    dispatch(callRoute('getInventoryItem', { params: { productId: product.id } }));
}
