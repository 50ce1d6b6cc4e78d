import { readFileSync } from 'node:fs';

/** A file of `public/`, which browsers run as it is. The bundle in dist/ stands as deep as this file in src/. */
export function readPublicFile(name: string): string {
  return readFileSync(new URL(`../public/${name}`, import.meta.url), 'utf8');
}
