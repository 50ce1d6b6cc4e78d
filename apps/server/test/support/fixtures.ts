import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

/*
 * Files that the real 0.1.0 wrote, which never change.
 * - `database-0.1.0.sqlite`: released@example.com, which has lived the sample month.
 * - `busy-0.1.0.sqlite`: busy@example.com, with voids, returns, cancellations, products with no cost, damaged and
 *   short arrivals, parties, credit, invoices, links, waiting messages and a shared catalog.
 * - `busy-0.1.0.answers.json`: what the API of 0.1.0 said of that account, and when.
 */

export function readFixture(name: string): Buffer {
  return gunzipSync(readFileSync(join(import.meta.dirname, `../fixtures/${name}.gz`)));
}

/** Unpacks a fixture into a folder, and gives its path. */
export function unpackFixture(name: string, folder: string): string {
  writeFileSync(join(folder, name), readFixture(name));
  return join(folder, name);
}
