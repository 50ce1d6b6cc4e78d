import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  REHYDRATE,
  type MigrationManifest,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import { onStoredElsewhere } from '../device/other-tabs';
import { accountKey } from './account-keys';

interface Slice<State> {
  name: string;
  reducer: Reducer<State>;
}

/**
 * By version, the step up to it from the one before. The last is the slice's present version. What 0.1.0 stored has no
 * version, and takes every step.
 */
export type Migrations = Record<number, (stored: never) => object>;

/** Keeps chosen slices in AsyncStorage. */
export class Persistence {
  private persistor?: Persistor;
  private stopFollowing?: () => void;
  /** By key, what another tab stored last, which is not to be stored again over something newer. */
  private readonly adopted = new Map<string, string>();
  private readonly accountKeys = new Set<string>();
  private readonly versions = new Map<string, number>();
  private readonly failedKeys = new Set<string>();
  private readonly lastWrites = new Map<string, Promise<unknown>>();

  /** @param waysToMakeRoom Each gives up something that the server can send again. They are taken in turn. */
  constructor(
    private readonly accountId: string | null,
    private readonly waysToMakeRoom: (() => Promise<unknown>)[],
  ) {}

  /** The slice outlives a restart, a sign-out and an expired session, and loads for this account alone. */
  perAccount<State extends object>({ name, reducer }: Slice<State>, migrations: Migrations): Reducer<State> {
    if (this.accountId === null) return reducer;
    const key = accountKey(this.accountId, name);
    this.accountKeys.add(key);
    return this.keep(key, reducer, migrations);
  }

  /** The slice is the same whoever is signed in. */
  perDevice<State extends object>({ name, reducer }: Slice<State>, migrations: Migrations): Reducer<State> {
    return this.keep(`device/${name}`, reducer, migrations);
  }

  /** Loads the slices into the store, and from then on takes over what another tab stores of this account's. */
  attach(store: Store, onLoaded: () => void): void {
    this.persistor = persistStore(store, null, onLoaded);
    this.stopFollowing = onStoredElsewhere((key, value) => {
      if (!this.accountKeys.has(key)) return;
      const fields = Object.entries<string>(JSON.parse(value)).map(([name, text]) => [name, JSON.parse(text)]);
      const payload: PersistedState = Object.fromEntries(fields);
      // A tab that was opened before an upgrade still runs the old release.
      if (payload?._persist.version !== this.versions.get(key)) return;
      this.adopted.set(key, value);
      store.dispatch({ type: REHYDRATE, key, payload });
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

  private keep<State extends object>(key: string, reducer: Reducer<State>, migrations: Migrations): Reducer<State> {
    const storage = { getItem: AsyncStorage.getItem, removeItem: AsyncStorage.removeItem, setItem: this.write };
    const version = Math.max(...Object.keys(migrations).map(Number));
    const migrate = createMigrate(migrations as MigrationManifest);
    this.versions.set(key, version);
    // With a time-out, a slow read would start the slice empty and then save that over what was there.
    return persistReducer(
      { key, keyPrefix: '', storage, version, migrate, timeout: 0 },
      reducer,
    ) as unknown as Reducer<State>;
  }

  private readonly write = (key: string, value: string): Promise<unknown> => {
    if (this.adopted.get(key) === value) return Promise.resolve();
    this.adopted.delete(key);
    const store = (): Promise<void> => AsyncStorage.setItem(key, value);
    // After the last write of this key, whose second try could otherwise land on top of this one.
    const first = (this.lastWrites.get(key) ?? Promise.resolve()).then(store);
    const written: Promise<unknown> = this.waysToMakeRoom
      .reduce((tried, makeRoom) => tried.catch(() => makeRoom().then(store)), first)
      .then(
        () => this.failedKeys.delete(key),
        () => this.failedKeys.add(key),
      );
    this.lastWrites.set(key, written);
    return written;
  };
}
