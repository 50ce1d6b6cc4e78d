import type { messageRoutes } from '@direct-sales/contract';
import { listOutbox, markMessage, openMessage } from '../services/messages/outbox';
import type { Handlers } from './handler';

export const messageHandlers: Handlers<typeof messageRoutes> = {
  listOutbox: ({ books, query }) => listOutbox(books, query),
  openMessage: ({ params, commit }) => commit((tx) => openMessage(tx, params.id)),
  markMessage: ({ params, body, commit }) => commit((tx) => markMessage(tx, params.id, body.status)),
};
