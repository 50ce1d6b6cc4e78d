import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from './run.js';
import { whenChanged } from './when-changed.js';

/** The libraries written as CommonJS call `require`, which a module does not have. */
const REQUIRE =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";

/** The documents use 1.5 MB of DejaVu's 12, so the package takes those files along and leaves the rest. */
function copyFonts(outdir) {
  for (const file of ['ttf/DejaVuSans.ttf', 'ttf/DejaVuSans-Bold.ttf', 'LICENSE']) {
    cpSync(join(ROOT, 'node_modules/dejavu-fonts-ttf', file), join(outdir, 'dejavu', basename(file)));
  }
  writeFileSync(
    join(outdir, 'package.json'),
    JSON.stringify({ type: 'module', imports: { '#dejavu/*': './dejavu/*' } }),
  );
}

/**
 * One bundle starts several times sooner than thousands of files. What is imported lazily gets a file of its own.
 * The root package's dependencies stay outside, because they bring native code or read files of their own.
 */
export function buildServer() {
  return whenChanged(['apps/server', 'packages/domain', 'packages/contract'], 'apps/server/dist', async (outdir) => {
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
    await build({
      absWorkingDir: ROOT,
      entryPoints: ['apps/server/src/main.ts'],
      outdir,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(dependencies),
      banner: { js: REQUIRE },
      logLevel: 'warning',
    });
    copyFonts(outdir);
  });
}
