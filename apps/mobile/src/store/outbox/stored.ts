import type { Migrations } from '../persistence';

/* The outbox as the phone stores it. These types borrow from no other, so they change only here, with a migration. */

/** Why a try failed. The status is null where no answer came. */
export interface Problem {
  status: number | null;
  code: string;
  message: string;
  fields?: Record<string, string>;
  details?: unknown;
}

/** One write that must take effect once. */
export interface Entry {
  /** Its idempotency key, the same on every try. */
  key: string;
  /** A route's name, or a chat event's. */
  name: string;
  request: { params?: Record<string, string>; query?: Record<string, unknown>; body?: unknown };
  timeoutMs?: number;
  /** What it is, in her words. */
  title: string;
  /** What it is about. Entries of one subject go in order. */
  subject: string;
  /** Entries of a group are shown by that feature's own screens, and the others under every screen's title. */
  group?: string;
  /** The units that it will take from her shelf, which the phone shows as gone already. A bundle is named as such. */
  takes?: { productId: string; qty: number }[];
  /** Whatever its screen needs to show or correct it. */
  memo?: unknown;
  /** `ready` waits for her tap, and `waiting` for the server's answer, which makes it `sent` or `refused`. */
  state: 'ready' | 'waiting' | 'sent' | 'refused';
  /** The refusal or, while it is waiting, why the last try settled nothing. */
  problem?: Problem;
  answer?: unknown;
}

export interface Outbox {
  /** Oldest first. */
  entries: Entry[];
}

export const outboxMigrations: Migrations = { 1: (stored: Outbox) => stored };
