import { TZDate } from '@date-fns/tz';
import { dayOf, shiftDay } from '@direct-sales/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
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
    const today = (): string => dayOf(dispatch(serverNow()), timeZone);
    const day = (when: string): string => (when.includes('T') ? dayOf(Date.parse(when), timeZone) : when);
    const clock = (at: string, pattern: string): string => format(new TZDate(Date.parse(at), timeZone), pattern);

    function dayHeading(when: string): string {
      const [shown, now] = [day(when), today()];
      const nearby = { [shiftDay(now, -1)]: 'Yesterday', [now]: 'Today', [shiftDay(now, 1)]: 'Tomorrow' };
      return nearby[shown] ?? format(parseISO(shown), 'EEE, MMM d, yyyy');
    }

    return {
      today,
      dayHeading,
      date: (when) => format(parseISO(day(when)), 'MMM d, yyyy'),
      time: (at) => clock(at, 'h:mm a'),
      dateTime: (at) => clock(at, 'MMM d, yyyy, h:mm a'),
    };
  }, [dispatch, timeZone]);
}
