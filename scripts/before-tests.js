// Vitest and Playwright run this once before their workers start, so that no worker meets a half-written bundle.
export { buildServer as default } from './lib/build-server.js';
