import { hash, randomBytes, randomUUID } from 'node:crypto';
import { v7 } from 'uuid';

let last = { msecs: 0, seq: 0 };

/** An id that sorts by time, which keeps indexes compact and gives lists a stable order. */
export function newId(): string {
  // Left to itself, uuid asks the system for random bytes on every call. `randomUUID` draws on a pool.
  const random = Buffer.from(randomUUID().replaceAll('-', ''), 'hex');
  const msecs = Date.now();
  last = msecs > last.msecs ? { msecs, seq: random.readUInt32BE() >>> 2 } : { ...last, seq: last.seq + 1 };
  return v7({ random, ...last });
}

/** A token or private address that cannot be guessed. */
export function newSecret(bytes = 18): string {
  return randomBytes(bytes).toString('base64url');
}

export function digest(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}
