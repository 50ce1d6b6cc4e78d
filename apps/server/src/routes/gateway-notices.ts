import type Router from '@koa/router';
import readRawBody from 'raw-body';
import type { App } from '../app';
import { found } from '../errors';
import { receiveNotice } from '../services/payments/notices';

export function mountGatewayNotices(app: App, router: Router): void {
  for (const name of ['sandbox', 'processor'] as const) {
    router.post(`/gateways/${name}/notices`, async (ctx) => {
      const body = await readRawBody(ctx.req, { limit: '256kb' });
      await receiveNotice(app, found(app.gateways[name], 'gateway'), { body, headers: ctx.headers });
      ctx.status = 204;
    });
  }
}
