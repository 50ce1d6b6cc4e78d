import { readerOf, type Route } from '@direct-sales/contract';
import { Conflict, InvalidInput } from '@direct-sales/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from '../db/books';
import { handlers } from './table';

type Fields = Record<string, unknown>;

/**
 * Refuses a PATCH whose fields no longer hold what its sender read, as its `was` gives that. A field that already holds
 * the new value is no conflict, so a change whose answer was lost can be sent again.
 */
export async function assertStillAsRead(
  tx: Transaction,
  route: Route,
  request: { body: unknown },
  was: Fields,
): Promise<void> {
  const reader = readerOf(route);
  if (!reader) throw new InvalidInput('was', 'This route does not take `was`.');
  const read = handlers[reader] as (request: object) => Promise<unknown>;
  const record = JSON.parse(JSON.stringify(await read({ ...request, books: tx }))) as Fields;
  const wanted = request.body as Fields;

  const unknown = Object.keys(was).find((name) => !Object.hasOwn(record, name));
  if (unknown) throw new InvalidInput('was', '`was` names a field that the record does not have.');
  const changed = Object.entries(record).filter(
    ([name, now]) =>
      Object.hasOwn(was, name) && !isDeepStrictEqual(now, was[name]) && !isDeepStrictEqual(now, wanted[name]),
  );
  if (changed.length === 0) return;
  const message = 'This was changed on another device, so nothing was saved. Look it over and try again.';
  throw new Conflict('changedElsewhere', message, Object.fromEntries(changed));
}
