import type { ReactElement } from 'react';
import { useSessionUpkeep } from '../store/session/hooks';
import { CountQueueSync } from './CountQueueSync';
import { LiveConnection } from './LiveConnection';
import { OfflineCopies } from './OfflineCopies';

/** What runs for as long as she is signed in, whichever screen is in view. */
export function SignedInServices(): ReactElement {
  useSessionUpkeep();
  return (
    <>
      <OfflineCopies />
      <CountQueueSync />
      <LiveConnection />
    </>
  );
}
