import { defineRoutes } from '../route';

export const stockReportRoutes = defineRoutes({});
