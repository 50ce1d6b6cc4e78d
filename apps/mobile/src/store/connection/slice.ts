import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    connectionLost(state) {
      state.offline = true;
    },
    connectionRestored(state) {
      state.offline = false;
    },
  },
});

export const { connectionLost, connectionRestored } = connectionSlice.actions;
