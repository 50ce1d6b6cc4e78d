import { idField, routes, wasSchema, type Route, type RouteName } from '@direct-sales/contract';
import { bodyParser } from '@koa/bodyparser';
import type Router from '@koa/router';
import type { RouterContext } from '@koa/router';
import readRawBody from 'raw-body';
import type { App } from '../app';
import { originOf, type Transaction } from '../db/books';
import type { Download } from '../download';
import { NotFound, TooLarge } from '../errors';
import { digest } from '../ids';
import { JsonText } from '../json-text';
import { admitWrite } from '../services/accounts/room';
import { authenticate } from '../services/accounts/sessions';
import { answerOnce } from './idempotency';
import { assertStillAsRead } from './lost-updates';
import { handlers } from './table';

const parseJson = bodyParser({
  enableTypes: ['json'],
  detectJSON: () => true,
  jsonLimit: '512kb',
  parsedMethods: ['POST', 'PUT', 'PATCH', 'DELETE'],
});

async function readBody(ctx: RouterContext, { uploadBytes, body }: Route): Promise<unknown> {
  if (uploadBytes) {
    if (ctx.request.length > uploadBytes) throw new TooLarge(`A file can be at most ${uploadBytes / 2 ** 20} MB.`);
    return readRawBody(ctx.req, { limit: uploadBytes, length: ctx.request.length });
  }
  if (!body) return undefined;
  await parseJson(ctx, () => Promise.resolve());
  return body.parse(ctx.request.body);
}

/** The request as its route declares it. A query parameter with no value counts as left out. */
async function readInput(ctx: RouterContext, route: Route): Promise<{ params: object; query: unknown; body: unknown }> {
  if (!Object.values(ctx.params).every((id) => idField.safeParse(id).success)) throw new NotFound('record');
  const query = route.query?.parse(Object.fromEntries(Object.entries(ctx.query).filter(([, value]) => value)));
  return { params: ctx.params, query, body: await readBody(ctx, route) };
}

function jsonOf(answer: unknown): string {
  return answer instanceof JsonText ? answer.text : JSON.stringify(answer);
}

function respond(ctx: RouterContext, json: string | null): void {
  if (json !== null) ctx.type = 'json';
  ctx.body = json && Buffer.from(json);
}

/** Reading, exporting, deleting and signing in or out are never held to an account's limits. */
function addsData({ method, path, download }: Route): boolean {
  return method !== 'GET' && method !== 'DELETE' && !download && !path.startsWith('/auth/');
}

async function serve(app: App, ctx: RouterContext, name: RouteName): Promise<void> {
  const route: Route = routes[name];
  const handler = handlers[name] as (request: object) => Promise<unknown>;
  const toJson = (answer: unknown): string | null => (route.response ? jsonOf(answer) : null);
  const caller = { app, ip: ctx.ip, origin: originOf(app, `${ctx.protocol}://${ctx.host}`) };
  ctx.set('Cache-Control', 'no-store');
  if (route.open) return respond(ctx, toJson(await handler({ ...caller, ...(await readInput(ctx, route)) })));

  const session = await authenticate(app, ctx.get('Authorization').replace(/^Bearer /i, ''), caller.origin);
  if (route.uploadBytes) await app.limits.take('upload', session.books.account.id);
  const input = await readInput(ctx, route);
  const handle = async (commit: unknown): Promise<unknown> => {
    if (addsData(route) && !route.freesRoom) await admitWrite(session.books);
    return handler({ commit, ...caller, ...session, ...input });
  };

  const key = ctx.get('Idempotency-Key');
  if (key && route.method === 'POST' && addsData(route)) {
    const content = JSON.stringify([input.query, input.body instanceof Buffer ? digest(input.body) : input.body]);
    return respond(ctx, await answerOnce(session.books, { key, path: ctx.path, content }, handle, toJson));
  }

  const was = route.method === 'PATCH' ? wasSchema.parse(ctx.request.body).was : undefined;
  const answer = await handle((work: (tx: Transaction) => Promise<unknown>) =>
    session.books.transact(async (tx) => {
      if (was) await assertStillAsRead(tx, route, input, was);
      return work(tx);
    }),
  );
  if (!route.download) return respond(ctx, toJson(answer));
  ctx.attachment((answer as Download).filename);
  ctx.type = route.download;
  ctx.body = (answer as Download).content;
}

export function mountApi(app: App, router: Router): void {
  for (const name of Object.keys(routes) as RouteName[]) {
    router.register(routes[name].path, [routes[name].method], (ctx) => serve(app, ctx, name));
  }
}
