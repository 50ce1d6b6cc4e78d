import { useEffect } from 'react';
import { useIsOffline } from '../connection/hooks';
import { useAppDispatch, useAppSelector, useServices } from '../hooks';
import { revoked } from './revocations';

const RETRY_MS = 60_000;

/** Tells each server of the sessions that were signed out here, until it has heard, whoever is signed in by then. */
export function useRevocations(): void {
  const dispatch = useAppDispatch();
  const { clientOf } = useServices();
  const offline = useIsOffline();
  const pending = useAppSelector(({ revocations }) => revocations.pending);

  useEffect(() => {
    if (offline || pending.length === 0) return;
    function send(): void {
      for (const { serverUrl, tokenSha256 } of pending) {
        clientOf(serverUrl)
          .call('revokeSession', { body: { tokenSha256 } })
          .then(
            () => dispatch(revoked(tokenSha256)),
            () => undefined,
          );
      }
    }
    send();
    const timer = setInterval(send, RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, clientOf, offline, pending]);
}
