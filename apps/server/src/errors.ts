import type { GoneDetails } from '@direct-sales/contract';
import { Refusal } from '@direct-sales/domain';

export class Unauthorized extends Refusal {
  constructor(message = 'Please sign in again.', code = 'unauthorized') {
    super(code, message);
  }
}

/** Also the answer for another account's id. */
export class NotFound extends Refusal {
  constructor(what: string) {
    super('notFound', `That ${what} was not found.`);
  }
}

/** A record of hers that was deleted or merged, and that older records may still lead to. It answers as `NotFound`. */
export class Gone extends Refusal {
  constructor(message: string, details: GoneDetails = { mergedInto: null }) {
    super('notFound', message, undefined, details);
  }
}

export class TooLarge extends Refusal {
  constructor(message: string, code = 'tooLarge') {
    super(code, message);
  }
}

export class TooManyRequests extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super('tooManyRequests', `Too many tries. Wait ${Math.ceil(retryAfterSeconds / 60)} min and try again.`);
  }
}

export function found<T>(value: T | undefined | null, what: string): T {
  if (value === undefined || value === null) throw new NotFound(what);
  return value;
}
