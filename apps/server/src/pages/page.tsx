import { hash } from 'node:crypto';
import { idField } from '@direct-sales/contract';
import { bodyParser } from '@koa/bodyparser';
import type Router from '@koa/router';
import type { RouterContext } from '@koa/router';
import type { JSX } from 'preact';
import { renderToString } from 'preact-render-to-string';
import type { App } from '../app';
import { originOf } from '../db/books';
import { NotFound } from '../errors';
import { failureOf } from '../middleware/errors';
import type { FormState } from './Field';
import { Layout } from './Layout';
import { STYLES } from './styles';

export interface Visit {
  app: App;
  /** For cookies, the query and the status. */
  ctx: RouterContext;
  origin: string;
  /** A parameter of the path. */
  param(name: string): string;
  /** The posted form. Empty fields are left out. */
  form: FormState['values'];
}

/** A page, or the address to go on to. */
export type PageAnswer = JSX.Element | { redirect: string };

export interface PublicPage {
  path: string;
  get?(visit: Visit): Promise<PageAnswer>;
  post?(visit: Visit): Promise<PageAnswer>;
  /** The inline script that the page may run, beside files from this server. */
  script?: string;
}

const parseForm = bodyParser({ enableTypes: ['form'], formLimit: '32kb' });

const allowed = (source: string): string => `'sha256-${hash('sha256', source, 'base64')}'`;

/** Forms may lead on to https, for the gateway's card page. Only the app may frame a page, for its preview. */
function policyOf({ script }: PublicPage): string {
  return [
    "default-src 'none'",
    `style-src 'self' ${allowed(STYLES)}`,
    `script-src 'self'${script ? ` ${allowed(script)}` : ''}`,
    "img-src 'self' data:",
    "media-src 'self' https:",
    "connect-src 'self'",
    "form-action 'self' https:",
    "base-uri 'none'",
    "frame-ancestors 'self'",
  ].join('; ');
}

async function readVisit(app: App, ctx: RouterContext): Promise<Visit> {
  await app.limits.take(ctx.method === 'POST' ? 'publicForm' : 'publicPage', ctx.ip);
  if (!Object.values(ctx.params).every((id) => idField.safeParse(id).success)) throw new NotFound('page');
  await parseForm(ctx, () => Promise.resolve());
  const fields = Object.entries(ctx.request.body ?? {}).filter(
    ([, value]) => typeof value === 'string' && value.trim(),
  );
  const origin = originOf(app, `${ctx.protocol}://${ctx.host}`);
  return { app, ctx, origin, param: (name) => ctx.params[name] ?? '', form: Object.fromEntries(fields) };
}

function failurePage(app: App, ctx: RouterContext, error: unknown): JSX.Element {
  const { status, body } = failureOf(app, error);
  ctx.status = status;
  return (
    <Layout title={status === 404 ? 'This link does not work' : 'That did not work'}>
      <p class="card danger">
        {status === 404 ? 'It may be mistyped, or no longer in use. Ask for a new one.' : body.message}
      </p>
    </Layout>
  );
}

/** Runs a form's action. If the visitor can put it right, the form is shown again with what she typed and why. */
export async function tryForm(
  { app, ctx, form }: Visit,
  action: () => Promise<PageAnswer>,
  showAgain: (form: FormState, message: string) => Promise<PageAnswer> | PageAnswer,
): Promise<PageAnswer> {
  try {
    return await action();
  } catch (error) {
    const { status, body } = failureOf(app, error);
    if (status === 404) throw error;
    ctx.status = status;
    return showAgain({ values: form, errors: body.fields ?? {} }, body.message);
  }
}

export function mountPage(app: App, router: Router, page: PublicPage): void {
  const headers = { 'Content-Security-Policy': policyOf(page), 'Cache-Control': 'no-store' };
  for (const method of ['get', 'post'] as const) {
    const handler = page[method];
    if (!handler) continue;
    router[method](page.path, async (ctx) => {
      ctx.set(headers);
      const answer = await readVisit(app, ctx)
        .then(handler)
        .catch((error: unknown) => failurePage(app, ctx, error));
      if ('redirect' in answer) {
        ctx.status = 303;
        return ctx.redirect(answer.redirect);
      }
      ctx.type = 'html';
      ctx.body = `<!doctype html>${renderToString(answer)}`;
    });
  }
}
