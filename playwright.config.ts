import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser';
import { DIST } from './scripts/build/paths';

export default defineConfig({
  testDir: 'tests/acceptance',
  testMatch: '*.spec.ts',
  outputDir: process.env.DIST_DIR ? join(DIST, 'test-results') : 'test-results',
  globalSetup: './tests/acceptance/support/build-first.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
