import { defineRoutes } from '../route';

export const fileRoutes = defineRoutes({});
