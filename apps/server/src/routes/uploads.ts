import { Readable } from 'node:stream';
import type Router from '@koa/router';
import parseRange from 'range-parser';
import type { App } from '../app';
import { authenticate } from '../services/accounts/sessions';
import { findUpload, isPrivateUpload, readUpload } from '../services/uploads/uploads';

/** Pictures and videos, whole or by range: Safari plays no video without ranges. */
export function mountUploads(app: App, router: Router): void {
  router.get(/^\/uploads\/([\w-]+)$/, async (ctx) => {
    const id = ctx.captures?.[0] ?? '';
    const token = ctx.get('Authorization').replace(/^Bearer /i, '');
    const session = isPrivateUpload(id) ? await authenticate(app, token, `${ctx.protocol}://${ctx.host}`) : null;
    const upload = await findUpload(app, id, session?.books.account.id);
    const ranges = parseRange(upload.size, ctx.get('Range'));
    const range = Array.isArray(ranges) ? ranges[0] : undefined;
    const { start, end } = range ?? { start: 0, end: upload.size - 1 };
    ctx.set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': session ? 'no-store' : 'public, max-age=31536000, immutable',
      'Content-Security-Policy': "default-src 'none'; media-src 'self'; sandbox",
      ...(range && { 'Content-Range': `bytes ${start}-${end}/${upload.size}` }),
    });
    ctx.status = range ? 206 : 200;
    ctx.type = upload.mediaType;
    ctx.body = Readable.from(readUpload(app.database.reader, upload, start, end));
    ctx.length = end - start + 1;
  });
}
