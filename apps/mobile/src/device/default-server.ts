import Constants from 'expo-constants';

/** The address that the build names, or else port 3000 of the computer that serves the bundle. */
export function defaultServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${host}:3000`;
}
