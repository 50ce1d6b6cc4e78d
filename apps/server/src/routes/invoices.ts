import type { invoiceRoutes } from '@direct-sales/contract';
import type { Handlers } from './handler';

export const invoiceHandlers: Handlers<typeof invoiceRoutes> = {};
