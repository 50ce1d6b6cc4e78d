import { searchWords } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

export function contains(column: string, word: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** True where `has` is true of every word typed. */
export function everyWord(typed: string | undefined, has: (word: string) => RawBuilder<SqlBool>): RawBuilder<SqlBool> {
  const words = searchWords(typed);
  return words.length === 0 ? sql`true` : sql`${sql.join(words.map(has), sql` and `)}`;
}

/** True where a column of `searchText` holds every word typed, whatever their case and accents. */
export function matches(column: string, typed?: string): RawBuilder<SqlBool> {
  return everyWord(typed, (word) => contains(column, word));
}
