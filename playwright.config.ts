import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/environment';
import { createLaunchOptions } from './tests/e2e/support/createLaunchOptions';
import type { PhoneOptions } from './tests/e2e/support/fixtures';

export default defineConfig<PhoneOptions>({
  // All tests share one emulator project, which is emptied before each test.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: createLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // Far from Türkiye, so that a time formatted in the device's zone is visibly wrong.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'benchmarks', testDir: 'benchmarks' },
    { name: 'screenshots-light', testDir: 'tests/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-dark',
      testDir: 'tests/screenshots',
      use: {
        deviceScaleFactor: 2,
        colorScheme: 'dark',
        language: 'tr',
        viewport: { width: 320, height: 568 },
      },
    },
    {
      name: 'screenshots-large-text',
      testDir: 'tests/screenshots',
      use: { deviceScaleFactor: 2, fontScale: 2 },
    },
  ],
});
