import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { defineWebServers } from '../support/webServers';
import { FIXED_TIME, OUTPUT_DIRECTORY } from './settings';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: OUTPUT_DIRECTORY,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'setup', testMatch: 'sessions.setup.ts' },
    {
      name: 'accessibility',
      testMatch: ['accessibility.spec.ts', 'motion.spec.ts'],
      dependencies: ['setup'],
    },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', dependencies: ['setup'] },
  ],
  webServer: defineWebServers('dev/screensMain.ts', {
    FIXED_TIME,
    TZ: 'UTC',
    // Every worker uses the same few accounts.
    ACCOUNT_REQUESTS_PER_MINUTE: '100000',
  }),
});
