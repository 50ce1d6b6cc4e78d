import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { followAnswer, writesBehind } from '../till/follow';
import type { Entry, Outbox, Problem } from './stored';

const initialState: Outbox = { entries: [] };

/** Nothing of it has reached the books, nor can: only such an entry may be changed. */
export const isUnsent = ({ state }: Entry): boolean => state === 'ready' || state === 'refused';

function change({ entries }: Outbox, key: string, changes: Partial<Entry>): void {
  Object.assign(entries.find((entry) => entry.key === key) ?? {}, changes);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** An entry whose key is there already corrects that one, if it is unsent. */
    entriesPut({ entries }, { payload }: PayloadAction<Entry[]>) {
      for (const entry of payload) {
        const earlier = entries.find(({ key }) => key === entry.key);
        if (!earlier) entries.push(entry);
        else if (isUnsent(earlier)) entries[entries.indexOf(earlier)] = entry;
      }
    },
    entriesReleased({ entries }, { payload: keys }: PayloadAction<string[]>) {
      for (const entry of entries) {
        if (keys.includes(entry.key) && isUnsent(entry)) Object.assign(entry, { state: 'waiting', problem: undefined });
      }
    },
    entryAnswered(outbox, { payload: { entry, answer } }: PayloadAction<{ entry: Entry; answer: unknown }>) {
      change(outbox, entry.key, { state: 'sent', answer, problem: undefined });
      outbox.entries = followAnswer(outbox.entries, entry, answer);
    },
    entryFailed(outbox, { payload }: PayloadAction<{ key: string; problem: Problem; refused: boolean }>) {
      const failed = outbox.entries.find(({ key }) => key === payload.key);
      for (const { key } of [payload, ...writesBehind(outbox.entries, failed)])
        change(outbox, key, { problem: payload.problem, ...(payload.refused && { state: 'refused' }) });
    },
    entriesDropped(outbox, { payload: keys }: PayloadAction<string[]>) {
      outbox.entries = outbox.entries.filter(({ key }) => !keys.includes(key));
    },
  },
});

export const { entriesPut, entriesReleased, entryAnswered, entryFailed, entriesDropped } = outboxSlice.actions;
