import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { countIn } from '../counts/entry';
import { entryAnswered } from '../outbox/slice';
import type { Entry } from '../outbox/stored';
import { EMPTY_COPY, type Copy } from './copy';
import type { StockEffect } from './shop';

export interface CopyState {
  copy: Copy;
  /** The effects of entries that have been answered since the last sync began, and so may not be in the copy yet. */
  unseen: StockEffect[];
  /** The phone's storage had no room for the copy. */
  unsaved: boolean;
}

export function effectsOf(entry: Entry): StockEffect[] {
  if (entry.group !== 'counts') return entry.takes ?? [];
  return entry.state === 'refused' ? [] : [countIn(entry)];
}

const initialState: CopyState = { copy: EMPTY_COPY, unseen: [], unsaved: false };

export const copySlice = createSlice({
  name: 'copy',
  initialState,
  reducers: {
    /** `seen` is how many of the unseen effects it is known to hold. */
    copyAdvanced: (state, { payload: { copy, seen } }: PayloadAction<{ copy: Copy; seen: number }>) => {
      Object.assign(state, { copy });
      if (seen > 0) state.unseen.splice(0, seen);
    },
    copyUnsaved(state) {
      state.unsaved = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(entryAnswered, ({ unseen }, { payload }) => void unseen.push(...effectsOf(payload.entry))),
});

export const { copyAdvanced, copyUnsaved } = copySlice.actions;
