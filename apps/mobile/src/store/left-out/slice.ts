import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The products that she leaves out of one checkout. Placing the order gives the cart a new id, and so ends it. */
export interface LeftOut {
  cartId: string | null;
  productIds: string[];
}

const initialState: LeftOut = { cartId: null, productIds: [] };

export const leftOutSlice = createSlice({
  name: 'leftOut',
  initialState,
  reducers: {
    leftOutChanged: (state, { payload }: PayloadAction<LeftOut>) => ({ ...state, ...payload }),
  },
});

export const { leftOutChanged } = leftOutSlice.actions;
