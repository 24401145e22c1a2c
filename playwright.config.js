import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.TEST_RUN ?? 'e2e'}`,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: '50%',
  forbidOnly: true,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
