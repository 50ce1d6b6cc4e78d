import type { CatalogItem, Page } from '@direct-sales/contract';
import type { Coupon, Fulfillment } from '@direct-sales/domain';
import { useEffect, useMemo, useState } from 'react';
import { usePages, useRead, useUser } from '../../store';
import { useDates } from '../use-dates';
import type { Cart } from './cart';
import type { Pricing } from './price-cart';

const PAGE_LIMIT = 200;

/** Today's price and free stock of some products. What is known stays known while the next answer is on its way. */
export function useCurrentProducts(productIds: readonly string[]): ReadonlyMap<string, CatalogItem | null> {
  const ids = [...new Set(productIds)].slice(0, PAGE_LIMIT).sort();
  const { data } = useRead('listProducts', ids.length ? { query: { ids: ids.join(), limit: PAGE_LIMIT } } : null);
  const [known, setKnown] = useState({
    from: undefined as Page<CatalogItem> | undefined,
    products: new Map<string, CatalogItem | null>(),
  });

  if (data && data !== known.from) {
    const products = new Map(known.products);
    for (const id of ids) products.set(id, null);
    for (const product of data.items) products.set(product.id, product);
    setKnown({ from: data, products });
  }
  return known.products;
}

function useAllCoupons(): Coupon[] | undefined {
  const { data, error, hasMore, loadMore } = usePages('listCoupons', { query: { limit: PAGE_LIMIT } });
  useEffect(() => {
    if (hasMore && !error) loadMore();
  }, [hasMore, error, loadMore]);
  return data;
}

/** Whose sale it is, and at which party. */
export interface Whose {
  contactId?: string | null;
  partyId?: string | null;
}

/** Everything beside the cart that its price depends on. */
export function usePricing(
  { lines }: Cart,
  fulfillment: Fulfillment | undefined,
  { contactId, partyId }: Whose,
): Pricing {
  const settings = useUser();
  const hasRates = settings.taxRates.length > 0;
  const contactRateId = useRead('getContact', hasRates && contactId ? { params: { id: contactId } } : null).data
    ?.taxRateId;
  const partyRateId = useRead('getParty', hasRates && partyId ? { params: { id: partyId } } : null).data?.taxRateId;
  const today = useDates().today();
  const coupons = useAllCoupons();
  const products = useCurrentProducts(
    lines.flatMap(({ product }) => [product.id, ...product.components.map((part) => part.productId)]),
  );
  return useMemo(
    () => ({ settings, today, coupons, products, fulfillment, places: { contactRateId, partyRateId } }),
    [settings, today, coupons, products, fulfillment, contactRateId, partyRateId],
  );
}
