import { addMonths } from 'date-fns/addMonths';
import { getDay } from 'date-fns/getDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { shiftDay } from './calendar';

/** Whole days, written `YYYY-MM-DD`, with both ends included. */
export interface Period {
  from: string;
  to: string;
}

export type PeriodUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** The day, week (from Sunday), month, quarter or year that holds `day`, or the one that many `steps` after it. */
export function periodOf(unit: PeriodUnit, day: string, steps = 0): Period {
  const monthsAfter = (first: string, months: number): string =>
    lightFormat(addMonths(parseISO(first), months), 'yyyy-MM-dd');
  const startOf: (step: number) => string = {
    day: (step: number) => shiftDay(day, step),
    week: (step: number) => shiftDay(day, 7 * step - getDay(parseISO(day))),
    month: (step: number) => monthsAfter(`${day.slice(0, 7)}-01`, step),
    quarter: (step: number) => monthsAfter(`${day.slice(0, 7)}-01`, 3 * step - (parseISO(day).getMonth() % 3)),
    year: (step: number) => monthsAfter(`${day.slice(0, 4)}-01-01`, 12 * step),
  }[unit];
  return { from: startOf(steps), to: shiftDay(startOf(steps + 1), -1) };
}
