import { EventEmitter } from 'node:events';
import type { Logger } from 'winston';
import type { App } from './app';
import type { Config } from './config';
import type { Database } from './db/database';
import { LATEST_VERSION, migrate, versionOf } from './db/migrate';
import { openDatabase } from './db/open';
import { loadProcessor } from './gateways/processor';
import { createSandbox } from './gateways/sandbox/sandbox';
import { createLog } from './log';
import { createRateLimits } from './rate-limits';

async function bringUpToDate(database: Database, config: Config, log: Logger): Promise<void> {
  const version = await versionOf(database, database.reader);
  if (version === LATEST_VERSION) return;
  if (version > 0) {
    const file = await (await import('./backups/back-up')).backUpFor('before-upgrade', database, config);
    log.info('Backed up the database before upgrading it', { file });
  }
  await migrate(database);
}

/** Opens the database, brings it up to date, and puts together what the server and the operator's commands share. */
export async function createApp(config: Config): Promise<App> {
  const log = createLog(config.logLevel);
  const processor = await loadProcessor(config);
  const database = await openDatabase(config, log);
  await bringUpToDate(database, config, log).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  return {
    config,
    database,
    log,
    events: new EventEmitter(),
    limits: createRateLimits(config, database),
    gateways: { sandbox: createSandbox(database), processor },
  };
}
