import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Persistor } from 'redux-persist';
import { accountKey } from './account-keys';
import type { AppThunk } from './thunk';

interface Slice<State> {
  name: string;
  reducer: Reducer<State>;
}

/** Keeps chosen slices in AsyncStorage. */
export class Persistence {
  private persistor?: Persistor;
  private readonly failedKeys = new Set<string>();
  private readonly lastWrites = new Map<string, Promise<unknown>>();

  constructor(private readonly accountId: string | null) {}

  /** The slice outlives a restart, a sign-out and an expired session, and loads for this account alone. */
  perAccount<State extends object>({ name, reducer }: Slice<State>): Reducer<State> {
    return this.accountId === null ? reducer : this.keep(accountKey(this.accountId, name), reducer);
  }

  /** The slice is the same whoever is signed in. */
  perDevice<State extends object>({ name, reducer }: Slice<State>): Reducer<State> {
    return this.keep(`device/${name}`, reducer);
  }

  attach(persistor: Persistor): void {
    this.persistor = persistor;
  }

  async flush(): Promise<boolean> {
    await this.persistor?.flush();
    await Promise.all(this.lastWrites.values());
    return this.failedKeys.size === 0;
  }

  /** Stores what is pending and then nothing more, so that a finished session cannot write over the next. */
  async close(): Promise<void> {
    await this.flush();
    this.persistor?.pause();
  }

  private keep<State extends object>(key: string, reducer: Reducer<State>): Reducer<State> {
    const storage = { getItem: AsyncStorage.getItem, removeItem: AsyncStorage.removeItem, setItem: this.write };
    // With a time-out, a slow read would start the slice empty and then save that over what was there.
    return persistReducer({ key, keyPrefix: '', storage, timeout: 0 }, reducer) as unknown as Reducer<State>;
  }

  private readonly write = (key: string, value: string): Promise<unknown> => {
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
