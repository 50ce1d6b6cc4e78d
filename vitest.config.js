import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/{domain,contract,api-client,stand-ins}/**/*.test.ts',
      'apps/server/**/*.test.ts',
      'apps/mobile/test/*.test.js',
    ],
    globalSetup: 'scripts/before-tests.js',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
