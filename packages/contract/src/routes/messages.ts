import { defineRoutes } from '../route';

export const messageRoutes = defineRoutes({});
