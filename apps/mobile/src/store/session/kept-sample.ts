import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ActiveSession } from './slice';

/* Sample data has no password, so its token is the only way back in. It guards a made-up shop, and needs no unlock. */

const KEY = 'device/sample';

export function keepSample(session: ActiveSession): Promise<void> {
  return AsyncStorage.setItem(KEY, JSON.stringify(session));
}

export async function loadKeptSample(): Promise<ActiveSession | null> {
  const session = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as ActiveSession | null;
  return Date.parse(session?.user.expiresAt ?? '') > Date.now() ? session : null;
}

export function dropKeptSample(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
