import { defineConfig } from 'vitest/config';

const api = 'apps/server/test';
const shared = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 10_000 } },
};

// `--mode postgres` runs the API suite on a throwaway cluster, with the tests that need one.
export default defineConfig(({ mode }) => ({
  test:
    mode === 'postgres'
      ? {
          ...shared,
          include: [`${api}/**/*.test.ts`],
          exclude: [`${api}/faults/**`, `${api}/command/**`],
          globalSetup: [`${api}/support/build-setup.ts`, `${api}/support/postgres-setup.ts`],
        }
      : {
          ...shared,
          include: ['packages/core/**/*.test.ts', `${api}/**/*.test.ts`],
          exclude: [`${api}/faults/**`, `${api}/races/**`, `${api}/live-mode/**`],
          globalSetup: [`${api}/support/build-setup.ts`],
        },
}));
