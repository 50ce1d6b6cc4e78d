import type { messageRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const messageHandlers: Handlers<typeof messageRoutes> = {};
