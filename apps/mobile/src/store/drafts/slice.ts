import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from './stored';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byId: {} as Record<string, Draft> },
  reducers: {
    draftKept({ byId }, { payload: draft }: PayloadAction<Draft>) {
      byId[draft.id] = draft;
    },
    draftPriced({ byId }, { payload: { id, totalCents } }: PayloadAction<Pick<Draft, 'id' | 'totalCents'>>) {
      if (byId[id]) byId[id].totalCents = totalCents;
    },
    draftDropped({ byId }, { payload: id }: PayloadAction<string>) {
      Reflect.deleteProperty(byId, id);
    },
  },
});

export const { draftKept, draftPriced, draftDropped } = draftsSlice.actions;
