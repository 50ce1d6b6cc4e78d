import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const KEPT_STATEMENTS = 200;
const LONGEST_KEPT_SQL = 8000;

function naming(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    const isNew = values.length > 0 && text.length <= LONGEST_KEPT_SQL && !names.has(text);
    if (isNew) names.set(text, `kept${names.size}`);
    return client.query({ name: names.get(text), text, values });
  }
  return {
    query: query as unknown as PostgresPoolClient['query'],
    // pg cannot forget a statement, so a connection that has too many makes way for a new one.
    release: (destroy) => client.release(destroy || names.size > KEPT_STATEMENTS),
  };
}

/** PostgreSQL parses and plans a statement at every use, unless the statement has a name. */
export function keepingStatements(pool: pg.Pool): PostgresPool {
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const named = clients.get(client) ?? naming(client);
      clients.set(client, named);
      return named;
    },
    end: () => pool.end(),
  };
}
