import { defaultServerUrl } from '../../device/default-server';
import type { RootState } from '../root-reducer';
import type { ActiveSession } from './slice';

export function selectServerUrl({ session, preferences }: RootState): string {
  return session.active?.serverUrl ?? preferences.chosenServerUrl ?? defaultServerUrl();
}

export function selectSession({ session }: RootState): ActiveSession {
  if (!session.active) throw new Error('Nobody is signed in.');
  return session.active;
}
