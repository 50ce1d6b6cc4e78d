// Runs every check, also after one has failed, so that one run shows all there is to mend.
import { spawnSync } from 'node:child_process';
import { install } from './lib/install.js';
import { ROOT } from './lib/run.js';

const CHECKS = [
  'prettier --check --log-level warn .',
  'eslint --max-warnings 0 .',
  ...['apps/server', 'apps/server/public', 'apps/mobile', 'e2e', 'bench'].map((project) => `tsc -p ${project}`),
  'depcruise --config configs/dependency-cruiser.js apps packages',
  'knip --config configs/knip.js --no-progress',
];

install();
const failed = CHECKS.filter((check) => {
  console.log(`> ${check}`);
  return spawnSync(`npx ${check}`, { cwd: ROOT, shell: true, stdio: 'inherit' }).status !== 0;
});
for (const check of failed) console.error(`Failed: ${check}`);
process.exitCode = failed.length > 0 ? 1 : 0;
