import type { CatalogItem } from '@direct-sales/contract';
import { useState } from 'react';
import { useCopiedRows, usePages, useRead, type Pages } from '../../store';
import { useRoundState } from '../use-round-state';
import type { CategoryQuery } from './use-category-filter';
import { useFamilies, type FamilyEntry } from './use-families';

type PickerRow = FamilyEntry<CatalogItem> & { section: string };

/** What she sold lately, and then the whole catalog; or what matches her search or category. */
export function usePickerRows(
  q: string | undefined,
  stocked: boolean,
  group: CategoryQuery,
  round?: string,
): Pages<PickerRow> {
  const products = usePages('listProducts', { query: { q, stocked: stocked || undefined, ...group } });
  const recent = useRead('listRecentProducts');

  // The recent list is settled before any row shows, so that none moves from under her thumb. The copy waits for nothing.
  const [recentIds, setRecentIds] = useRoundState<string[] | undefined>(undefined, round);
  const copied = useCopiedRows('listProducts', { ids: recentIds?.join() ?? '' });
  if (!recentIds && (recent.data || copied)) setRecentIds(recent.data?.items.map(({ id }) => id) ?? []);

  // Until a search is answered the rows stay as they are, the recent ones too.
  const [searched, setSearched] = useState(Boolean(q));
  if (!products.lagging && searched !== Boolean(q)) setSearched(Boolean(q));

  const current = (copied ?? recent.data?.items ?? []).filter(({ source }) => !stocked || source !== 'bundle');
  const top =
    searched || group.category || group.uncategorized
      ? []
      : (recentIds ?? []).flatMap((id) => current.find((item) => item.id === id) ?? []);
  // A recent shade stays among the others too, so that its product's row is whole.
  const others = products.data?.filter(
    (product) => product.variant !== null || !top.some(({ id }) => id === product.id),
  );
  const rest = useFamilies(others, ({ id }) => id, q ? 'unfolded' : 'folded');
  const waiting = !recentIds && recent.fetching && !q;
  const rows = rest && [
    ...top.map((item) => ({ section: 'Recent', key: `recent ${item.id}`, item, inFamily: false })),
    ...rest.map((entry) => ({ ...entry, section: top.length > 0 ? 'Other products' : '' })),
  ];
  return { ...products, data: waiting && !products.error ? undefined : rows };
}
