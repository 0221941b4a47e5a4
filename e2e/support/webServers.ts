import type { PlaywrightTestConfig } from '@playwright/test';

import {
  apiPort,
  apiUrl,
  databaseUrl,
  previewPort,
  previewUrl,
  projectDirectory,
  serverDirectory,
} from './environment';

/** The API, started from `serverEntryPath` with `serverVariables`, and the exported preview. */
export function defineWebServers(
  serverEntryPath: string,
  serverVariables: Record<string, string> = {},
): PlaywrightTestConfig['webServer'] {
  return [
    {
      name: 'API',
      command: `npx tsx ${serverEntryPath}`,
      cwd: serverDirectory,
      env: {
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: String(apiPort),
        LOG_LEVEL: 'error',
        ...serverVariables,
      },
      url: `${apiUrl}/health`,
      stdout: 'pipe',
      timeout: 120_000,
    },
    {
      name: 'Preview',
      command: `npx tsx e2e/support/exportPreview.ts && npx expo serve --port ${previewPort} dev/dist`,
      cwd: projectDirectory,
      env: { EXPO_OFFLINE: '1' },
      url: previewUrl,
      timeout: 300_000,
    },
  ];
}
