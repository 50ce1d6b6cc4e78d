import AsyncStorage from '@react-native-async-storage/async-storage';

/** Where something of one account's lives in AsyncStorage. */
export function accountKey(accountId: string, name: string): string {
  return `account/${accountId}/${name}`;
}

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
