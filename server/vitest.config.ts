import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // These need the compiled server: see vitest.faults.config.ts.
    exclude: ['test/faults/**'],
    globalSetup: './test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker opens its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
  },
});
