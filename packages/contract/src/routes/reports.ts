import { defineRoutes } from '../route';

export const reportRoutes = defineRoutes({});
