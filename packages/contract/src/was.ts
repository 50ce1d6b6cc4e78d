import { z } from 'zod';
import type { Route } from './route';
import { routes, type RouteName } from './table';

/** What a PATCH's body may hold besides its changes. */
export const wasSchema = z.object({
  was: z
    .record(z.string(), z.unknown())
    .optional()
    .describe('Fields of the record as they were read. If one has changed since, the answer is 409 `changedElsewhere`'),
});

/** The route that reads the one record that this PATCH changes. Only a PATCH that has one takes `was`. */
export function readerOf({ method, path }: Route): RouteName | undefined {
  if (method !== 'PATCH') return undefined;
  const reads = (route: Route): boolean => route.method === 'GET' && route.path === path && !route.query;
  return (Object.keys(routes) as RouteName[]).find((name) => reads(routes[name]));
}
