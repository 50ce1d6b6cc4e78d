import type { ReactElement } from 'react';
import { useSessionUpkeep } from '../store/session/hooks';
import { LiveConnection } from './LiveConnection';
import { OfflineCopies } from './OfflineCopies';
import { OutboxSender } from './OutboxSender';

/** What runs for as long as she is signed in, whichever screen is in view. */
export function SignedInServices(): ReactElement {
  useSessionUpkeep();
  return (
    <>
      <OfflineCopies />
      <OutboxSender />
      <LiveConnection />
    </>
  );
}
