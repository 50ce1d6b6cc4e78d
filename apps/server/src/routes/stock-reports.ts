import type { stockReportRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const stockReportHandlers: Handlers<typeof stockReportRoutes> = {};
