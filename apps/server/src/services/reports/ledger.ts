import type { Page, PageQuery, TakingsQuery } from '@direct-sales/contract';
import { dayStart, shiftDay } from '@direct-sales/domain';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';
import { afterCursor, toPage, type Sort } from '../../db/paging';
import type { Tables } from '../../db/tables';

/** A sum that is 0 over no rows, and a whole number on either database. */
export function total(amount: string | RawBuilder<unknown>): RawBuilder<number> {
  return sql`cast(coalesce(sum(${typeof amount === 'string' ? sql.ref(amount) : amount}), 0) as bigint)`;
}

/** The moments at which a report's days begin and end in her time zone. The end is not included. */
export function spanOf({ account }: Books, { from, to }: TakingsQuery): { start: number; end: number } {
  const { timeZone } = account.settings;
  return {
    start: from ? dayStart(from, timeZone) : Number.MIN_SAFE_INTEGER,
    end: to ? dayStart(shiftDay(to, 1), timeZone) : Number.MAX_SAFE_INTEGER,
  };
}

const between = (start: number, end: number): RawBuilder<SqlBool> => sql`"at" >= ${start} and "at" < ${end}`;

/** The rows of a ledger that a report covers. */
function within(books: Books, query: TakingsQuery): RawBuilder<SqlBool> {
  const { start, end } = spanOf(books, query);
  // The `+ 0` leaves a party's rows to be found by its own index.
  return query.partyId
    ? sql`"partyId" = ${query.partyId} and "at" + 0 >= ${start} and "at" + 0 < ${end}`
    : between(start, end);
}

const SLICE_ROWS = 2000;

/** `within`, cut into conditions of a few thousand rows each, so that no one statement holds up other accounts. */
export async function* slicesOf(
  books: Books,
  ledger: 'sales' | 'payments' | 'stockMoves',
  query: TakingsQuery,
): AsyncGenerator<RawBuilder<SqlBool>> {
  if (query.partyId) return yield within(books, query);
  const { start, end } = spanOf(books, query);
  for (let first = start; first < end;) {
    const later = books
      .select(ledger as 'sales')
      .select('at')
      .where(between(first + 1, end));
    const next = await later.orderBy('at').limit(sql.lit(1)).offset(sql.lit(SLICE_ROWS)).executeTakeFirst();
    yield between(first, next?.at ?? end);
    first = next?.at ?? end;
  }
}

const LATEST_FIRST: Sort = { by: { moment: 'int', id: 'text' }, descending: true };

/** A page of some rows of a ledger. They may be few and far apart, so they are looked for a slice at a time. */
export async function latestOf<Ledger extends 'sales' | 'stockMoves', Row extends object>(
  books: Books,
  ledger: Ledger,
  rows: SelectQueryBuilder<Tables, Ledger, Row>,
  query: TakingsQuery & PageQuery,
): Promise<Page<Row>> {
  const slices = [];
  for await (const slice of slicesOf(books, ledger, query)) slices.unshift(slice);
  const found: Row[] = [];
  for (const slice of slices) {
    // Sorting by an expression keeps the cursor from taking the slice's place as the bound on the index.
    const entries = rows.where(slice).select(sql`"at" + 0`.as('moment'));
    const page = afterCursor(books.db.selectFrom(entries.as('entries')).selectAll(), LATEST_FIRST, query);
    found.push(...((await page.execute()) as Row[]));
    if (found.length > query.limit) break;
  }
  return toPage(found, LATEST_FIRST, query);
}
