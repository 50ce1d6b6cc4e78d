import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Migrations } from '../persistence';

/** The products that she leaves out of one checkout. Placing the order gives the cart a new id, and so ends it. */
export interface LeftOut {
  cartId: string | null;
  productIds: string[];
}

const initialState: LeftOut = { cartId: null, productIds: [] };

export const leftOutMigrations: Migrations = { 1: (stored: LeftOut) => stored };

export const leftOutSlice = createSlice({
  name: 'leftOut',
  initialState,
  reducers: {
    leftOutChanged: (state, { payload }: PayloadAction<LeftOut>) => ({ ...state, ...payload }),
  },
});

export const { leftOutChanged } = leftOutSlice.actions;
