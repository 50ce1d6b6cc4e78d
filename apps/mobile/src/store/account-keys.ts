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

/** Removes the server's data that another account left by closing the app without signing out. */
export async function removeOthersCopies(accountId: string): Promise<void> {
  const isCopied = (key: string): boolean => ['reads', 'copy'].includes(key.split('/')[2] ?? '');
  const keys = await keysUnder('account/');
  await removeKeys(keys.filter((key) => isCopied(key) && !key.startsWith(accountKey(accountId, ''))));
}
