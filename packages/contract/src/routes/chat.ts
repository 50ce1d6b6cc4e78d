import { defineRoutes } from '../route';

export const chatRoutes = defineRoutes({});
