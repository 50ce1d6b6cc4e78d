import { install } from './lib/install.js';
import { runSideBySide } from './lib/run.js';

const PROJECTS = ['apps/mobile', 'apps/server', 'apps/server/public', 'e2e', 'bench'];

install();
runSideBySide({
  lint: 'npx eslint --max-warnings 0 .',
  format: 'npx prettier --check --log-level warn .',
  ...Object.fromEntries(PROJECTS.map((project) => [`types:${project}`, `npx tsc -p ${project}`])),
  imports: 'npx depcruise --config configs/dependency-cruiser.js apps packages',
  unused: 'npx knip --config configs/knip.js --no-progress',
});
