import { defineRoutes } from '../route';

export const linkRoutes = defineRoutes({});
