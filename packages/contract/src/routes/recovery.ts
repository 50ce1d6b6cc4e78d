import { defineRoutes } from '../route';

export const recoveryRoutes = defineRoutes({});
