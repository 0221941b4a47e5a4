import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import { defineWebServers } from './e2e/support/webServers';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screens/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: defineWebServers('dev/e2eMain.ts'),
});
