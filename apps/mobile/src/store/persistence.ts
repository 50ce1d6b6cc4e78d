import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, REHYDRATE, type Persistor } from 'redux-persist';
import { onStoredElsewhere } from '../device/other-tabs';
import { accountKey } from './account-keys';
import type { AppThunk } from './thunk';

interface Slice<State> {
  name: string;
  reducer: Reducer<State>;
}

/** Keeps chosen slices in AsyncStorage. */
export class Persistence {
  private persistor?: Persistor;
  private stopFollowing?: () => void;
  /** By key, what another tab stored last, which is not to be stored again over something newer. */
  private readonly adopted = new Map<string, string>();
  private readonly accountKeys = new Set<string>();
  private readonly failedKeys = new Set<string>();
  private readonly lastWrites = new Map<string, Promise<unknown>>();

  constructor(private readonly accountId: string | null) {}

  /** The slice outlives a restart, a sign-out and an expired session, and loads for this account alone. */
  perAccount<State extends object>({ name, reducer }: Slice<State>): Reducer<State> {
    if (this.accountId === null) return reducer;
    const key = accountKey(this.accountId, name);
    this.accountKeys.add(key);
    return this.keep(key, reducer);
  }

  /** The slice is the same whoever is signed in. */
  perDevice<State extends object>({ name, reducer }: Slice<State>): Reducer<State> {
    return this.keep(`device/${name}`, reducer);
  }

  /** Loads the slices into the store, and from then on takes over what another tab stores of this account's. */
  attach(store: Store, onLoaded: () => void): void {
    this.persistor = persistStore(store, null, onLoaded);
    this.stopFollowing = onStoredElsewhere((key, value) => {
      if (!this.accountKeys.has(key)) return;
      this.adopted.set(key, value);
      const fields = Object.entries<string>(JSON.parse(value)).map(([name, text]) => [name, JSON.parse(text)]);
      store.dispatch({ type: REHYDRATE, key, payload: Object.fromEntries(fields) });
    });
  }

  async flush(): Promise<boolean> {
    await this.persistor?.flush();
    await Promise.all(this.lastWrites.values());
    return this.failedKeys.size === 0;
  }

  /** Stores what is pending and then nothing more, so that a finished session cannot write over the next. */
  async close(): Promise<void> {
    this.stopFollowing?.();
    await this.flush();
    this.persistor?.pause();
  }

  private keep<State extends object>(key: string, reducer: Reducer<State>): Reducer<State> {
    const storage = { getItem: AsyncStorage.getItem, removeItem: AsyncStorage.removeItem, setItem: this.write };
    // With a time-out, a slow read would start the slice empty and then save that over what was there.
    return persistReducer({ key, keyPrefix: '', storage, timeout: 0 }, reducer) as unknown as Reducer<State>;
  }

  private readonly write = (key: string, value: string): Promise<unknown> => {
    if (this.adopted.get(key) === value) return Promise.resolve();
    this.adopted.delete(key);
    const written = AsyncStorage.setItem(key, value).then(
      () => this.failedKeys.delete(key),
      () => this.failedKeys.add(key),
    );
    this.lastWrites.set(key, written);
    return written;
  };
}

/** Resolves once every persisted slice is on the phone's storage: to true, or to false where the phone refused. */
export function storeNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}
