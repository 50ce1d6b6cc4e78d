import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    connectionNoted(state, { payload }: PayloadAction<{ reachable: boolean }>) {
      state.offline = !payload.reachable;
    },
  },
});

export const { connectionNoted } = connectionSlice.actions;
