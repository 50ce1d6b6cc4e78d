import { createApiClient, type ApiClientOptions } from '@direct-sales/api-client';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { freshnessSlice } from './api/freshness';
import { readsApi } from './api/reads';
import { SavedReads } from './api/saved-reads';
import { connectionSlice } from './connection/slice';
import { countQueueSlice } from './count-queue/slice';
import { draftsSlice } from './drafts/slice';
import { leftOutSlice } from './left-out/slice';
import { Persistence } from './persistence';
import { clockOffsetMeasured, preferencesSlice } from './preferences/slice';
import { selectServerUrl } from './session/selectors';
import { sessionSlice, type ActiveSession } from './session/slice';
import type { Services } from './thunk';

export interface StoreOptions {
  session: ActiveSession | null;
  /** The server no longer takes the session's token. */
  onExpired: () => void;
  adapter?: ApiClientOptions['adapter'];
}

function rootReducer(persistence: Persistence) {
  return combineReducers({
    session: sessionSlice.reducer,
    connection: connectionSlice.reducer,
    reads: readsApi.reducer,
    freshness: freshnessSlice.reducer,
    preferences: persistence.perDevice(preferencesSlice),
    drafts: persistence.perAccount(draftsSlice),
    countQueue: persistence.perAccount(countQueueSlice),
    leftOut: persistence.perAccount(leftOutSlice),
  });
}

function buildStore(services: Services, session: ActiveSession | null) {
  return configureStore({
    reducer: rootReducer(services.persistence),
    preloadedState: { session: { active: session } },
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }).concat(
        readsApi.middleware,
      ),
  });
}

export type RootState = ReturnType<ReturnType<typeof rootReducer>>;
export type AppStore = ReturnType<typeof buildStore>;

/**
 * Opens a store with what the phone has saved for this session's account. Each session has a store of its own, so
 * neither a draft nor a late answer can reach the next account.
 */
export async function openStore({ session, onExpired, adapter }: StoreOptions): Promise<AppStore> {
  const accountId = session?.user.id ?? null;
  const services: Services = {
    client: createApiClient({
      serverUrl: () => selectServerUrl(store.getState()),
      token: session?.token,
      onClockOffset: (offsetMs) => store.dispatch(clockOffsetMeasured(offsetMs)),
      adapter,
    }),
    savedReads: await SavedReads.open(accountId),
    persistence: new Persistence(accountId),
    onExpired,
  };
  const store: AppStore = buildStore(services, session);
  await new Promise<void>((loaded) => services.persistence.attach(store, loaded));
  return store;
}
