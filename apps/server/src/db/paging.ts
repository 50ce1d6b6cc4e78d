import { text, type Page, type PageQuery } from '@direct-sales/contract';
import { InvalidInput } from '@direct-sales/domain';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

/** The columns that a list is sorted by, in order. Together they must be unique, and an index should cover them. */
export interface Sort {
  by: Record<string, 'text' | 'int'>;
  descending?: true;
  /** For rows that can be large: about what one takes. Their page ends early once it holds `PAGE_BYTES`. */
  bytes?: Expression<number>;
}

const PAGE_BYTES = 2 ** 21;

const CURSOR_VALUES = { text: text(1000), int: z.int() };

function readCursor(cursor: string, sort: Sort): unknown[] {
  try {
    const values = z.array(z.unknown()).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    Object.values(sort.by).forEach((type, index) => CURSOR_VALUES[type].parse(values[index]));
    return values.slice(0, Object.keys(sort.by).length);
  } catch {
    throw new InvalidInput('cursor', 'That is not a cursor of this list.');
  }
}

/** Limits a query to the rows after the cursor: a page, and one more to show whether another follows. */
export function afterCursor<DB, T extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, T, Row>,
  sort: Sort,
  { cursor, limit }: PageQuery,
): SelectQueryBuilder<DB, T, Row> {
  const columns = Object.keys(sort.by).map((column) => sql.ref(column));
  let sorted = columns.reduce((next, column) => next.orderBy(column, sort.descending ? 'desc' : 'asc'), query);
  if (cursor) {
    const beyond = sql.raw(sort.descending ? '<' : '>');
    sorted = sorted.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, sort))})`);
  }
  return sorted.limit(sql.lit(limit + 1));
}

export function toPage<Row extends object>(rows: Row[], sort: Sort, { limit }: PageQuery): Page<Row> {
  const last = rows.length > limit ? (rows[limit - 1] as Record<string, unknown>) : null;
  const values = last && Object.keys(sort.by).map((column) => last[column.replace(/.*\./, '')]);
  return {
    items: rows.slice(0, limit),
    nextCursor: values && Buffer.from(JSON.stringify(values)).toString('base64url'),
  };
}

/** The page with as many of its rows as fit, and one at least. Neither database reads a value to give its size. */
async function fitted<DB, T extends keyof DB>(
  query: SelectQueryBuilder<DB, T, object>,
  sort: Sort,
  page: PageQuery,
): Promise<PageQuery> {
  const measuring = query.clearSelect().select(sql`${sort.bytes}`.as('bytes'));
  const sizes = (await afterCursor(measuring, sort, page).execute()) as unknown as { bytes: number }[];
  let room = PAGE_BYTES;
  const fitting = sizes.findIndex(({ bytes }) => (room -= bytes) < 0);
  return fitting < 0 ? page : { ...page, limit: Math.max(1, fitting) };
}

/** One page of a query, by keyset, so that the last page costs what the first does. It must select the sort's columns. */
export async function readPage<DB, T extends keyof DB, Row extends object>(
  query: SelectQueryBuilder<DB, T, Row>,
  sort: Sort,
  asked: PageQuery,
): Promise<Page<Row>> {
  const page = sort.bytes ? await fitted(query, sort, asked) : asked;
  return toPage((await afterCursor(query, sort, page).execute()) as Row[], sort, page);
}

/** One page of rows that are worked out in memory, in the order of a key that no two of them share. */
export function pageOfRows<Row>(
  rows: readonly Row[],
  keyOf: (row: Row) => string,
  page: PageQuery,
  descending = false,
): Page<Row> {
  const sort: Sort = { by: { key: 'text' } };
  const follows = (key: string, other: string): boolean => (descending ? key < other : key > other);
  const after = page.cursor && String(readCursor(page.cursor, sort)[0]);
  const rest = rows.map((row) => ({ row, key: keyOf(row) })).filter(({ key }) => !after || follows(key, after));
  rest.sort((a, b) => (follows(a.key, b.key) ? 1 : -1));
  return mapPage(toPage(rest, sort, page), ({ row }) => row);
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
