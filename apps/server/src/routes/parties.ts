import type { partyRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const partyHandlers: Handlers<typeof partyRoutes> = {};
