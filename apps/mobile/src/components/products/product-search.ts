import type { CatalogItem } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { findByCode, messageOf, useAppDispatch } from '../../store';

/** Finds the product of a scanned barcode or SKU, with or without a connection. Unless just one has it, says so. */
export function useProductLookup(): (code: string) => Promise<CatalogItem | undefined> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const refuse = (message: string): undefined => void toast(message, { tone: 'danger' });
  return (code) =>
    dispatch(findByCode(code)).then(
      ([product, other]) => {
        if (!product) return refuse(`No product has the code ${code}.`);
        if (!other) return product;
        return refuse(`${product.name} and ${other.name} both have the code ${code}. Change it on one of them.`);
      },
      (error: unknown) => refuse(messageOf(error)),
    );
}
