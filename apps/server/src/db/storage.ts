import { sql, type RawBuilder } from 'kysely';
import type { AccountTable } from './account-tables';

/** What a row counts for beside its text and bytes: its numbers, and its entries in indexes. */
const ROW_BYTES = 200;

export function bytesOf(row: object): number {
  const sizes = Object.values(row).map((value) =>
    typeof value === 'string' || value instanceof Buffer ? Buffer.byteLength(value) : 0,
  );
  return sizes.reduce((sum, size) => sum + size, ROW_BYTES);
}

/** `bytesOf` for a stored row. Neither database has to read a long value to know its length. */
export function storedBytesOf({ types, owner }: AccountTable): RawBuilder<number> {
  const columns = [...types].filter(([column, type]) => column !== owner && !/int/i.test(type));
  const sizes = columns.map(([column]) => sql`coalesce(octet_length(${sql.ref(column)}), 0)`);
  return sql.join([sql.lit(ROW_BYTES), ...sizes], sql` + `).$castTo<number>();
}
