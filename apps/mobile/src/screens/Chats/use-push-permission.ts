import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { push } from '../../device/push';
import type { PushPermission } from '../../device/push-service';

const watchers = new Set<() => void>();

/** Asks for permission, and has every screen that shows it look again. */
export async function registerPush(): Promise<void> {
  await push.register();
  for (const look of watchers) look();
}

/** The permission as it stands, also after she changes it in the phone's settings. */
export function usePushPermission(): PushPermission | undefined {
  const [permission, setPermission] = useState<PushPermission>();
  useEffect(() => {
    const look = (): void => void push.permission().then(setPermission);
    const subscription = AppState.addEventListener('change', look);
    watchers.add(look);
    look();
    return () => {
      subscription.remove();
      watchers.delete(look);
    };
  }, []);
  return permission;
}
