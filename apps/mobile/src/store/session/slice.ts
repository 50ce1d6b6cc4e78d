import type { Session, Settings, User } from '@direct-sales/contract';
import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { answered } from '../api/call';

/** A token goes only to the server that issued it. */
export interface ActiveSession extends Session {
  serverUrl: string;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { active: null as ActiveSession | null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(answered, ({ active }, { payload: { name, answer } }) => {
      if (!active || (name !== 'getAccount' && name !== 'updateSettings')) return;
      const user = original(active.user) as User;
      active.user = copyWithStructuralSharing(user, { ...user, ...(answer as Settings) });
    }),
});
