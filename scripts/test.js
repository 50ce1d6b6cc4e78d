import { install } from './lib/install.js';
import { run, runSideBySide } from './lib/run.js';

install();
runSideBySide({ server: 'npx vitest run', app: 'npm test -w apps/mobile' });

if (process.argv.includes('no-browser')) {
  console.log('The browser tests were left out, as asked.');
  process.exit();
}

const { tsImport } = await import('tsx/esm/api');
const { findChromium } = await tsImport('../e2e/support/chromium.ts', import.meta.url);
if (!findChromium()) {
  console.error('The other tests passed, but the browser tests need Chromium, and none was found.');
  console.error(
    'Run `npx playwright install chromium`, or name one in CHROMIUM_PATH. To go without: `npm test no-browser`.',
  );
  process.exit(1);
}
// These wait for screens to be drawn, so nothing else runs beside them.
run('npm run test:browser');
