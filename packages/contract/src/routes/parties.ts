import { defineRoutes } from '../route';

export const partyRoutes = defineRoutes({});
