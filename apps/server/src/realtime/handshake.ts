import { ServerResponse } from 'node:http';
import { handshakeSchema } from '@direct-sales/contract';
import Koa from 'koa';
import type { App } from '../app';
import { openBooks, originOf, type Books } from '../db/books';
import { NotFound, Unauthorized } from '../errors';
import { authenticate } from '../services/accounts/sessions';
import { findVisit } from '../services/chat/entry';
import type { Caller, ChatSocket } from './sockets';

/** Makes the function that finds out who a new socket is, or refuses it. */
export function createIdentifier(app: App): (socket: ChatSocket) => Promise<Caller> {
  // Koa reads the address and host, so that a proxy's headers count exactly as they do over HTTP.
  const { trustedProxies } = app.config;
  const koa = new Koa({ proxy: trustedProxies > 0, maxIpsCount: trustedProxies });

  return async ({ request, handshake }) => {
    const { ip, protocol, host } = koa.createContext(request, new ServerResponse(request));
    const origin = originOf(app, `${protocol}://${host}`);
    await app.limits.take('publicPage', ip);

    const { data: auth } = handshakeSchema.safeParse(handshake.auth);
    if (!auth) throw new Unauthorized();
    if ('token' in auth) {
      const { books, tokenHash } = await authenticate(app, auth.token, origin);
      return { side: 'consultant', accountId: books.account.id, ip, origin, token: auth.token, tokenHash };
    }
    const { accountId, id, blocked } = (await findVisit(app, auth.visitor, origin)).conversation;
    if (blocked) throw new NotFound('conversation');
    return { side: 'visitor', accountId, ip, origin, conversationId: id };
  };
}

/** The caller's books as they stand now. Her session is checked again each time, as it is for each request. */
export async function booksOf(app: App, caller: Caller): Promise<Books> {
  if (caller.side === 'visitor') return openBooks(app, caller.accountId, caller.origin);
  return (await authenticate(app, caller.token, caller.origin)).books;
}
