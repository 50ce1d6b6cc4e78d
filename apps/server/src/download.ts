import type { Readable } from 'node:stream';

/** A file that a route answers with. */
export interface Download {
  filename: string;
  content: Buffer | Readable | string;
}
