import type { AnyRequest } from '@direct-sales/api-client';
import type { RouteName } from '@direct-sales/contract';

/** Less its empty values, so that an empty search is the plain list. */
export function filledIn(values: Record<string, unknown> = {}): [string, unknown][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined && value !== '')
    .sort(([a], [b]) => (a < b ? -1 : 1));
}

/** Names one answer, or the loaded pages of a list, in the cache and on the phone's storage. */
export function readKey(name: RouteName, kind: 'one' | 'pages', { params, query }: AnyRequest): string {
  return `${name}/${kind}/${JSON.stringify([filledIn(params), filledIn(query)])}`;
}
