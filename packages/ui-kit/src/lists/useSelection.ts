import { useState } from 'react';

import type { IconButtonProps } from '../basics/IconButton';
import type { AppBarProps } from '../page/AppBar';

interface SelectionOptions<Item> {
  keyOf: (item: Item) => string;
  /** Every row that the search and filter match, also those that the list has not reached yet. */
  everything: () => readonly Item[] | Promise<readonly Item[]>;
  /** Told when `everything` fails. The selection then stays as it was. */
  onError?: (error: unknown) => void;
  /** In the app bar, beside "Select all". */
  actions?: readonly IconButtonProps[];
}

interface RowProps {
  selected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

interface Selection<Item> {
  /** Null while she is not selecting. */
  items: Item[] | null;
  start: () => void;
  clear: () => void;
  /** For a `ListRow`: a long press starts selecting, and a tap then toggles the row in place of `open`. */
  row: (item: Item, open: () => void) => RowProps;
  /** The same for a row that stands for several items. */
  rowOfMany: (items: readonly Item[], open: () => void) => RowProps;
  /** For the page's `selection`. */
  bar: AppBarProps['selection'];
}

/** Several rows of a list, chosen by long press. They stay chosen when the search or filter changes. */
export function useSelection<Item>({ keyOf, everything, onError, actions }: SelectionOptions<Item>): Selection<Item> {
  const [chosen, setChosen] = useState<ReadonlyMap<string, Item> | null>(null);
  const [gathering, setGathering] = useState(false);
  const clear = (): void => setChosen(null);

  function rowOfMany(items: readonly Item[], open: () => void): RowProps {
    const selected = chosen ? items.every((item) => chosen.has(keyOf(item))) : undefined;
    function toggle(): void {
      const next = new Map(chosen);
      for (const item of items) {
        if (selected) next.delete(keyOf(item));
        else next.set(keyOf(item), item);
      }
      setChosen(next);
    }
    return { selected, onPress: chosen ? toggle : open, onLongPress: toggle };
  }

  function selectAll(): void {
    setGathering(true);
    void Promise.resolve(everything())
      .then((all) => setChosen((now) => now && new Map([...now, ...all.map((item) => [keyOf(item), item] as const)])))
      .catch(onError)
      .finally(() => setGathering(false));
  }

  const all = { icon: 'select-all', label: 'Select all', loading: gathering, onPress: selectAll } as const;
  return {
    items: chosen && [...chosen.values()],
    start: () => setChosen(new Map()),
    clear,
    row: (item, open) => rowOfMany([item], open),
    rowOfMany,
    bar: chosen ? { count: chosen.size, onClear: clear, actions: [all, ...(actions ?? [])] } : undefined,
  };
}
