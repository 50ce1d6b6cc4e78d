import type { recoveryRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const recoveryHandlers: Handlers<typeof recoveryRoutes> = {};
