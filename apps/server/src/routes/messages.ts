import type { messageRoutes } from '@direct-sales/contract';
import { listOutbox, markMessage } from '../services/messages/outbox';
import type { Handlers } from './handler';

export const messageHandlers: Handlers<typeof messageRoutes> = {
  listOutbox: ({ books, query }) => listOutbox(books, query),
  markMessage: ({ params, body, commit }) => commit((tx) => markMessage(tx, params.id, body.status)),
};
