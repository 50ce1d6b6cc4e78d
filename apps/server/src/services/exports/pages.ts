import type { SelectQueryBuilder } from 'kysely';
import { readPage, type Sort } from '../../db/paging';
import { letOthersRun } from '../imports/batches';

/** Every row of a query, a page at a time, so that memory stays flat and no connection is held between pages. */
export async function* pagesOf<DB, T extends keyof DB, Row extends object>(
  query: SelectQueryBuilder<DB, T, Row>,
  sort: Sort,
  limit = 500,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await readPage(query, sort, { cursor, limit });
    if (page.items.length > 0) yield page.items;
    cursor = page.nextCursor ?? undefined;
    await letOthersRun();
  } while (cursor);
}
