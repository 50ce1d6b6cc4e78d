import { newEntry } from '../outbox/entries';
import type { Entry } from '../outbox/stored';
import type { Count } from './slice';

export const countSubject = (productId: string): string => `count/${productId}`;

export function countEntry({ key, productId, name, counted, countedAt }: Count): Entry {
  const body = { kind: 'count', productId, counted, countedAt };
  const about = { title: `${name}: count of ${counted}`, subject: countSubject(productId), group: 'counts' };
  return newEntry('addStockMove', { body }, { key, ...about });
}

/** What an entry of the group `counts` says. */
export function countIn({ request }: Entry): Omit<Count, 'key' | 'name'> {
  return request.body as Count;
}
