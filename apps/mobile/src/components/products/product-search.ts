import type { CatalogItem } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { findByCode, messageOf, useAppDispatch } from '../../store';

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
