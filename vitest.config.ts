import { defineConfig } from 'vitest/config';

const slow = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['{domain,demo,bench,scripts}/**/*.test.ts'], ...slow } },
      { test: { name: 'api', include: ['server/**/*.test.ts'], ...slow } },
      { test: { name: 'simulation', include: ['e2e/simulation/**/*.test.ts'], ...slow } },
      { test: { name: 'browser', include: ['e2e/browser/**/*.test.ts'], ...slow } },
    ],
  },
});
