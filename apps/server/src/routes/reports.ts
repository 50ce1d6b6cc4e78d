import type { reportRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const reportHandlers: Handlers<typeof reportRoutes> = {};
