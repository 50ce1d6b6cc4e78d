import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** An id that sorts by time, which keeps indexes compact and gives lists a stable order. */
export function newId(): string {
  return v7();
}

/** A token or private address that cannot be guessed. */
export function newSecret(bytes = 18): string {
  return randomBytes(bytes).toString('base64url');
}

export function digest(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}
