import { ChatClient, createApiClient, type ApiClientOptions } from '@direct-sales/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { accountKey, removeOthersCopies } from './account-keys';
import { api, markStale } from './api/api';
import { SavedReads } from './api/saved-reads';
import { CopyStorage } from './copy/copy-storage';
import { copyAdvanced, copyUnsaved } from './copy/slice';
import { storedDraftsDropped } from './drafts/slice';
import { releasedOutbox } from './outbox/released';
import { Persistence } from './persistence';
import { clockOffsetMeasured } from './preferences/slice';
import { rootReducer, type RootState } from './root-reducer';
import type { Services } from './services';
import { selectServerUrl } from './session/selectors';
import type { ActiveSession } from './session/slice';
import type { AppDispatch } from './thunk';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface StoreOptions {
  session: ActiveSession | null;
  /** The server no longer takes the session's token. */
  onExpired: Services['onExpired'];
  adapter?: ApiClientOptions['adapter'];
}

function buildStore(services: Services, preloadedState: Partial<RootState>): AppStore {
  const listeners = createListenerMiddleware<RootState>();
  listeners.startListening({
    predicate: (_action, now, before) => before.connection.offline && !now.connection.offline,
    effect: (_action, { dispatch }) => void dispatch(markStale()),
  });
  return configureStore({
    reducer: rootReducer(services.persistence),
    preloadedState,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}

/**
 * Opens a store with what the phone has saved for this session's account. Each session has a store of its own, so
 * neither a draft nor a late answer can reach the next account.
 */
export async function openStore({ session, onExpired, adapter }: StoreOptions): Promise<AppStore> {
  const accountId = session?.user.id ?? null;
  if (accountId) await removeOthersCopies(accountId);
  const savedReads = await SavedReads.open(accountId);
  const onFull = (): void => void store.dispatch(copyUnsaved());
  const copyStorage = accountId ? new CopyStorage(AsyncStorage, accountKey(accountId, 'copy/'), onFull) : null;
  const services: Services = {
    client: createApiClient({
      serverUrl: () => selectServerUrl(store.getState()),
      token: session?.token,
      onClockOffset: (offsetMs) => store.dispatch(clockOffsetMeasured(offsetMs)),
      adapter,
    }),
    clientOf: (serverUrl) => createApiClient({ serverUrl: () => serverUrl, adapter }),
    chat: session && new ChatClient(session.serverUrl, session.token),
    tries: new Map(),
    copyStorage,
    savedReads,
    persistence: new Persistence(accountId, [() => savedReads.makeRoom(), async () => copyStorage?.giveUp()]),
    onExpired,
  };
  const outbox = accountId === null ? undefined : await releasedOutbox(accountId);
  const store: AppStore = buildStore(services, { session: { active: session }, outbox });
  await new Promise<void>((loaded) => services.persistence.attach(store, loaded));
  store.dispatch(storedDraftsDropped());
  if (copyStorage) store.dispatch(copyAdvanced({ copy: await copyStorage.load(), seen: 0 }));
  return store;
}
