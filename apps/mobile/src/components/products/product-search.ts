import { ApiError } from '@direct-sales/api-client';
import type { CatalogItem } from '@direct-sales/contract';
import { hasCode } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { callRoute, messageOf, savedRows, useAppDispatch } from '../../store';
import type { AppThunk } from '../../store/thunk';
import { matchingRows } from '../matching-rows';

interface Coded {
  name: string;
  sku: string;
  barcode: string | null;
}

/** Searches saved products or inventory items by name, SKU or barcode. */
export function matchingProducts<Row extends Coded>(rows: readonly Row[], q: string | undefined): Row[] {
  return matchingRows(rows, q, ({ sku, barcode }) => [sku, barcode]);
}

function findByCode(code: string): AppThunk<Promise<CatalogItem | undefined>> {
  return async (dispatch, getState) => {
    try {
      if (!getState().connection.offline)
        return (await dispatch(callRoute('listProducts', { query: { code } }))).items[0];
    } catch (error) {
      if (!(error instanceof ApiError && error.isOffline)) throw error;
    }
    return dispatch(savedRows('listProducts')).find((product) => hasCode(product, code));
  };
}

/** Finds the product of a scanned barcode or SKU, with or without a connection. Where there is none, tells her so. */
export function useProductLookup(): (code: string) => Promise<CatalogItem | undefined> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return async (code) => {
    try {
      const product = await dispatch(findByCode(code));
      if (!product) toast(`No product has the code ${code}.`, { tone: 'danger' });
      return product;
    } catch (error) {
      toast(messageOf(error), { tone: 'danger' });
      return undefined;
    }
  };
}
