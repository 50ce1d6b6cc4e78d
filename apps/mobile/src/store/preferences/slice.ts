import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { defaultServerUrl } from '../../device/default-server';
import type { AppThunk } from '../thunk';

interface Preferences {
  /** An address that she typed in place of the default. */
  chosenServerUrl: string | null;
  /** How far the server's clock is ahead of the phone's. */
  clockOffsetMs: number;
  faceUnlockOffered: boolean;
}

const initialState: Preferences = { chosenServerUrl: null, clockOffsetMs: 0, faceUnlockOffered: false };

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

/** The time by the server's clock, in epoch milliseconds. It holds offline too. */
export function serverNow(): AppThunk<number> {
  return (_dispatch, getState) => Date.now() + getState().preferences.clockOffsetMs;
}
