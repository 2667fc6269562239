import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const SEPARATE_SUITES = ['server', 'faults', 'android'];

export default defineConfig({
  test: {
    // A server test file opens up to 30 connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 600_000,
    setupFiles: ['test/support/seed-property-tests.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['test/**/*.test.ts'],
          exclude: SEPARATE_SUITES.map((name) => `test/${name}/**`),
        },
      },
      ...SEPARATE_SUITES.map((name) => ({
        extends: true as const,
        test: { name, include: [`test/${name}/**/*.test.ts`] },
      })),
    ],
  },
});
