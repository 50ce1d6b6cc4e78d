import type { CatalogItem } from '@direct-sales/contract';
import { useState } from 'react';
import { usePages, useRead, type Pages } from '../../store';
import { matchingProducts } from './product-search';

export interface PickerRow {
  section: string;
  product: CatalogItem;
}

/** What she sold lately, and then the whole catalog; or what matches her search. */
export function usePickerRows(q: string | undefined, stocked: boolean): Pages<PickerRow> {
  const isOffered = (product: CatalogItem): boolean => !stocked || product.source !== 'bundle';
  const products = usePages(
    'listProducts',
    { query: { q, stocked: stocked || undefined } },
    { offline: (saved) => matchingProducts(saved.filter(isOffered), q) },
  );
  const recent = useRead('listRecentProducts');

  // The first recent list to arrive keeps its order while the picker is open, so no row moves from under her thumb.
  const [recentIds, setRecentIds] = useState<string[]>();
  if (!recentIds && recent.data) setRecentIds(recent.data.items.map(({ id }) => id));

  // Until a search is answered the rows stay as they are, the recent ones too.
  const [searched, setSearched] = useState(Boolean(q));
  if (!products.lagging && searched !== Boolean(q)) setSearched(Boolean(q));

  const top = searched
    ? []
    : (recentIds ?? []).flatMap((id) => recent.data?.items.find((item) => item.id === id) ?? []).filter(isOffered);
  const rest = products.data?.filter((product) => !top.some(({ id }) => id === product.id));
  const waiting = !recentIds && recent.fetching && !q;
  const rows = rest && [
    ...top.map((product) => ({ section: 'Recent', product })),
    ...rest.map((product) => ({ section: top.length > 0 ? 'Other products' : '', product })),
  ];
  return { ...products, data: waiting && !products.error ? undefined : rows };
}
