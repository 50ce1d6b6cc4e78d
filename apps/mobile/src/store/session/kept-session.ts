import { DEFAULT_SETTINGS } from '@direct-sales/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from '../../device/token-storage';
import { accountKey } from '../account-keys';
import { keepSample } from './kept-sample';
import type { ActiveSession } from './slice';

/* The copy of a session that face unlock or a reload opens. Secure storage holds about 2 KB, so the user goes apart. */

interface KeptToken {
  token: string;
  serverUrl: string;
  userId: string;
}

const userKey = (userId: string): string => accountKey(userId, 'user');

export async function keepSession({ token, serverUrl, user }: ActiveSession): Promise<void> {
  if (user.expiresAt) await keepSample({ token, serverUrl, user });
  if (tokenStorage.needsUnlock && !user.biometricEnabled) return dropKeptSession(user.id);
  await AsyncStorage.setItem(userKey(user.id), JSON.stringify(user));
  await tokenStorage.save(JSON.stringify({ token, serverUrl, userId: user.id } satisfies KeptToken));
}

/** A copy that cannot be read is as good as none: she signs in with her password. */
export async function loadKeptSession(): Promise<ActiveSession | null> {
  try {
    const kept = await tokenStorage.load();
    if (!kept) return null;
    const { token, serverUrl, userId } = JSON.parse(kept) as KeptToken;
    const user = await AsyncStorage.getItem(userKey(userId));
    // A copy from an earlier release lacks the settings that have come since.
    return user ? { token, serverUrl, user: { ...DEFAULT_SETTINGS, ...JSON.parse(user) } } : null;
  } catch {
    return null;
  }
}

export async function dropKeptSession(userId: string): Promise<void> {
  await tokenStorage.clear();
  await AsyncStorage.removeItem(userKey(userId));
}
