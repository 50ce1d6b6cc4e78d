import { combineReducers, type Reducer, type StateFromReducersMapObject, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api/api';
import { connectionSlice } from './connection/slice';
import { copySlice } from './copy/slice';
import { countMigrations, countsSlice } from './counts/slice';
import { draftsSlice } from './drafts/slice';
import { draftMigrations } from './drafts/stored';
import { leftOutMigrations, leftOutSlice } from './left-out/slice';
import { outboxSlice } from './outbox/slice';
import { outboxMigrations } from './outbox/stored';
import type { Persistence } from './persistence';
import { preferencesMigrations, preferencesSlice } from './preferences/slice';
import { revocationMigrations, revocationsSlice } from './session/revocations';
import { sessionSlice } from './session/slice';
import { tillSlice } from './till/slice';
import { tillMigrations } from './till/stored';

function reducersOf(persistence: Persistence) {
  return {
    session: sessionSlice.reducer,
    connection: connectionSlice.reducer,
    api: api.reducer,
    copy: copySlice.reducer,
    preferences: persistence.perDevice(preferencesSlice, preferencesMigrations),
    revocations: persistence.perDevice(revocationsSlice, revocationMigrations),
    drafts: persistence.perAccount(draftsSlice, draftMigrations),
    outbox: persistence.perAccount(outboxSlice, outboxMigrations),
    counts: persistence.perAccount(countsSlice, countMigrations),
    till: persistence.perAccount(tillSlice, tillMigrations),
    leftOut: persistence.perAccount(leftOutSlice, leftOutMigrations),
  };
}

export type RootState = StateFromReducersMapObject<ReturnType<typeof reducersOf>>;

export function rootReducer(persistence: Persistence): Reducer<RootState, UnknownAction, Partial<RootState>> {
  return combineReducers(reducersOf(persistence));
}
