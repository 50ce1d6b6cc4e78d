import type { ServerListeners } from '@direct-sales/contract';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

/** Who is at the other end of a socket: the consultant by her session, or one conversation's visitor. */
export type Caller = { accountId: string; ip: string; origin: string } & (
  | { side: 'consultant'; token: string; tokenHash: string }
  | { side: 'visitor'; conversationId: string; toldOnline?: boolean }
);

export type ChatServer = Server<DefaultEventsMap, ServerListeners, DefaultEventsMap, Caller>;
export type ChatSocket = Socket<DefaultEventsMap, ServerListeners, DefaultEventsMap, Caller>;

export const rooms = {
  consultant: (accountId: string): string => `consultant:${accountId}`,
  session: (tokenHash: string): string => `session:${tokenHash}`,
  visitors: (accountId: string): string => `visitors:${accountId}`,
  visitor: (conversationId: string): string => `visitor:${conversationId}`,
};

/** A socket's rooms follow from its handshake alone, so no event can get it into another. */
export function roomsOf(caller: Caller): string[] {
  return caller.side === 'consultant'
    ? [rooms.consultant(caller.accountId), rooms.session(caller.tokenHash)]
    : [rooms.visitors(caller.accountId), rooms.visitor(caller.conversationId)];
}
