// Writes the service worker into a web export, with the list of that export's files.
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';

const [folder] = process.argv.slice(2);
const files = readdirSync(folder, { recursive: true })
  .filter((name) => /\.(html|js|css|ttf|png|ico|webmanifest)$/.test(name) && name !== 'service-worker.js')
  .sort()
  .map((name) => ({ url: name.replaceAll(sep, '/'), revision: hash('sha256', readFileSync(join(folder, name))) }));

await build({
  entryPoints: [join(import.meta.dirname, 'service-worker.js')],
  outdir: folder,
  bundle: true,
  minify: true,
  define: { RELEASE_FILES: JSON.stringify(files) },
});
