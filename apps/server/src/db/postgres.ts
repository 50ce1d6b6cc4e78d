import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'winston';
import { describeError } from '../log';
import type { Database } from './database';
import { groupCommits } from './group-commit';
import type { Tables } from './tables';

function createPool(url: string, log: Logger): pg.Pool {
  // Cents and epoch milliseconds stay far below 2^53, and pg would hand them over as strings.
  const types = new pg.TypeOverrides();
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);

  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 10_000 });
  // Without these handlers a dropped connection ends the process.
  const report = (error: Error) => log.warn('Lost a database connection', describeError(error));
  return pool.on('error', () => undefined).on('connect', (client) => client.on('error', report));
}

const over = (pool: pg.Pool): Kysely<Tables> => new Kysely({ dialect: new PostgresDialect({ pool }) });

/** Readers have a pool of their own, so that writers who queue for an account's lock cannot starve them. */
export function openPostgres(url: string, log: Logger): Database {
  const [readPool, writePool] = [createPool(url, log), createPool(url, log)];
  const writer = over(writePool);
  return {
    kind: 'postgres',
    reader: over(readPool),
    writer,
    transact: groupCommits(writer, (accountId) => accountId),
    async snapshot(read) {
      const own = createPool(url, log);
      try {
        return await over(own)
          .transaction()
          .setIsolationLevel('repeatable read')
          .setAccessMode('read only')
          .execute(read);
      } finally {
        await own.end();
      }
    },
    pool: readPool,
    async close() {
      await Promise.all([readPool.end(), writePool.end()]);
    },
  };
}
