import { defineConfig } from 'vitest/config';

const FULL_LOAD = { writeCount: 10_000, killCount: 20 };
const SHORT_LOAD = { writeCount: 1_000, killCount: 4 };

export default defineConfig(({ mode }) => ({
  test: {
    include: ['test/faults/*.test.ts'],
    globalSetup: './test/support/globalSetup.ts',
    provide: { load: mode === 'short' ? SHORT_LOAD : FULL_LOAD },
    testTimeout: 120_000,
    hookTimeout: 20 * 60_000,
    expect: { poll: { timeout: 60_000 } },
    fileParallelism: false,
  },
}));
