import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultServerUrl } from '../../device/default-server';
import type { Migrations } from '../persistence';

interface Preferences {
  /** An address that she typed in place of the default. */
  chosenServerUrl: string | null;
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
  faceUnlockOffered: boolean;
}

const initialState: Preferences = { chosenServerUrl: null, clockOffsetMs: 0, faceUnlockOffered: false };

export const preferencesMigrations: Migrations = { 1: (stored: Preferences) => stored };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    serverChosen(state, { payload }: PayloadAction<string>) {
      state.chosenServerUrl = payload === defaultServerUrl() ? null : payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
    faceUnlockOfferAnswered(state) {
      state.faceUnlockOffered = true;
    },
  },
});

export const { serverChosen, clockOffsetMeasured, faceUnlockOfferAnswered } = preferencesSlice.actions;
