import { useState } from 'react';

interface UnitEntries<Entry> {
  /** Undefined until she enters something, and again once that is outdated. */
  entries: Record<string, Entry> | undefined;
  /** What she entered was for an earlier state of the order, as after an answer that was lost. */
  outdated: boolean;
  enter: (changes: Record<string, Entry>) => void;
}

/** What she enters to receive, deliver or return. It lapses when `unitsLeft` changes, so that it is not booked twice. */
export function useUnitEntries<Entry>(unitsLeft: number): UnitEntries<Entry> {
  const [entered, setEntered] = useState<{ unitsLeft: number; entries: Record<string, Entry> }>();
  const entries = entered?.unitsLeft === unitsLeft ? entered.entries : undefined;
  return {
    entries,
    outdated: entered !== undefined && !entries,
    enter: (changes) => setEntered({ unitsLeft, entries: { ...entries, ...changes } }),
  };
}
