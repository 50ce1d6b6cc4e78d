import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, test as base, vi } from 'vitest';
import type { App } from '../../src/app';
import { withApp } from '../../src/cli/installation';
import { readConfig } from '../../src/config';
import { checkBooks } from '../../src/services/check/check-books';
import { freshInstallation } from './server';

const ROOT = join(import.meta.dirname, '../../../..');

type Settings = Record<string, string>;

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

/** The setting that starts a process with its clock this far ahead. */
export function later(ms: number): Settings {
  const code = `const now = Date.now; Date.now = () => now() + ${ms};`;
  return { NODE_OPTIONS: `--import data:text/javascript,${encodeURIComponent(code)}` };
}

/** The built `direct-sales` command, run as real processes on one database. */
export class Installation {
  /** Of the server that was started last, so that a client outlives a restart. */
  url = '';
  private readonly children: ChildProcess[] = [];

  constructor(readonly env: Settings) {}

  launch(args: string[], settings: Settings = {}) {
    const env = { PATH: process.env.PATH, ...this.env, ...settings };
    const child = spawn(process.execPath, [join(ROOT, 'apps/server/dist/main.js'), ...args], { env });
    this.children.push(child);
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    const ended = once(child, 'close').then(([status]) => ({ status: status as number | null, output }));
    const end = (signal: NodeJS.Signals) => (child.kill(signal), ended);
    return { child, ended, stop: () => end('SIGTERM'), kill: () => end('SIGKILL') };
  }

  run(args: string[], settings?: Settings) {
    return this.launch(args, settings).ended;
  }

  async serve(settings?: Settings) {
    const server = this.launch(['serve'], settings);
    const ready = once(server.child.stdout, 'data').then(([line]) => /(http\S+)\/app\//.exec(String(line))![1]!);
    const failed = server.ended.then(({ output }) => Promise.reject(new Error(`The server stopped: ${output}`)));
    this.url = await Promise.race([ready, failed]);
    return { ...server, url: this.url };
  }

  /** Opens the same database in the test's own process. */
  inspect<T>(work: (app: App) => Promise<T>): Promise<T> {
    return withApp(work, readConfig(this.env));
  }

  async killAll() {
    const running = this.children.filter(({ exitCode, signalCode }) => exitCode === null && signalCode === null);
    await Promise.all(running.map((child) => (child.kill('SIGKILL'), once(child, 'exit'))));
  }

  async expectBalancedBooks() {
    expect(await this.inspect(checkBooks)).toEqual([]);
  }
}

async function lend(use: (installation: Installation) => Promise<void>) {
  const { env, remove } = await freshInstallation();
  const installation = new Installation(env);
  await use(installation);
  await installation.killAll();
  await remove();
}

// Every test starts several processes, which is slow on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

/** Each test gets empty installations of its own, whose processes end with it. */
export const test = base.extend<{ site: Installation; spare: Installation }>({
  site: ({ task: _ }, use) => lend(use),
  spare: ({ task: _ }, use) => lend(use),
});
