import { defineConfig } from 'vitest/config';

const MINUTE_MS = 60_000;
const SLOW_SUITE = { testTimeout: 5 * MINUTE_MS, hookTimeout: 10 * MINUTE_MS };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,node-adapters,cli,server,dev,bench}/src/**/*.test.ts', 'e2e/integration/**/*.test.ts'],
          expect: { poll: { timeout: MINUTE_MS / 2, interval: 10 } },
          testTimeout: MINUTE_MS,
          hookTimeout: MINUTE_MS,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/browser/**/*.test.ts'],
          globalSetup: 'e2e/browser/global-setup.ts',
          ...SLOW_SUITE,
        },
      },
      { test: { name: 'network', include: ['e2e/network/**/*.test.ts'], fileParallelism: false, ...SLOW_SUITE } },
      { test: { name: 'native', include: ['e2e/native/**/*.test.ts'], ...SLOW_SUITE } },
      { test: { name: 'corpus', include: ['e2e/corpus/**/*.test.ts'], ...SLOW_SUITE } },
    ],
  },
});
