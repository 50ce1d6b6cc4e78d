import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultServerUrl } from '../../device/default-server';
import type { Migrations } from '../persistence';

interface Preferences {
  /** An address that she typed in place of the default. */
  chosenServerUrl: string | null;
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
  /** The accounts that have answered the offer on this phone. */
  faceUnlockOfferedTo: string[];
  deviceKey: string | null;
}

const initialState: Preferences = { chosenServerUrl: null, clockOffsetMs: 0, faceUnlockOfferedTo: [], deviceKey: null };

export const preferencesMigrations: Migrations = {
  // 0.1.0 made its offer once for the phone, without the reason, so it is made again.
  1: ({ faceUnlockOffered: _, ...stored }: Preferences & { faceUnlockOffered: boolean }) => ({
    ...initialState,
    ...stored,
  }),
};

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
    faceUnlockOfferAnswered(state, { payload }: PayloadAction<string>) {
      state.faceUnlockOfferedTo.push(payload);
    },
    deviceKeyMade(state, { payload }: PayloadAction<string>) {
      state.deviceKey = payload;
    },
  },
});

export const { serverChosen, clockOffsetMeasured, faceUnlockOfferAnswered, deviceKeyMade } = preferencesSlice.actions;
