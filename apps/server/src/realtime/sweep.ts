import { isChatOnline } from '@direct-sales/domain';
import type { App } from '../app';
import { failureOf } from '../middleware/errors';
import { booksOf } from './handshake';
import type { ChatServer } from './sockets';

/**
 * Looks over this process's sockets for what no commit announces: a block of chat hours that began or ended, and a
 * session that expired or that an operator's command ended.
 */
export async function sweepSockets(app: App, io: ChatServer): Promise<void> {
  const onlineByAccount = new Map<string, boolean>();
  for (const socket of [...io.sockets.sockets.values()]) {
    const caller = socket.data;
    try {
      let online = caller.side === 'visitor' ? onlineByAccount.get(caller.accountId) : undefined;
      if (online === undefined) {
        const books = await booksOf(app, caller);
        online = isChatOnline(books.account.settings, books.now);
        onlineByAccount.set(caller.accountId, online);
      }
      if (caller.side === 'visitor' && caller.toldOnline !== online) {
        caller.toldOnline = online;
        socket.emit('presence', { online });
      }
    } catch (error) {
      // A failing database is logged once, and closes nobody's socket.
      if (failureOf(app, error).status >= 500) return;
      socket.disconnect(true);
    }
  }
}
