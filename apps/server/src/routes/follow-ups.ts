import type { followUpRoutes } from '@direct-sales/contract';
import { createFollowUp, listFollowUps, markFollowUp } from '../services/follow-ups/follow-ups';
import { listReminders } from '../services/follow-ups/reminders';
import type { Handlers } from './handler';

export const followUpHandlers: Handlers<typeof followUpRoutes> = {
  listFollowUps: ({ books, query }) => listFollowUps(books, query),
  createFollowUp: ({ body, commit }) => commit((tx) => createFollowUp(tx, body)),
  markFollowUp: ({ params, body, commit }) => commit((tx) => markFollowUp(tx, params.id, body)),
  listReminders: async ({ books }) => ({ items: await listReminders(books) }),
};
