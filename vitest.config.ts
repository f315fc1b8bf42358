import { defineConfig } from 'vitest/config';
import { findTestData } from './scripts/paths.ts';

const common = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  env: { TEST_DATA_DIR: findTestData() ?? '' },
};
const withDatabase = { ...common, globalSetup: 'server/src/__tests__/support/globalSetup.ts' };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['{domain,demo,bench,scripts}/**/*.test.ts'], ...common } },
      { test: { name: 'api', include: ['server/**/*.test.ts'], ...withDatabase } },
      { test: { name: 'simulation', include: ['e2e/simulation/**/*.test.ts'], ...withDatabase } },
      // A busy machine can make a real browser miss its wait. The report names each test it retried.
      {
        test: { name: 'browser', include: ['e2e/browser/**/*.test.ts'], retry: 1, ...withDatabase },
      },
      { test: { name: 'package', include: ['e2e/package/**/*.test.ts'], ...common } },
    ],
  },
});
