import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  // A phone far from the events, so that any date shown in the phone's own zone is caught.
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
