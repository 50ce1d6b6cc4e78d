import type { PostgresPoolClient } from 'kysely';
import type { PoolClient, QueryResult } from 'pg';

const MOST_NAMED = 1000;
const LONGEST_NAMED_SQL = 4000;
const MOST_UNANSWERED = 16;

/** A write that asks for nothing back. */
const PLAIN_WRITE = /^(insert|update|delete|savepoint) (?!.* returning )/s;

/**
 * A plan that is kept suits the average account, and can be a hundred times slower on a large one. So only inserts
 * and the look-ups of an account by its unique key, which have one plan whoever asks, are kept.
 */
const HAS_ONE_PLAN = /^(insert into \S+ \([^)]*\) values|update "accounts" |select "accounts"\.)/;

const names = new Map<string, string>();

/** PostgreSQL parses and plans a named statement once per connection. */
function nameOf(sql: string): string | undefined {
  if (!names.has(sql) && names.size < MOST_NAMED && sql.length <= LONGEST_NAMED_SQL && HAS_ONE_PLAN.test(sql)) {
    names.set(sql, `statement${names.size}`);
  }
  return names.get(sql);
}

/**
 * A pipelined connection for Kysely. Inside a transaction it does not wait for a plain write, so a command's writes
 * and its commit share one round trip, and the account's lock is held for less time. Statements still run in order;
 * a write's failure surfaces at the next statement that is waited for, at the latest the commit. Such a write reports
 * no row count: use `returning` to learn what it did.
 */
export function pipelined(client: PoolClient): PostgresPoolClient {
  const unanswered: Promise<unknown>[] = [];
  const socket = client.connection.stream;
  let state: 'outside' | 'beginning' | 'inside' = 'outside';

  async function query(sql: string, values: readonly unknown[]): Promise<Partial<QueryResult>> {
    // Statements that are given in one go leave in one packet.
    socket.cork();
    process.nextTick(() => socket.uncork());
    const answer = client.query({ name: nameOf(sql), text: sql, values: values as unknown[] });
    if (sql === 'begin' || (state === 'inside' && unanswered.length < MOST_UNANSWERED && PLAIN_WRITE.test(sql))) {
      if (sql === 'begin') state = 'beginning';
      unanswered.push(answer);
      answer.catch(() => undefined);
      return { rows: [] };
    }
    if (state !== 'outside') state = sql === 'commit' || sql === 'rollback' ? 'outside' : 'inside';
    const earlier = unanswered.splice(0);
    return (await Promise.all([answer, ...(sql.startsWith('rollback') ? [] : earlier)]))[0];
  }
  return { query, release: (discard?: boolean) => client.release(discard) } as PostgresPoolClient;
}
