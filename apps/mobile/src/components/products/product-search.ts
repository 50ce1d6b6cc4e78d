import type { CatalogItem } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { findByCode, messageOf, useAppDispatch } from '../../store';

/** Finds the product of a scanned barcode or SKU, with or without a connection. Unless just one has it, says so. */
export function useProductLookup(): (code: string) => Promise<CatalogItem | undefined> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return async (code) => {
    try {
      const [product, other] = await dispatch(findByCode(code));
      if (product && !other) return product;
      const both = `${product?.name} and ${other?.name} both have the code ${code}. Change it on one of them.`;
      toast(product ? both : `No product has the code ${code}.`, { tone: 'danger' });
      return undefined;
    } catch (error) {
      toast(messageOf(error), { tone: 'danger' });
      return undefined;
    }
  };
}
