import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { readConfig } from '../../src/config';
import { startServer, type RunningServer } from '../../src/server';
import { checkBooks } from '../../src/services/check/check-books';

async function onPostgres(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty installation: on SQLite, or on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function freshInstallation() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'direct-sales-'));
  const env: Record<string, string> = { DATA_DIR, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' };
  const postgres = process.env.TEST_DATABASE_URL;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgres) {
    await onPostgres(postgres, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgres), { pathname: name }).href;
  }
  const remove = async () => {
    await rm(DATA_DIR, { recursive: true, force: true });
    if (postgres) await onPostgres(postgres, `drop database ${name} with (force)`);
  };
  return { env, remove };
}

export interface TestServer extends RunningServer {
  /** Stops and starts it on the same data and port, which also runs the jobs. */
  restart(): Promise<void>;
}

/** A real server for one test file. The file fails if it leaves any account's books out of balance. */
export function useServer(settings: Record<string, string> | (() => Record<string, string>) = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    const { env, remove } = await freshInstallation();
    const start = async (PORT: string) => {
      const extra = typeof settings === 'function' ? settings() : settings;
      Object.assign(server, await startServer(readConfig({ ...env, ...extra, PORT })));
    };
    await start('0');
    server.restart = async () => {
      await server.stop();
      // fetch keeps connections alive, and needs a moment to see that they were closed.
      await setTimeout(50);
      await start(new URL(server.url).port);
    };
    removeInstallation = remove;
  });
  let removeInstallation: () => Promise<void>;
  afterAll(async () => {
    const problems = await checkBooks(server.app);
    await server.stop();
    await removeInstallation();
    if (problems.length > 0) throw new Error(`The books do not balance:\n${JSON.stringify(problems, null, 2)}`);
  });
  return server;
}
