// The long run of the kill -9 test. It uses PostgreSQL where TEST_DATABASE_URL names a server.
import { install } from './lib/install.js';
import { run } from './lib/run.js';

install();
process.env.KILLS ??= '200';
run('npx vitest run apps/server/test/operations/crashes.test.ts -t "kill -9"');
