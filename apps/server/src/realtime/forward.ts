import type { App } from '../app';
import { rooms, type ChatServer } from './sockets';

/** Passes what commits announce on to the sockets that it concerns, in whichever process they are. */
export function forwardAppEvents({ events }: App, io: ChatServer): void {
  events.on('chat', (accountId, { name, payload }) => {
    const visitor = name === 'unread' ? [] : [rooms.visitor(payload.conversationId)];
    io.to([rooms.consultant(accountId), ...visitor]).emit(name, payload as never);
  });
  events.on('notification', (accountId, notification) => {
    io.to(rooms.consultant(accountId)).emit('notification', notification);
  });
  events.on('sessionsEnded', (tokenHashes) => {
    // An empty list of rooms would mean every socket.
    if (tokenHashes.length > 0) io.in(tokenHashes.map(rooms.session)).disconnectSockets(true);
  });
  events.on('conversationEnded', (id) => io.in(rooms.visitor(id)).disconnectSockets(true));
  events.on('accountDeleted', (accountId) => {
    io.in([rooms.consultant(accountId), rooms.visitors(accountId)]).disconnectSockets(true);
  });
}
