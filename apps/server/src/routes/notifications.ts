import type { notificationRoutes } from '@direct-sales/contract';
import { listNotifications, readNotifications } from '../services/notifications/notifications';
import type { Handlers } from './handler';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: ({ books, query }) => listNotifications(books, query),
  readNotifications: ({ commit }) => commit((tx) => readNotifications(tx)),
};
