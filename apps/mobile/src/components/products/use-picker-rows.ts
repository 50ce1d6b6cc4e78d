import type { CatalogItem } from '@direct-sales/contract';
import { useState } from 'react';
import { useCopiedRows, usePages, useRead, type Pages } from '../../store';

export interface PickerRow {
  section: string;
  product: CatalogItem;
}

/** What she sold lately, and then the whole catalog; or what matches her search. */
export function usePickerRows(q: string | undefined, stocked: boolean): Pages<PickerRow> {
  const products = usePages('listProducts', { query: { q, stocked: stocked || undefined } });
  const recent = useRead('listRecentProducts');

  // The recent list is settled before any row shows, so that none moves from under her thumb. The copy waits for nothing.
  const [recentIds, setRecentIds] = useState<string[]>();
  const copied = useCopiedRows('listProducts', { ids: recentIds?.join() ?? '' });
  if (!recentIds && (recent.data || copied)) setRecentIds(recent.data?.items.map(({ id }) => id) ?? []);

  // Until a search is answered the rows stay as they are, the recent ones too.
  const [searched, setSearched] = useState(Boolean(q));
  if (!products.lagging && searched !== Boolean(q)) setSearched(Boolean(q));

  const current = (copied ?? recent.data?.items ?? []).filter(({ source }) => !stocked || source !== 'bundle');
  const top = searched ? [] : (recentIds ?? []).flatMap((id) => current.find((item) => item.id === id) ?? []);
  const rest = products.data?.filter((product) => !top.some(({ id }) => id === product.id));
  const waiting = !recentIds && recent.fetching && !q;
  const rows = rest && [
    ...top.map((product) => ({ section: 'Recent', product })),
    ...rest.map((product) => ({ section: top.length > 0 ? 'Other products' : '', product })),
  ];
  return { ...products, data: waiting && !products.error ? undefined : rows };
}
