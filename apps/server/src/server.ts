import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { App } from './app';
import type { Config } from './config';
import { createApp } from './create-app';
import { createHttp } from './http';
import { startJobs } from './jobs/scheduler';
import { attachRealtime } from './realtime';
import { finishMailing } from './services/messages/delivery';

export interface RunningServer {
  app: App;
  url: string;
  /** Finishes the requests and jobs in flight, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const app = await createApp(config);
  const http = createServer(createHttp(app).callback());
  const realtime = await attachRealtime(app, http);
  const jobs = await startJobs(app);
  await once(http.listen(config.port, config.host), 'listening');

  const { port } = http.address() as AddressInfo;
  app.config = { ...config, port };
  return {
    app,
    url: `http://${config.host.includes(':') ? `[${config.host}]` : config.host}:${port}`,
    async stop() {
      const closed = once(http.close(), 'close');
      await realtime.close();
      await Promise.all([closed, jobs.stop()]);
      await finishMailing(app);
      await app.database.close();
    },
  };
}
