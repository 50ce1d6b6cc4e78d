// Runs the server's tests, or the files that are named, on a PostgreSQL server that lasts as long as they do.
import { install } from './lib/install.js';
import { run } from './lib/run.js';

install();
const { tsImport } = await import('tsx/esm/api');
const { startPostgres } = await tsImport('../apps/server/test/support/postgres.ts', import.meta.url);
const postgres = await startPostgres();
process.on('exit', postgres.remove);
// Ctrl-C ends the tests, and this script then gets to clean up.
process.on('SIGINT', () => undefined);

process.env.TEST_DATABASE_URL = postgres.url;
run(`npx vitest run ${process.argv.slice(2).join(' ') || 'apps/server'}`);
