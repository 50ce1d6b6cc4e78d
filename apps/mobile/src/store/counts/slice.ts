import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Migrations } from '../persistence';

export interface Count {
  /** Its `Idempotency-Key`, the same on every try. */
  key: string;
  productId: string;
  name: string;
  counted: number;
  /** By the server's clock. */
  countedAt: string;
}

/** An entry of count mode that she has not saved yet, with what the books expected when she made it. */
export interface WalkEntry extends Count {
  expected: number;
}

interface Counts {
  walk: Record<string, WalkEntry>;
}

export const countMigrations: Migrations = { 2: ({ walk }: Counts) => ({ walk }) };

export const countsSlice = createSlice({
  // The key under which it is stored.
  name: 'countQueue',
  initialState: { walk: {} } as Counts,
  reducers: {
    walkEntered({ walk }, { payload }: PayloadAction<WalkEntry>) {
      walk[payload.productId] = payload;
    },
    walkEntriesRemoved({ walk }, { payload: productIds }: PayloadAction<string[]>) {
      for (const productId of productIds) Reflect.deleteProperty(walk, productId);
    },
    walkDiscarded(counts) {
      counts.walk = {};
    },
  },
});

export const { walkEntered, walkEntriesRemoved, walkDiscarded } = countsSlice.actions;
