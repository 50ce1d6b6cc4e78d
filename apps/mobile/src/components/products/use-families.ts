import { fold, groupBy, parentNameOf, type Product } from '@direct-sales/domain';
import { useState } from 'react';

type Named = Pick<Product, 'name' | 'variant'>;

/** The shades or sizes of one product. */
export interface Family<Item> {
  name: string;
  members: Item[];
  unfolded: boolean;
  toggle: () => void;
}

export type FamilyEntry<Item> = { key: string } & (
  | { family: Family<Item>; item?: undefined; inFamily?: undefined }
  | { item: Item; family?: undefined; inFamily: boolean }
);

/** A list's rows, with each product's shades or sizes under one that unfolds. `start` is how they first show. */
export function useFamilies<Item extends Named>(
  items: readonly Item[] | undefined,
  keyOf: (item: Item) => string,
  start: 'folded' | 'unfolded' | 'apart',
): FamilyEntry<Item>[] | undefined {
  const unfolded = start === 'unfolded';
  const [chosen, setChosen] = useState<{ unfolded: boolean; flipped: string[] }>({ unfolded, flipped: [] });
  const flipped = chosen.unfolded === unfolded ? chosen.flipped : [];
  if (!items) return undefined;

  const groups = groupBy(items, (item) =>
    item.variant === null || start === 'apart' ? keyOf(item) : `family ${fold(parentNameOf(item))}`,
  );
  return [...groups].flatMap(([key, members]): FamilyEntry<Item>[] => {
    const [first, second] = members;
    const rows = members.map((item) => ({ key: keyOf(item), item, inFamily: second !== undefined }));
    if (!second) return rows;
    const isFlipped = flipped.includes(key);
    const toggle = (): void =>
      setChosen({ unfolded, flipped: isFlipped ? flipped.filter((each) => each !== key) : [...flipped, key] });
    const family = { name: parentNameOf(first), members, unfolded: unfolded !== isFlipped, toggle };
    return [{ key, family }, ...(family.unfolded ? rows : [])];
  });
}
