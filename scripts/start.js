// package.json starts this with `exec`, since a shell in between would swallow SIGTERM. Windows has no `exec`, and
// takes the second half of that line.
import { buildServer } from './lib/build-server.js';
import { buildWeb } from './lib/build-web.js';
import { install } from './lib/install.js';

install();
await buildServer();
await buildWeb();
// In this same process, so that signals reach the server and arguments reach its commands.
await import('../apps/server/dist/main.js');
