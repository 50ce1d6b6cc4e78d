import { TZDate } from '@date-fns/tz';
import { dayOf, shiftDay } from '@direct-sales/domain';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';
import { useAppSelector } from '../store';
import { selectSession } from '../store/session/selectors';

/** `when` is an ISO time or a `YYYY-MM-DD` date. */
interface Dates {
  /** `YYYY-MM-DD`, by the server's clock. */
  today: () => string;
  /** `Mar 10, 2026` */
  date: (when: string) => string;
  /** `Today`, `Yesterday`, `Tomorrow` or `Tue, Mar 10, 2026`, for the header over a day's rows. */
  dayHeading: (when: string) => string;
  /** `2:30 PM` */
  time: (at: string) => string;
  /** `Mar 10, 2026, 2:30 PM` */
  dateTime: (at: string) => string;
  /** The ISO time at which her clock shows `HH:mm` on a day. */
  at: (day: string, time: string) => string;
}

const dayOfMinute = lruMemoize(dayOf);

/** Dates and times in her account's time zone, wherever the phone is. */
export function useDates(): Dates {
  const timeZone = useAppSelector((state) => selectSession(state).user.timeZone);

  // Read afresh at each change of the store, so that what was drawn from these does not outlast its day.
  const today = useAppSelector(({ preferences }) =>
    dayOfMinute(+startOfMinute(Date.now() + preferences.clockOffsetMs), timeZone),
  );

  return useMemo(() => {
    const dayAt = weakMapMemoize((at: number) => dayOf(at, timeZone));
    const day = (when: string): string => (when.includes('T') ? dayAt(Date.parse(when)) : when);
    const clock = (at: string, pattern: string): string => format(new TZDate(Date.parse(at), timeZone), pattern);

    const [yesterday, tomorrow] = [shiftDay(today, -1), shiftDay(today, 1)];
    const nearby = { [yesterday]: 'Yesterday', [today]: 'Today', [tomorrow]: 'Tomorrow' };

    return {
      today: () => today,
      dayHeading: (when) => nearby[day(when)] ?? format(parseISO(day(when)), 'EEE, MMM d, yyyy'),
      date: (when) => format(parseISO(day(when)), 'MMM d, yyyy'),
      time: (at) => clock(at, 'h:mm a'),
      dateTime: (at) => clock(at, 'MMM d, yyyy, h:mm a'),
      at: (date, time) => new Date(+parse(`${date} ${time}`, 'yyyy-MM-dd HH:mm', TZDate.tz(timeZone))).toISOString(),
    };
  }, [today, timeZone]);
}
