export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A stored time (epoch milliseconds) as the API gives it. */
export function iso(at: number): string {
  return new Date(at).toISOString();
}
