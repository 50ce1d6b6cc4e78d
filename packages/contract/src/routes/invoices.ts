import { defineRoutes } from '../route';

export const invoiceRoutes = defineRoutes({});
