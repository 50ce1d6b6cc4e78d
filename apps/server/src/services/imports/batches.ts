import { setImmediate } from 'node:timers/promises';

/** Small enough for SQLite to keep each batch's statements prepared, which saves both time and memory. */
const BATCH_SIZE = 50;

/** Parsing and SQLite never yield by themselves, so other requests get their turn here. */
export function letOthersRun(): Promise<void> {
  return setImmediate();
}

export async function* inBatches<T>(items: readonly T[]): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await letOthersRun();
  }
}
