import { useEffect } from 'react';
import { useAppDispatch, useIsOffline } from '../store';
import { saveForOffline } from '../store/api/call';

const COPIES = [
  saveForOffline('listProducts'),
  saveForOffline('listInventory'),
  saveForOffline('listContacts'),
  saveForOffline('listCoupons'),
  // Under a long price list, the first items by name are not the ones on her shelf.
  saveForOffline('listInventory', { kept: true }),
];

/** After the first screen has had its turn. */
const START_DELAY_MS = 1500;
const REPEAT_MS = 10 * 60_000;

/** Saves what a sale or a count needs while there is a connection, so that both work where there is none. */
export function OfflineCopies(): null {
  const dispatch = useAppDispatch();
  const offline = useIsOffline();

  useEffect(() => {
    if (offline) return;
    let stopped = false;
    // One list at a time: storing one takes long enough that several in a row would hold up a tap.
    async function save(): Promise<void> {
      timer = setTimeout(save, REPEAT_MS);
      for (const copy of COPIES) if (!stopped) await dispatch(copy).catch(() => undefined);
    }
    let timer = setTimeout(save, START_DELAY_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [dispatch, offline]);

  return null;
}
