import type { changeRoutes } from '@direct-sales/contract';
import { listChanges } from '../services/changes/changes';
import type { Handlers } from './handler';

export const changeHandlers: Handlers<typeof changeRoutes> = {
  listChanges: ({ books, query }) => listChanges(books, query),
};
