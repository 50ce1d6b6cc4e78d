import { GroupTiles } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useCategories } from '../../store';
import { useRoundState } from '../use-round-state';

export interface CategoryQuery {
  category?: string;
  uncategorized?: true;
}

interface CategoryFilter {
  /** Spread into the query of `listProducts` or `listInventory`. */
  query: CategoryQuery;
  isOn: boolean;
  /** Null while she has no categories. */
  tiles: ReactElement | null;
}

/* A category's name is never empty and has no outer spaces. */
const ALL = { value: '', label: 'All categories' };
const NONE = { value: ' ', label: 'No category' };

/** Tiles that narrow a list to one category. A search looks through all of them, so the tiles step aside for it. */
export function useCategoryFilter(q: string | undefined, round?: string): CategoryFilter {
  const { names, someHaveNone } = useCategories();
  const [chosen, setChosen] = useRoundState(ALL.value, round);
  if (names.length === 0 || q) return { query: {}, isOn: false, tiles: null };

  const options = [ALL, ...names.map((name) => ({ value: name, label: name })), ...(someHaveNone ? [NONE] : [])];
  const value = options.some((option) => option.value === chosen) ? chosen : ALL.value;
  return {
    query: value === NONE.value ? { uncategorized: true } : { category: value || undefined },
    isOn: value !== ALL.value,
    tiles: <GroupTiles label="Category" options={options} value={value} onChange={setChosen} />,
  };
}
