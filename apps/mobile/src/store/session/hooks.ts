import type { User } from '@direct-sales/contract';
import { useCallback, useEffect } from 'react';
import { useShowError } from '../use-show-error';
import { useRead } from '../api/use-read';
import { useAppDispatch, useAppSelector } from '../hooks';
import { keepSession } from './kept-session';
import { signedOut } from './revocations';
import { selectServerUrl, selectSession } from './selectors';
import { useSessionControl } from './SessionProvider';

/** The signed-in user with her settings, kept fresh. */
export function useUser(): User {
  return useAppSelector((state) => selectSession(state).user);
}

export function useServerUrl(): string {
  return useAppSelector(selectServerUrl);
}

/** What an `Image` needs to show a picture that the server gives to her alone. */
export function usePrivateImage(
  url: string | null | undefined,
): { uri: string; headers: Record<string, string> } | null {
  const serverUrl = useServerUrl();
  const token = useAppSelector((state) => selectSession(state).token);
  return url ? { uri: serverUrl + url, headers: { Authorization: `Bearer ${token}` } } : null;
}

/** Signs out at once, with or without a connection. `useRevocations` tells the server. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const { end } = useSessionControl();
  return useCallback(() => {
    dispatch(signedOut(session));
    return end();
  }, [dispatch, session, end]);
}

/** Keeps the user fresh, and with her the copy of the session that face unlock or a reload opens. */
export function useSessionUpkeep(): void {
  const session = useAppSelector(selectSession);
  const showError = useShowError();
  useRead('getAccount');
  useEffect(() => {
    keepSession(session).catch(showError);
  }, [session, showError]);
}
