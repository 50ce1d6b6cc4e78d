import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { createApiClient } from '@direct-sales/api-client';
import type { PlaywrightWorkerOptions, WorkerFixture } from '@playwright/test';
import { freePort } from '../../apps/server/test/support/postgres';

const ROOT = path.join(import.meta.dirname, '../..');

export interface TestServer {
  url: string;
  dataDir: string;
  stop: () => Promise<void>;
}

/** Starts the real server on a free port with an empty database, whatever database or mail the shell names. */
export async function startServer(env: Record<string, string> = {}): Promise<TestServer> {
  if (!existsSync(path.join(ROOT, 'apps/mobile/dist/web/index.html'))) {
    throw new Error('Build the app first: npm run build:web -w apps/mobile');
  }
  const port = env.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const dataDir = await mkdtemp(path.join(tmpdir(), 'direct-sales-e2e-'));
  const { DATABASE_URL, SMTP_URL, PUBLIC_URL, ...inherited } = process.env;
  const child = spawn(process.execPath, ['apps/server/dist/main.js'], {
    cwd: ROOT,
    env: {
      ...inherited,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATA_DIR: dataDir,
      RATE_LIMITS: 'off',
      ...env,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');

  const client = createApiClient({ serverUrl: () => url });
  while (!(await client.isReachable())) {
    if (child.exitCode !== null) throw new Error('The server stopped before it was ready.');
    await pause(100);
  }

  async function stop(): Promise<void> {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }
  return { url, dataDir, stop };
}

/** Starts a server whose clock reads this time, in epoch milliseconds, and runs on from there. */
export function startServerAt(time: number, env: Record<string, string> = {}): Promise<TestServer> {
  return startServer({
    ...env,
    NODE_OPTIONS: `--import ${new URL('shifted-clock.js', import.meta.url).href}`,
    CLOCK_SHIFT_MS: String(time - Date.now()),
  });
}

/** The fixture of a server that a worker's tests share. */
export function workerServer(
  start: () => Promise<TestServer>,
): [WorkerFixture<TestServer, PlaywrightWorkerOptions>, { scope: 'worker'; timeout: number }] {
  return [
    async ({ browserName: _ }, use) => {
      const server = await start();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ];
}
