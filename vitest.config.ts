import { defineConfig } from 'vitest/config';

const shared = { testTimeout: 60_000, hookTimeout: 90_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { ...shared, name: 'unit', include: ['{contract,simulators,cli}/**/*.test.ts'] } },
      // PGlite runs one transaction at a time, so races would pass there without their guards.
      {
        test: {
          ...shared,
          name: 'pglite',
          include: ['server/**/*.test.ts'],
          exclude: ['**/*.race.test.ts', '**/node_modules/**'],
        },
      },
      {
        test: {
          ...shared,
          name: 'postgres',
          include: ['server/**/*.test.ts'],
          globalSetup: 'server/test/postgres-setup.ts',
        },
      },
    ],
  },
});
