import type { TakingsQuery } from '@direct-sales/contract';
import { periodOf, type Period, type PeriodUnit } from '@direct-sales/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** What the takings are of. It keeps every choice, so that going back to a view finds it as she left it. */
export interface Scope {
  view: PeriodUnit | 'dates' | 'party';
  /** A day within the day, week, month or year in view. */
  day: string;
  dates: Period;
  partyId?: string;
}

export function queryOf({ view, day, dates, partyId }: Scope): TakingsQuery | null {
  if (view === 'party') return partyId ? { partyId } : null;
  return view === 'dates' ? dates : periodOf(view, day);
}

export function formatDay(day: string, pattern: string): string {
  return format(parseISO(day), pattern);
}
