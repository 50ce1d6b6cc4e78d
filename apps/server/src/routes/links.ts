import type { linkRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const linkHandlers: Handlers<typeof linkRoutes> = {};
