import { Button } from '@direct-sales/ui-kit';
import { useEffect, useState, type ReactElement } from 'react';
import { useServerUrl, useShowError, useWrite } from '../../../store';
import { loadKeptSample } from '../../../store/session/kept-sample';
import type { ActiveSession } from '../../../store/session/slice';
import { phoneTimeZone, useEnter } from '../use-enter';

/** Opens the sample shop that this phone has on this server, or else a new one. */
export function SampleButton(): ReactElement {
  const enter = useEnter();
  const serverUrl = useServerUrl();
  const showError = useShowError();
  const openSample = useWrite('openSampleAccount');
  const [kept, setKept] = useState<ActiveSession | null>(null);
  const look = { variant: 'outlined', icon: 'flask-outline' } as const;

  useEffect(() => {
    loadKeptSample().then(setKept, showError);
  }, [showError]);

  if (kept?.serverUrl === serverUrl)
    return <Button {...look} label="Back to sample data" onPress={() => void enter(kept)} />;
  return (
    <Button
      {...look}
      label="Try with sample data"
      loading={openSample.busy}
      onPress={() => openSample.run({ body: { timeZone: phoneTimeZone() } }, (session) => void enter(session))}
    />
  );
}
