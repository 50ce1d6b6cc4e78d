import { reminderClock } from '../../device/reminders';
import { accountKey, keysUnder, removeKeys } from '../account-keys';
import type { AppThunk } from '../thunk';
import { dropKeptSample } from './kept-sample';
import { dropKeptSession } from './kept-session';

export interface Ending {
  /** Shown on Sign in. */
  notice?: string;
  accountDeleted?: boolean;
  /** She leaves sample data, and can come back to it. */
  sampleKept?: boolean;
}

/** Wipes the token, copy, saved reads and reminders. Drafts and the outbox wait for her, unless the account is gone. */
export function closeSession({ accountDeleted, sampleKept }: Ending): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { persistence, savedReads, copyStorage }) => {
    await persistence.close();
    const userId = getState().session.active?.user.id;
    if (userId === undefined) return;
    await Promise.all([dropKeptSession(userId), savedReads.wipe(), copyStorage?.wipe()]);
    reminderClock?.set([]);
    if (getState().session.active?.user.expiresAt && !sampleKept) await dropKeptSample();
    if (accountDeleted) await removeKeys(await keysUnder(accountKey(userId, '')));
  };
}
