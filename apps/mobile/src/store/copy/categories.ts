import { fold } from '@direct-sales/domain';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../hooks';
import type { RootState } from '../root-reducer';

interface Categories {
  /** In alphabetical order, one spelling of each. */
  names: string[];
  someHaveNone: boolean;
}

const selectCategories = createSelector(
  [({ copy }: RootState) => copy.copy.tables.products],
  ({ parts }): Categories => {
    const spellings = new Set<string | null>();
    for (const part of parts) for (const { row } of part.values()) spellings.add(row.category);
    const named = [...spellings]
      .filter((name) => name !== null)
      .sort()
      .reverse();
    const names = [...new Map(named.map((name) => [fold(name), name])).values()];
    return { names: names.sort((a, b) => a.localeCompare(b)), someHaveNone: spellings.has(null) };
  },
);

/** The categories that her products are in. */
export function useCategories(): Categories {
  return useAppSelector(selectCategories);
}
