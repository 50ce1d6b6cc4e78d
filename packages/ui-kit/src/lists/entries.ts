export type Entry<Item> = { kind: 'row'; key: string; item: Item } | { kind: 'section'; key: string; title: string };

/** A list's rows, with a header wherever the section changes. */
export function toEntries<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  sectionOf?: (item: Item) => string,
): Entry<Item>[] {
  const entries: Entry<Item>[] = [];
  let previous: string | undefined;
  for (const item of items) {
    const key = keyOf(item);
    const title = sectionOf?.(item);
    if (title && title !== previous) entries.push({ kind: 'section', key: `section:${key}`, title });
    entries.push({ kind: 'row', key, item });
    previous = title;
  }
  return entries;
}
