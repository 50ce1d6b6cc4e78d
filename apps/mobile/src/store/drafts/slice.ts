import type { Order } from '@direct-sales/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { entryAnswered } from '../outbox/slice';
import { afterSending, type DraftMemo } from './sent';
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
    draftSent({ byId }, { payload: { sent, order } }: PayloadAction<{ sent: Draft; order: Order }>) {
      const kept = byId[sent.id];
      if (kept) byId[sent.id] = afterSending(kept, order, sent);
    },
    /** For when no builder can be showing them. */
    storedDraftsDropped({ byId }) {
      for (const { id, asStored } of Object.values(byId)) if (asStored) Reflect.deleteProperty(byId, id);
    },
  },
  // The answer may come long after she has left the builder, and the sale must not then be both a draft and an order.
  extraReducers: (builder) =>
    builder.addCase(entryAnswered, ({ byId }, { payload: { entry, answer } }) => {
      if ((entry.name !== 'createOrder' && entry.name !== 'recordSale') || !entry.memo) return;
      const { draftId, sent } = entry.memo as DraftMemo;
      const kept = byId[draftId];
      if (entry.name === 'recordSale') Reflect.deleteProperty(byId, draftId);
      else if (kept) byId[draftId] = afterSending(kept, answer as Order, sent);
    }),
});

export const { draftKept, draftPriced, draftDropped, draftSent, storedDraftsDropped } = draftsSlice.actions;
