import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Tables } from './tables';

export interface Database {
  kind: 'sqlite' | 'postgres';
  /** Sees committed data only, and never waits for a transaction. */
  reader: Kysely<Tables>;
  writer: Kysely<Tables>;
  /** Runs work on one account as a durable, all-or-nothing change. */
  transact<T>(accountId: string, work: (db: Kysely<Tables>) => Promise<T>): Promise<T>;
  /** Reads the data as they stood at one moment, on a connection of its own, so that nothing else waits for it. */
  snapshot<T>(read: (db: Kysely<Tables>) => Promise<T>): Promise<T>;
  /** On PostgreSQL, for the libraries that share state between processes. */
  pool?: Pool;
  close(): Promise<void>;
}
