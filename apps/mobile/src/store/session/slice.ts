import type { Session, User } from '@direct-sales/contract';
import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { api } from '../api/api';
import { syncCopy } from '../copy/sync';

/** A token goes only to the server that issued it. */
export interface ActiveSession extends Session {
  serverUrl: string;
}

const { getAccount, updateSettings } = api.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { active: null as ActiveSession | null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(getAccount.matchFulfilled, updateSettings.matchFulfilled, syncCopy.matchFulfilled),
      ({ active }, { payload }) => {
        if (!active) return;
        const user = original(active.user) as User;
        active.user = copyWithStructuralSharing(user, { ...user, ...payload });
      },
    ),
});
