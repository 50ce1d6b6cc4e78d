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

/** What the server said of a count, kept until she dismisses it. */
interface CountReply extends Count {
  refused: boolean;
  message: string;
}

/** An entry of count mode that she has not saved yet, with what the books expected when she made it. */
export interface WalkEntry extends Count {
  expected: number;
}

interface CountQueue {
  /** Oldest first. */
  waiting: Count[];
  replies: CountReply[];
  walk: Record<string, WalkEntry>;
}

const initialState: CountQueue = { waiting: [], replies: [], walk: {} };

export const countQueueMigrations: Migrations = {
  1: ({ version, ...queue }: CountQueue & { version: 1 }) => queue,
};

function removeEntry(queue: CountQueue, productId: string): void {
  const { [productId]: removed, ...rest } = queue.walk;
  queue.walk = rest;
}

export const countQueueSlice = createSlice({
  name: 'countQueue',
  initialState,
  reducers: {
    countQueued(queue, { payload }: PayloadAction<Count>) {
      queue.waiting.push(payload);
      removeEntry(queue, payload.productId);
    },
    countAnswered(queue, { payload }: PayloadAction<{ key: string; refused: boolean; message: string | null }>) {
      const { key, refused, message } = payload;
      const count = queue.waiting.find((waiting) => waiting.key === key);
      queue.waiting = queue.waiting.filter((waiting) => waiting !== count);
      if (count && message) queue.replies.push({ ...count, refused, message });
    },
    repliesDismissed(queue, { payload: keys }: PayloadAction<string[]>) {
      queue.replies = queue.replies.filter(({ key }) => !keys.includes(key));
    },
    walkEntered(queue, { payload }: PayloadAction<WalkEntry>) {
      queue.walk[payload.productId] = payload;
    },
    walkEntryRemoved(queue, { payload: productId }: PayloadAction<string>) {
      removeEntry(queue, productId);
    },
    walkDiscarded(queue) {
      queue.walk = {};
    },
    walkSaved(queue) {
      queue.waiting.push(...Object.values(queue.walk).map(({ expected, ...count }) => count));
      queue.waiting.sort((a, b) => Date.parse(a.countedAt) - Date.parse(b.countedAt));
      queue.walk = {};
    },
  },
});

export const { countQueued, countAnswered, repliesDismissed, walkEntered, walkEntryRemoved, walkDiscarded, walkSaved } =
  countQueueSlice.actions;
