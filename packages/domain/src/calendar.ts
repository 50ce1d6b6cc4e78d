import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const DAY_FORMAT = 'yyyy-MM-dd';

/** What a clock in a time zone shows at a moment, as `YYYY-MM-DD HH:mm:ss`. */
export function wallClock(at: number, timeZone: string): string {
  const shifted = new Date(at + tzOffset(timeZone, new Date(at)) * 60_000).toISOString();
  return `${shifted.slice(0, 10)} ${shifted.slice(11, 19)}`;
}

/** The `YYYY-MM-DD` date that a moment falls on in a time zone. */
export function dayOf(at: number, timeZone: string): string {
  return wallClock(at, timeZone).slice(0, DAY_FORMAT.length);
}

/** The moment at which a clock in a time zone shows `HH:mm` on a `YYYY-MM-DD` date. */
export function momentAt(day: string, time: string, timeZone: string): number {
  const date = parseISO(day);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new TZDate(date.getFullYear(), date.getMonth(), date.getDate(), hours, minutes, timeZone).getTime();
}

/** The moment at which a `YYYY-MM-DD` date begins in a time zone. */
export function dayStart(day: string, timeZone: string): number {
  return momentAt(day, '00:00', timeZone);
}

export function shiftDay(day: string, days: number): string {
  return lightFormat(addDays(parseISO(day), days), DAY_FORMAT);
}

/** `March 14, 2027` for a `YYYY-MM-DD` date, and `March 14` for a birthday that is only `MM-DD`. */
export function describeDay(day: string): string {
  const hasYear = day.length === DAY_FORMAT.length;
  const style = { month: 'long', day: 'numeric', year: hasYear ? 'numeric' : undefined } as const;
  return parseISO(hasYear ? day : `2000-${day}`).toLocaleDateString('en-US', style);
}
