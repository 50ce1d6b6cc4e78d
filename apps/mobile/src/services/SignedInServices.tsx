import type { ReactElement } from 'react';
import { useSessionUpkeep } from '../store/session/hooks';
import { CopyUpkeep } from './CopyUpkeep';
import { LiveConnection } from './LiveConnection';
import { OutboxSender } from './OutboxSender';
import { ReminderUpkeep } from './ReminderUpkeep';

/** What runs for as long as she is signed in, whichever screen is in view. */
export function SignedInServices(): ReactElement {
  useSessionUpkeep();
  return (
    <>
      <CopyUpkeep />
      <OutboxSender />
      <LiveConnection />
      <ReminderUpkeep />
    </>
  );
}
