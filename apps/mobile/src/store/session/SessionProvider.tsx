import type { ApiError } from '@direct-sales/api-client';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { tokenStorage } from '../../device/token-storage';
import { openStore, type AppStore, type StoreOptions } from '../store';
import { closeSession, type Ending } from './close-session';
import { loadKeptSession } from './kept-session';
import type { ActiveSession } from './slice';

const EXPIRED_NOTICE = 'Your session has ended. Sign in again: your drafts and whatever was not sent are still here.';

function endingOf({ code, message }: ApiError): Ending {
  const accountDeleted = code === 'accountDeleted' || code === 'accountMoved';
  return { accountDeleted, notice: accountDeleted ? message : EXPIRED_NOTICE };
}

interface SessionControl {
  /** `ending` is that of the session that it replaces. */
  begin: (session: ActiveSession, ending?: Ending) => Promise<void>;
  end: (ending?: Ending) => Promise<void>;
  /** Why the last session ended. */
  notice?: string;
}

interface Visit {
  id: number;
  store: AppStore;
  control: SessionControl;
}

interface Props {
  children: ReactNode;
  /** For tests: the fake API, and who is signed in at the start. */
  adapter?: StoreOptions['adapter'];
  initialSession?: ActiveSession;
}

const ControlContext = createContext<SessionControl | null>(null);

/** Gives its children a store, and starts them afresh with another whenever somebody signs in or out. */
export function SessionProvider({ children, adapter, initialSession }: Props): ReactElement | null {
  const [visit, setVisit] = useState<Visit>();

  useEffect(() => {
    async function open(id: number, session: ActiveSession | null, notice?: string): Promise<void> {
      let leaving: Promise<void> | undefined;
      const leave = (next: ActiveSession | null, ending: Ending = {}): Promise<void> =>
        (leaving ??= store.dispatch(closeSession(ending)).finally(() => open(id + 1, next, ending.notice)));

      const store = await openStore({
        session,
        adapter,
        onExpired: (refusal) => void leave(null, endingOf(refusal)),
      });
      setVisit({ id, store, control: { begin: leave, end: (ending) => leave(null, ending), notice } });
    }

    const kept = tokenStorage.needsUnlock ? Promise.resolve(null) : loadKeptSession();
    void kept.then((session) => open(0, initialSession ?? session));
  }, [adapter, initialSession]);

  if (!visit) return null;
  return (
    <Provider key={visit.id} store={visit.store}>
      <ControlContext value={visit.control}>{children}</ControlContext>
    </Provider>
  );
}

export function useSessionControl(): SessionControl {
  const control = useContext(ControlContext);
  if (!control) throw new Error('SessionProvider is missing.');
  return control;
}
