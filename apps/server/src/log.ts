import { createLogger, format, transports, type Logger } from 'winston';

export function createLog(level: string): Logger {
  return createLogger({
    level,
    silent: level === 'silent',
    format: format.combine(format.timestamp(), format.json()),
    transports: [new transports.Console({ stderrLevels: ['error', 'warn', 'info'] })],
  });
}

/** Only the stack: a driver's error object can carry the values of the query that failed. */
export function describeError(error: unknown): { error: string } {
  return { error: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}
