import type { Session } from '@direct-sales/contract';
import { useServerUrl, useSessionControl } from '../../store';

export const phoneTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Enters the app with a session that the chosen server has just issued. */
export function useEnter(): (session: Session) => Promise<void> {
  const { begin } = useSessionControl();
  const serverUrl = useServerUrl();
  return (session) => begin({ ...session, serverUrl });
}
