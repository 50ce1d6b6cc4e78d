import { extname } from 'node:path';
import type { Middleware } from 'koa';
import send from 'koa-send';
import type { App } from '../app';

const BASE = '/app/';
const YEAR_MS = 365 * 24 * 3600 * 1000;

/** React Native for the web writes its styles inline. Frames are the gateway's pages; media is her welcome video. */
const POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' blob: https:",
  "frame-src 'self' blob: https:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The app's web build. Its files have their hash in their names; every other path is a screen. */
export function serveWebApp({ config }: App): Middleware {
  return async (ctx, next) => {
    if (ctx.method !== 'GET' && ctx.method !== 'HEAD') return next();
    if (ctx.path === '/' || ctx.path === '/app') return ctx.redirect(BASE);
    if (!ctx.path.startsWith(BASE)) return next();

    const file = ctx.path.slice(BASE.length);
    const hashed = /^(_expo|assets)\//.test(file);
    ctx.set({ 'Content-Security-Policy': POLICY, Vary: 'Accept-Encoding' });
    const options = { root: config.webDir, maxage: hashed ? YEAR_MS : 0, immutable: hashed };
    await send(ctx, extname(file) ? file : 'index.html', options);
  };
}
