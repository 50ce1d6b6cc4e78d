import { setImmediate as nextTurn, setTimeout } from 'node:timers/promises';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Driver, QueryResult, SqliteDialectConfig } from 'kysely';
import { codeOf } from './faults';

const PATIENCE_MS = 5000;
const RETRY_MS = 20;
const LONGEST_TURN_MS = 10;

let turnStart: number | undefined;

/** SQLite answers without yielding, so a request of many statements would otherwise keep every other one waiting. */
async function shareThread(): Promise<void> {
  if (turnStart !== undefined && performance.now() - turnStart > LONGEST_TURN_MS) await nextTurn();
  if (turnStart !== undefined) return;
  turnStart = performance.now();
  void nextTurn().then(() => (turnStart = undefined));
}

class PatientDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly begin: string,
  ) {
    super(config);
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    // The time spent in the queue counts, so that those behind do not each wait it out again.
    const deadline = performance.now() + PATIENCE_MS;
    const connection = await super.acquireConnection();
    return {
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
      async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
        await shareThread();
        for (;;) {
          try {
            return await connection.executeQuery<Row>(query);
          } catch (error) {
            if (!codeOf(error).startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
            await setTimeout(RETRY_MS);
          }
        }
      },
    };
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(this.begin));
  }
}

/**
 * Waits for another process's lock on a timer. SQLite's own wait would stop this whole process, so the connection
 * needs `busy_timeout = 0`. A writer takes the lock as it begins, the one point at which trying again is always safe.
 */
export class PatientSqliteDialect extends SqliteDialect {
  constructor(
    private readonly settings: SqliteDialectConfig,
    private readonly role: 'reader' | 'writer',
  ) {
    super(settings);
  }

  override createDriver(): Driver {
    return new PatientDriver(this.settings, this.role === 'writer' ? 'begin immediate' : 'begin');
  }
}
