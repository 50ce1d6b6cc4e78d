import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../drafts/stored';
import type { Handed, Habits } from './stored';

const APPS_KEPT = 4;

const initialState: Habits = { handsOver: { walkUp: null, customer: null }, apps: [] };

export const tillSlice = createSlice({
  name: 'till',
  initialState,
  reducers: {
    /** Learned once the sale goes ahead, since she may name the customer after choosing. A party has its own way. */
    saleWentAhead({ handsOver }, { payload: { delivery, partyId, customer, cart } }: PayloadAction<Draft>) {
      if (delivery === 'chosen' && !partyId) handsOver[customer ? 'customer' : 'walkUp'] = cart.handOver;
    },
    tenderUsed(
      habits,
      { payload: { method, label } }: PayloadAction<{ method: string } & Partial<Pick<Handed, 'label'>>>,
    ) {
      const app = method === 'other' && label?.trim();
      if (!app) return;
      const others = habits.apps.filter((each) => each.toLowerCase() !== app.toLowerCase());
      habits.apps = [app, ...others].slice(0, APPS_KEPT);
    },
  },
});

export const { saleWentAhead, tenderUsed } = tillSlice.actions;
