import { fold } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** PostgreSQL limits an index entry to about 2,700 bytes. */
const SEARCH_LENGTH = 600;
const MOST_WORDS = 8;

/** The value of a `search` column. */
export function searchText(...parts: (string | null)[]): string {
  return fold(parts.filter(Boolean).join(' '))
    .slice(0, SEARCH_LENGTH)
    .replace(/[\ud800-\udbff]$/, '');
}

export function contains(column: string, text: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** True where a `search` column holds every word typed, whatever their case and accents. */
export function matches(column: string, typed = ''): RawBuilder<SqlBool> {
  const words = fold(typed).split(' ').filter(Boolean).slice(0, MOST_WORDS);
  if (words.length === 0) return sql`true`;
  return sql`${sql.join(
    words.map((word) => contains(column, word)),
    sql` and `,
  )}`;
}
