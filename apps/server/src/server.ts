import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { App } from './app';
import type { Config } from './config';
import { createApp } from './create-app';
import { createHttp } from './http';
import { startJobs } from './jobs/scheduler';
import { attachRealtime } from './realtime';
import { finishMailing, mailOutbox } from './services/messages/delivery';

export interface RunningServer {
  app: App;
  url: string;
  /** Finishes the requests and jobs in flight, then closes the database. */
  stop(): Promise<void>;
}

/** Longer than proxies keep an idle connection, so that they never send a request down one that is closing. */
const KEEP_ALIVE_MS = 125_000;
/** How long a slow upload or download may hold up a stop. */
const GRACE_MS = 8000;

/** Takes no more requests, and settles when the last connection has had its answer. */
async function drain(http: Server): Promise<void> {
  http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const sweep = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS);
  await once(http.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(config: Config): Promise<RunningServer> {
  const app = await createApp(config);
  const handle = createHttp(app).callback();
  // A request goes on after its caller has hung up, so open connections do not tell what is under way.
  const underWay = new Set<Promise<void>>();
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    const work = handle(request, response).finally(() => underWay.delete(work));
    underWay.add(work);
  });
  app.events.on('mailQueued', () => void mailOutbox(app));
  const realtime = await attachRealtime(app, http);
  const jobs = await startJobs(app);
  await once(http.listen(config.port, config.host), 'listening');

  const { port } = http.address() as AddressInfo;
  app.config = { ...config, port };
  return {
    app,
    url: `http://${config.host.includes(':') ? `[${config.host}]` : config.host}:${port}`,
    async stop() {
      await Promise.all([drain(http), realtime.close(), jobs.stop()]);
      await Promise.all(underWay);
      await finishMailing(app);
      await app.database.close();
    },
  };
}
