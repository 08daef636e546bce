import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';
import { getAdminEnvironment, TEST_STACK } from './dev/stack/config';
import { APP_URL, RESULTS_DIRECTORY } from './test/support/settings';

Object.assign(process.env, getAdminEnvironment(TEST_STACK));

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/support/browserSetup.ts',
  outputDir: RESULTS_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
  use: {
    baseURL: APP_URL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
