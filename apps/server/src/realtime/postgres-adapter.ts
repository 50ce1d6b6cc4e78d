import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'winston';
import { describeError } from '../log';

/** Carries events between the processes that share a PostgreSQL database. */
export function createPostgresAdapter(pool: Pool, log: Logger): ReturnType<typeof createAdapter> {
  const lender = {
    query: pool.query.bind(pool),
    // The adapter replaces a connection that it loses but never hands it back, which would keep the pool from ending.
    async connect() {
      const client = await pool.connect();
      return client.once('end', () => client.release(true));
    },
  };
  return createAdapter(lender as Pool, {
    errorHandler: (error) => log.warn('A chat event did not reach the other processes', describeError(error)),
  });
}
