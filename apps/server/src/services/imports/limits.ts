import { getHeapStatistics } from 'node:v8';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@direct-sales/contract';

const MB = 2 ** 20;

const USUAL_LIMITS = {
  bytes: MAX_IMPORT_BYTES,
  unpackedBytes: 50 * MB,
  rows: MAX_IMPORT_ROWS,
  cells: 5_000_000,
  people: Infinity,
};
/**
 * What fits into 128 MB of heap. A planned row takes about 2 KB beside its text, and a cell 32 bytes. A person takes
 * twice that, and her own contacts are held beside those of the file.
 */
export const SMALL_HEAP_LIMITS = {
  bytes: 5 * MB,
  unpackedBytes: 10 * MB,
  rows: 20_000,
  cells: 500_000,
  people: 12_000,
};

export const LIMITS = getHeapStatistics().heap_size_limit < 400 * MB ? SMALL_HEAP_LIMITS : USUAL_LIMITS;

const SMALL_FILE_BYTES = 32 * 1024;
let lastTurn: Promise<unknown> = Promise.resolve();

/** A file is held in memory while it is worked on, so all but the smallest take turns. */
export function inTurn<T>(content: Buffer, work: () => Promise<T>): Promise<T> {
  if (content.length <= SMALL_FILE_BYTES) return work();
  const turn = lastTurn.then(work);
  lastTurn = turn.then(
    () => undefined,
    () => undefined,
  );
  return turn;
}
