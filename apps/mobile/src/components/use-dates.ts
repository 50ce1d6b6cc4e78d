import { TZDate } from '@date-fns/tz';
import { dayOf, shiftDay } from '@direct-sales/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo } from 'react';
import { serverNow, useAppDispatch, useAppSelector } from '../store';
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
}

/** Dates and times in her account's time zone, wherever the phone is. */
export function useDates(): Dates {
  const dispatch = useAppDispatch();
  const timeZone = useAppSelector((state) => selectSession(state).user.timeZone);

  return useMemo(() => {
    const dayAt = weakMapMemoize((at: number) => dayOf(at, timeZone));
    const today = (): string => dayAt(startOfMinute(dispatch(serverNow())).getTime());
    const day = (when: string): string => (when.includes('T') ? dayAt(Date.parse(when)) : when);
    const clock = (at: string, pattern: string): string => format(new TZDate(Date.parse(at), timeZone), pattern);

    // A list asks for every row's heading each time that it is drawn.
    const headingOf = weakMapMemoize((shown: string, now: string): string => {
      const nearby = { [shiftDay(now, -1)]: 'Yesterday', [now]: 'Today', [shiftDay(now, 1)]: 'Tomorrow' };
      return nearby[shown] ?? format(parseISO(shown), 'EEE, MMM d, yyyy');
    });

    return {
      today,
      dayHeading: (when) => headingOf(day(when), today()),
      date: (when) => format(parseISO(day(when)), 'MMM d, yyyy'),
      time: (at) => clock(at, 'h:mm a'),
      dateTime: (at) => clock(at, 'MMM d, yyyy, h:mm a'),
    };
  }, [dispatch, timeZone]);
}
