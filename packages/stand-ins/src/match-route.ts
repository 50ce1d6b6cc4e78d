import { routes, type Route, type RouteName } from '@direct-sales/contract';

interface Match {
  name: RouteName;
  route: Route;
  params: Record<string, string>;
}

/** The contract's route for a request. A fixed path wins over one with parameters. */
export function matchRoute(method: string, path: string): Match | undefined {
  const matches = (Object.entries(routes) as [RouteName, Route][]).flatMap(([name, route]) => {
    const found = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    if (!found || route.method !== method.toUpperCase()) return [];
    const params = Object.entries(found.groups ?? {}).map(([key, value]) => [key, decodeURIComponent(value)]);
    return { name, route, params: Object.fromEntries(params) as Match['params'] };
  });
  return matches.find(({ route }) => route.path === path) ?? matches[0];
}
