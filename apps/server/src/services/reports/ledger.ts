import type { TakingsQuery } from '@direct-sales/contract';
import { dayStart, shiftDay } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';

/** A sum that is 0 over no rows, and a whole number on either database. */
export function total(amount: string | RawBuilder<unknown>): RawBuilder<number> {
  return sql`cast(coalesce(sum(${typeof amount === 'string' ? sql.ref(amount) : amount}), 0) as bigint)`;
}

/** The rows of the payments or sales ledger that a report covers. Days are those of her time zone. */
export function within({ account }: Books, { from, to, partyId }: TakingsQuery): RawBuilder<SqlBool> {
  const { timeZone } = account.settings;
  const conditions = [sql`1 = 1`];
  if (from) conditions.push(sql`"at" >= ${dayStart(from, timeZone)}`);
  if (to) conditions.push(sql`"at" < ${dayStart(shiftDay(to, 1), timeZone)}`);
  if (partyId) conditions.push(sql`"partyId" = ${partyId}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}
