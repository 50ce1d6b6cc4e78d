import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './run.js';

const NOT_SOURCE = /^(node_modules|dist|test|\..*|.*\.tsbuildinfo|.*\.test\.tsx?)$/;

function sourcesIn(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => sourcesIn(join(path, name)));
}

function fingerprintOf(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => sourcesIn(join(ROOT, source)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the folder `output` anew, unless it was last built from these same sources. */
export async function whenChanged(sources, output, build) {
  const folder = join(ROOT, output);
  const stamp = join(folder, '.sources');
  const fingerprint = fingerprintOf([...sources, 'configs', 'package-lock.json', 'scripts/lib']);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(folder, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, fingerprint);
}
