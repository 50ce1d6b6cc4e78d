import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { markStale } from '../api/api';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectServerUrl } from '../session/selectors';
import { probeServer } from './thunks';

const PROBE_INTERVAL_MS = 2000;

// NetInfo would otherwise ask a third party whether the internet is there. Only her own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True from a call that got no answer until the server answers again. */
export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connection.offline);
}

/** Asks the server whether it is there when the network or the address changes, and again and again while offline. */
export function useConnectionWatch(): void {
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const serverUrl = useAppSelector(selectServerUrl);

  // NetInfo also calls a new listener at once.
  useEffect(() => NetInfo.addEventListener(() => void dispatch(probeServer())), [dispatch, serverUrl]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && dispatch(markStale()));
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!offline) return;
    let probing = false;
    const timer = setInterval(async () => {
      if (probing) return;
      probing = true;
      await dispatch(probeServer());
      probing = false;
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, offline]);
}
