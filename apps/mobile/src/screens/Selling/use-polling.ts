import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOffline, type Read } from '../../store';

const EVERY_MS = 2000;

/** Reads again and again while the gateway has something still to decide, and the screen is in view. */
export function usePolling({ refresh }: Read<unknown>, waiting: boolean): void {
  const focused = useIsFocused();
  const offline = useIsOffline();
  useEffect(() => {
    if (!waiting || !focused || offline) return;
    const timer = setInterval(() => void refresh(), EVERY_MS);
    return () => clearInterval(timer);
  }, [waiting, focused, offline, refresh]);
}
