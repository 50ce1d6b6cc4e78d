import type { fileRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const fileHandlers: Handlers<typeof fileRoutes> = {};
