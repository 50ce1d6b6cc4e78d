import { EventEmitter } from 'node:events';
import type { App } from './app';
import type { Config } from './config';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { loadProcessor } from './gateways/processor';
import { createSandbox } from './gateways/sandbox/sandbox';
import { createLog } from './log';
import { createRateLimits } from './rate-limits';

/** Opens the database, brings it up to date, and puts together what the server and the operator's commands share. */
export async function createApp(config: Config): Promise<App> {
  const log = createLog(config.logLevel);
  const database = await openDatabase(config, log);
  await migrate(database);
  return {
    config,
    database,
    log,
    events: new EventEmitter(),
    limits: createRateLimits(config),
    gateways: { sandbox: createSandbox(database), processor: await loadProcessor(config) },
  };
}
