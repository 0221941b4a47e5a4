import { defineConfig } from '@playwright/test';

import {
  apiPort,
  apiUrl,
  databaseUrl,
  previewPort,
  previewUrl,
  serverDirectory,
} from './e2e/support/environment';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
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
  webServer: [
    {
      name: 'API',
      command: 'npx tsx dev/e2eMain.ts',
      cwd: serverDirectory,
      env: {
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: String(apiPort),
        LOG_LEVEL: 'error',
      },
      url: `${apiUrl}/health`,
      stdout: 'pipe',
      timeout: 120_000,
    },
    {
      name: 'Preview',
      command: `npx tsx e2e/support/exportPreview.ts && npx expo serve --port ${previewPort} dev/dist`,
      env: { EXPO_OFFLINE: '1' },
      url: previewUrl,
      timeout: 300_000,
    },
  ],
});
