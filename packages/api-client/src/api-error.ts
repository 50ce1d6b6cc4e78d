import type { ErrorBody } from '@direct-sales/contract';

/** The one way in which a call fails. Its message is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  readonly fields: ErrorBody['fields'];
  readonly details: unknown;

  /** @param status The HTTP status of a refusal, or null where the server gave no answer. */
  constructor(
    readonly status: number | null,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
    this.details = body.details;
  }

  static offline(message = 'The server did not answer. Check your connection and try again.'): ApiError {
    return new ApiError(null, { code: 'offline', message });
  }

  get isOffline(): boolean {
    return this.status === null;
  }

  /** The server said no, and so changed nothing. After any other failure a write may or may not have happened. */
  get isRefusal(): boolean {
    return this.status !== null && this.status < 500;
  }
}
