import type { Kysely } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'winston';
import type { Config } from '../config';
import type { Tables } from './tables';

export interface Database {
  kind: 'sqlite' | 'postgres';
  /** Sees committed data only, and never waits for a transaction. */
  reader: Kysely<Tables>;
  writer: Kysely<Tables>;
  /** Runs work on one account as a durable, all-or-nothing change. */
  transact<T>(accountId: string, work: (db: Kysely<Tables>) => Promise<T>): Promise<T>;
  /** On PostgreSQL, for the libraries that share state between processes. */
  pool?: Pool;
  close(): Promise<void>;
}

export async function openDatabase(config: Pick<Config, 'databaseUrl' | 'dataDir'>, log: Logger): Promise<Database> {
  if (config.databaseUrl) return (await import('./postgres')).openPostgres(config.databaseUrl, log);
  return (await import('./sqlite')).openSqlite(config.dataDir);
}
