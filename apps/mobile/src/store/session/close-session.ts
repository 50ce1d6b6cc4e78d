import { accountKey, keysUnder, removeKeys } from '../account-keys';
import type { AppThunk } from '../thunk';
import { dropKeptSession } from './kept-session';

/** Wipes the token and the cached reads. Drafts and queued counts wait for her return, unless the account is gone. */
export function closeSession(accountDeleted: boolean): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { persistence, savedReads }) => {
    await persistence.close();
    const userId = getState().session.active?.user.id;
    if (userId === undefined) return;
    await Promise.all([dropKeptSession(userId), savedReads.wipe()]);
    if (accountDeleted) await removeKeys(await keysUnder(accountKey(userId, '')));
  };
}
