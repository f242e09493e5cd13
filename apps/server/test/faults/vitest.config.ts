import { defineConfig } from 'vitest/config';

// `--mode short` is the form that CI runs.
export default defineConfig({
  test: {
    include: ['apps/server/test/faults/*.test.ts'],
    globalSetup: ['apps/server/test/support/build-setup.ts'],
    testTimeout: 30 * 60_000,
    hookTimeout: 120_000,
  },
});
