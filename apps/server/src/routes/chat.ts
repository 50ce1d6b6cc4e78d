import type { chatRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const chatHandlers: Handlers<typeof chatRoutes> = {};
