import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Debian keeps PostgreSQL's programs off the PATH. */
function program(name: string): string {
  const versions = '/usr/lib/postgresql';
  return existsSync(versions) ? join(versions, readdirSync(versions).sort().at(-1)!, 'bin', name) : name;
}

/** PostgreSQL refuses to run as root. */
function owner(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL server of its own, on a free port of the loopback address. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'direct-sales-postgres-'));
  const user = owner();
  if (user.uid) chownSync(folder, user.uid, user.gid!);
  const port = await freePort();
  const call = (name: string, ...args: string[]) =>
    void execFileSync(program(name), ['-D', folder, ...args], { ...user, cwd: folder, stdio: 'pipe' });

  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=400`;
  const start = () => call('pg_ctl', '-l', join(folder, 'log'), '-o', options, '-w', 'start');
  /** At once, as a crash would. */
  const stop = () => call('pg_ctl', '-m', 'immediate', '-w', 'stop');
  call('initdb', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  start();
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    user,
    start,
    stop,
    remove() {
      if (existsSync(join(folder, 'postmaster.pid'))) stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
