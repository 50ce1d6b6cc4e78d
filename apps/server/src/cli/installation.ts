import type { App } from '../app';
import { readConfig, type Config } from '../config';
import { createApp } from '../create-app';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { versionOf } from '../db/migrate';
import { createLog } from '../log';
import { OperatorError } from '../operator-error';

/** The installation that the settings name, made or brought up to date if need be. */
export async function withApp<T>(work: (app: App) => Promise<T>, config = readConfig(process.env)): Promise<T> {
  const app = await createApp(config);
  return work(app).finally(() => app.database.close());
}

/** The database as it is. A mistyped setting must not pass for an installation with nothing in it. */
export async function withExistingDatabase<T>(config: Config, work: (database: Database) => Promise<T>): Promise<T> {
  const database = await openDatabase(config, createLog(config.logLevel));
  try {
    if ((await versionOf(database, database.reader)) === 0) {
      const place = config.databaseUrl ? 'that PostgreSQL database' : config.dataDir;
      throw new OperatorError(`There is no installation in ${place}. Check DATA_DIR and DATABASE_URL.`);
    }
    return await work(database);
  } finally {
    await database.close();
  }
}
