import Router from '@koa/router';
import Koa from 'koa';
import compress from 'koa-compress';
import helmet from 'koa-helmet';
import { sql } from 'kysely';
import type { App } from './app';
import { describeError } from './log';
import { answerErrors } from './middleware/errors';
import { serveWebApp } from './middleware/web-app';
import { mountPages } from './pages';
import { mountGatewayNotices } from './routes/gateway-notices';
import { mountApi } from './routes/mount';
import { mountUploads } from './routes/uploads';

/** Compressing costs more than it saves when the caller is on this machine; a proxy there compresses by itself. */
function compressForNetwork(): Koa.Middleware {
  const gzip = compress({ br: false, zstd: false, deflate: false } as Parameters<typeof compress>[0]);
  return (ctx, next) => (ctx.socket.remoteAddress === ctx.socket.localAddress ? next() : gzip(ctx, next));
}

export function createHttp(app: App): Koa {
  const { trustedProxies } = app.config;
  const koa = new Koa({ proxy: trustedProxies > 0, maxIpsCount: trustedProxies });
  koa.on('error', (error) => app.log.warn('A connection failed', describeError(error)));

  const router = new Router();
  router.get('/health', async (ctx) => {
    await sql`select 1`.execute(app.database.reader);
    ctx.body = { status: 'ready' };
  });
  let reference: object | undefined;
  router.get('/openapi.json', async (ctx) => {
    ctx.body = reference ??= (await import('./routes/openapi')).buildOpenApi();
  });
  mountApi(app, router);
  mountUploads(app, router);
  mountGatewayNotices(app, router);
  mountPages(app, router);

  // Pages and the web app each set a content security policy of their own, which also says who may frame them.
  const headers = helmet({ contentSecurityPolicy: false, xFrameOptions: false, strictTransportSecurity: false });
  koa.use(compressForNetwork()).use(answerErrors(app)).use(headers).use(router.routes()).use(serveWebApp(app));
  return koa;
}
