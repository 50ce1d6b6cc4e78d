import { z } from 'zod';
import type { Account } from '../../db/account';
import type { Books } from '../../db/books';
import { digest } from '../../ids';

/** The last entry of one change log that a phone has: its revision, id and kind. */
const placeSchema = z.tuple([z.int(), z.string().regex(/^[\w-]*$/), z.string().regex(/^\w*$/)]);
export type Place = z.infer<typeof placeSchema>;

const cursorSchema = z.object({ history: z.string(), own: placeSchema, shared: placeSchema, settings: z.string() });
export type Cursor = z.infer<typeof cursorSchema>;

const START: Place = [-1, '', ''];

export function fingerprint(value: unknown): string {
  return digest(JSON.stringify(value)).slice(0, 16);
}

/** Revisions compare only within one account, and only since its last restore. A new discount changes every cost. */
function historyOf({ id, restoredAt, settings }: Account): string {
  return fingerprint([id, restoredAt, settings.wholesaleDiscountPercent]);
}

export function firstCursor({ account }: Books): Cursor {
  return { history: historyOf(account), own: START, shared: START, settings: '' };
}

/** Null where the phone has to start again. A place beyond her revision means that older files were put back by hand. */
export function readCursor({ account }: Books, text = ''): Cursor | null {
  try {
    const cursor = cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
    return cursor.history === historyOf(account) && cursor.own[0] <= account.revision ? cursor : null;
  } catch {
    return null;
  }
}

export function writeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}
