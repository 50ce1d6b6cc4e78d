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
