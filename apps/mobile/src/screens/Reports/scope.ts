import { dateField, type TakingsQuery } from '@direct-sales/contract';
import { periodOf, type Period } from '@direct-sales/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useDates } from '../../components';
import type { ScopeParams, ScopeView } from '../../navigation/params/reports';

/** What a report is of. It keeps every choice, so that going back to a view finds it as she left it. */
export interface Scope {
  view: ScopeView;
  /** A day within the day, week, month, quarter or year in view. */
  day: string;
  dates: Period;
  partyId?: string;
}

export const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'dates', label: 'Dates' },
  { value: 'party', label: 'Party' },
] as const;

function queryOf({ view, day, dates, partyId }: Scope): TakingsQuery | null {
  if (view === 'party') return partyId ? { partyId } : null;
  return view === 'dates' ? dates : periodOf(view, day);
}

interface ScopeState {
  scope: Scope;
  /** Null until she has chosen a party. */
  query: TakingsQuery | null;
  change: (change: Partial<Scope>) => void;
}

/** The params may come from a typed address, so any that makes no sense is passed over. */
export function useScope(usual: ScopeView, { view, partyId, ...days }: ScopeParams = {}): ScopeState {
  const today = useDates().today();
  const [from, to] = [dateField.safeParse(days.from).data, dateField.safeParse(days.to).data];
  const [scope, setScope] = useState<Scope>({
    view: partyId ? 'party' : (VIEWS.find(({ value }) => value === view)?.value ?? usual),
    day: from ?? today,
    dates: from && to && from <= to ? { from, to } : { from: periodOf('month', today).from, to: today },
    partyId,
  });
  return { scope, query: queryOf(scope), change: (next) => setScope({ ...scope, ...next }) };
}

export function formatDay(day: string, pattern: string): string {
  return format(parseISO(day), pattern);
}
