import type { AnyRequest } from '@direct-sales/api-client';
import type { RouteName } from '@direct-sales/contract';

export interface ReadArg {
  name: RouteName;
  request: AnyRequest;
}

/** `one` holds an answer, `pages` the loaded pages of a list, and `whole` a list fetched ahead for offline use. */
type ReadKind = 'one' | 'pages' | 'whole';

function filledIn(values: Record<string, unknown> = {}): [string, unknown][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined && value !== '')
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

/** A request less its empty query values, so that an empty search is the plain list. */
export function readArg(name: RouteName, { params, query }: AnyRequest = {}): ReadArg {
  return { name, request: { params, query: Object.fromEntries(filledIn(query)) } };
}

export function readKey(kind: ReadKind, { name, request }: ReadArg): string {
  return `${name}/${kind}/${JSON.stringify([filledIn(request.params), filledIn(request.query)])}`;
}

/** The request that a key was made from. */
export function argOf(key: string): ReadArg {
  const [params, query] = (JSON.parse(key.slice(key.indexOf('['))) as [string, never][][]).map(Object.fromEntries);
  return { name: key.slice(0, key.indexOf('/')) as RouteName, request: { params, query } };
}

export function isKeyOf(name: RouteName, key: string): boolean {
  return key.startsWith(`${name}/`);
}
