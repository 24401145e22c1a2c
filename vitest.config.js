import { defineConfig } from 'vitest/config';

const SYSTEM_TESTS = '**/*.system.test.ts';
const API_TESTS = 'server/**/*.api.test.ts';
const shared = { globals: false, testTimeout: 120_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    globalSetup: 'scripts/before-tests.mjs',
    projects: [
      {
        test: {
          ...shared,
          name: 'node',
          // Files share a process, so the server is imported and PGlite is compiled once for each core.
          isolate: false,
          include: ['{core,server}/**/*.test.ts'],
          exclude: [SYSTEM_TESTS, '**/node_modules/**'],
        },
      },
      {
        // The API suite runs again here, on PostgreSQL.
        test: {
          ...shared,
          name: 'system',
          include: [`server/${SYSTEM_TESTS}`, API_TESTS],
          globalSetup: 'server/testing/postgres.ts',
        },
      },
    ],
  },
});
