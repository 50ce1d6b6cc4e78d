import type { Logger } from 'winston';
import type { Config } from '../config';
import type { Database } from './database';

export async function openDatabase(config: Pick<Config, 'databaseUrl' | 'dataDir'>, log: Logger): Promise<Database> {
  if (config.databaseUrl) return (await import('./postgres')).openPostgres(config.databaseUrl, log);
  return (await import('./sqlite')).openSqlite(config.dataDir);
}
