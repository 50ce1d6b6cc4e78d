import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig(tests, {
  testDir: '.',
  testMatch: '*.pictures.ts',
  outputDir: '../../test-results',
  workers: 1,
  use: { viewport: { width: 360, height: 640 }, actionTimeout: 5000, screenshot: 'off' },
});
