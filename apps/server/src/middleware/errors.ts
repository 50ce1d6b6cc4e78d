import type { ErrorBody } from '@direct-sales/contract';
import { InvalidInput, Refusal, type FieldMessages } from '@direct-sales/domain';
import type { Middleware } from 'koa';
import { ZodError } from 'zod';
import type { App } from '../app';
import { faultOf, type Fault } from '../db/faults';
import { Gone, NotFound, TooLarge, TooManyRequests, Unauthorized } from '../errors';
import { describeError } from '../log';

const STATUSES = [
  [Unauthorized, 401],
  [NotFound, 404],
  [Gone, 404],
  [TooLarge, 413],
  [InvalidInput, 422],
  [TooManyRequests, 429],
] as const;

const FAULT_MESSAGES: Record<Fault, string> = {
  diskFull: 'The server has no room to save this. Try again later.',
  busy: 'The server is busy. Try again in a moment.',
  unreachable: 'The server cannot reach its database. Try again in a moment.',
};

interface Failure {
  status: number;
  body: ErrorBody;
}

function invalid({ issues }: ZodError): Failure {
  const fields: FieldMessages = {};
  for (const { path, message } of issues.slice(0, 50)) fields[path.join('.') || 'body'] ??= message;
  return { status: 422, body: { code: 'invalid', message: issues[0]?.message ?? 'Check the input.', fields } };
}

/** What any error means to the caller. One that is not the caller's doing is logged, and tells nothing. */
export function failureOf(app: App, error: unknown): Failure {
  if (error instanceof ZodError) return invalid(error);
  if (error instanceof Refusal) {
    const { code, message, fields, details } = error;
    return {
      status: STATUSES.find(([kind]) => error instanceof kind)?.[1] ?? 409,
      body: { code, message, fields, details },
    };
  }
  // Koa's libraries mark what they refuse with an HTTP status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return { status, body: { code: 'tooLarge', message: 'That is too large to send.' } };
  if (status === 404) return failureOf(app, new NotFound('page'));
  if (status < 500) return { status: 422, body: { code: 'invalid', message: 'The request could not be read.' } };

  app.log.error('A request failed', describeError(error));
  const fault = faultOf(error);
  if (fault) return { status: 503, body: { code: 'unavailable', message: FAULT_MESSAGES[fault] } };
  return {
    status: 500,
    body: { code: 'serverError', message: 'Something went wrong on the server. Please try again.' },
  };
}

export function answerErrors(app: App): Middleware {
  return async (ctx, next) => {
    try {
      await next();
      if (ctx.status === 404 && ctx.body === undefined) throw new NotFound('address');
    } catch (error) {
      const { status, body } = failureOf(app, error);
      if (error instanceof TooManyRequests) ctx.set('Retry-After', String(error.retryAfterSeconds));
      ctx.status = status;
      ctx.body = body;
    }
  };
}
