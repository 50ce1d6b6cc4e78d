import { install } from './lib/install.js';
import { run } from './lib/run.js';

install();
run('node scripts/build.js server');
run('npx vitest run');
run('npm test -w apps/mobile');

const { tsImport } = await import('tsx/esm/api');
const { findChromium } = await tsImport('../e2e/support/chromium.ts', import.meta.url);
if (findChromium() || process.env.CI) run('npm run test:browser');
else console.log('Skipped the browser tests: no Chromium was found. Install it, or name it in CHROMIUM_PATH.');
