import { hasWords } from '@direct-sales/domain';

/** A change rewrites one part, which at 20,000 rows is about 30 kB on the phone's storage. */
export const PARTS = 32;

export interface Kind<Row> {
  idOf: (row: Row) => string;
  /** What a search looks through, and what the rows are sorted by. */
  textOf: (row: Row) => string;
}

/** FNV-1a. */
export function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

/** The end of an id is its random part. */
const partOf = (id: string): number => hashOf(id.slice(-6)) % PARTS;

export interface Held<Row> {
  id: string;
  row: Row;
  text: string;
}

const inOrder = (a: Held<unknown>, b: Held<unknown>): number =>
  a.text < b.text || (a.text === b.text && a.id < b.id) ? -1 : 1;

/** The rows of one kind. It never changes: the next table shares with it the parts that stay the same. */
export class Table<Row> {
  private sorted?: Held<Row>[];

  constructor(
    private readonly kind: Kind<Row>,
    readonly parts: readonly ReadonlyMap<string, Held<Row>>[] = Array.from({ length: PARTS }, () => new Map()),
  ) {}

  get(id: string): Row | undefined {
    return this.parts[partOf(id)]?.get(id)?.row;
  }

  with(rows: readonly Row[], removedIds: readonly string[] = []): Table<Row> {
    const changed = new Map<number, Map<string, Held<Row>>>();
    const partFor = (id: string): Map<string, Held<Row>> => {
      const index = partOf(id);
      const part = changed.get(index) ?? new Map(this.parts[index]);
      changed.set(index, part);
      return part;
    };
    for (const id of removedIds) if (this.get(id)) partFor(id).delete(id);
    for (const row of rows) {
      const id = this.kind.idOf(row);
      partFor(id).set(id, { id, row, text: this.kind.textOf(row) });
    }
    return changed.size === 0
      ? this
      : new Table(
          this.kind,
          this.parts.map((part, index) => changed.get(index) ?? part),
        );
  }

  /** The rows in order. They are sorted once, at the first call. */
  sort(): readonly Held<Row>[] {
    return (this.sorted ??= this.parts.flatMap((part) => [...part.values()]).sort(inOrder));
  }

  /** The rows with these ids, as a table of their own. */
  only(ids: readonly string[]): Table<Row> {
    return new Table(this.kind).with(ids.flatMap((id) => this.get(id) ?? []));
  }

  /** The first `limit` results of `pick`, in order, among the rows that have these words. */
  search<Found>(
    words: readonly string[],
    limit: number,
    pick: (row: Row, text: string) => Found | false | undefined,
  ): Found[] {
    const found: Found[] = [];
    for (const { row, text } of this.sort()) {
      const result = hasWords(text, words) && pick(row, text);
      if (result && found.push(result) >= limit) break;
    }
    return found;
  }
}
