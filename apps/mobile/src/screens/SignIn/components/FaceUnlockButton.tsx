import { Button } from '@direct-sales/ui-kit';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { biometrics } from '../../../device/biometrics';
import { useHasBiometrics } from '../../../device/use-has-biometrics';
import { useSessionControl } from '../../../store';
import { loadKeptSession } from '../../../store/session/kept-session';
import type { ActiveSession } from '../../../store/session/slice';

/** Opens the session kept on this phone. It asks the server for nothing, so it works offline. */
export function FaceUnlockButton(): ReactElement | null {
  const { begin } = useSessionControl();
  const available = useHasBiometrics();
  const [kept, setKept] = useState<ActiveSession | null>(null);

  const unlock = useCallback(
    async (session: ActiveSession) => {
      if (await biometrics.confirm(`Sign in as ${session.user.displayName}`)) await begin(session);
    },
    [begin],
  );

  useEffect(() => {
    if (available) void loadKeptSession().then(setKept);
  }, [available]);

  useEffect(() => {
    if (kept) void unlock(kept);
  }, [kept, unlock]);

  if (!kept) return null;
  return (
    <Button icon="face-recognition" label={`Unlock as ${kept.user.displayName}`} onPress={() => void unlock(kept)} />
  );
}
