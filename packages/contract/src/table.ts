import { accountRoutes } from './routes/accounts';
import { catalogRoutes } from './routes/catalog';
import { contactRoutes } from './routes/contacts';
import { inventoryRoutes } from './routes/inventory';

/** Every route of the API: the one source of validation, client types and the OpenAPI reference. */
export const routes = {
  ...accountRoutes,
  ...catalogRoutes,
  ...contactRoutes,
  ...inventoryRoutes,
};
export type Routes = typeof routes;
export type RouteName = keyof Routes;
