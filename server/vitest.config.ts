import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A worker opens up to 15 connections, and PostgreSQL accepts 100 by default.
const MAX_WORKER_COUNT = 4;

const options = {
  execArgv: ['--import', new URL('test/support/worker-thread-loader.js', import.meta.url).href],
  // Loading the server's modules takes longer than most test files do.
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 300_000,
};

const databaseOptions = {
  ...options,
  globalSetup: 'test/support/global-setup.ts',
  // A test database need not survive a crash of PostgreSQL.
  env: { PGOPTIONS: '-c synchronous_commit=off' },
};

export default defineConfig({
  test: {
    // Some files mostly wait for timeouts. A project that inherited this would ignore --maxWorkers.
    maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
    projects: [
      { test: { ...options, name: 'unit', include: ['{src,dev}/**/*.test.{ts,tsx}'] } },
      { test: { ...databaseOptions, name: 'api', include: ['test/api/**/*.test.ts'] } },
      {
        test: {
          ...databaseOptions,
          name: 'reference',
          include: ['test/reference/**/*.test.ts'],
          testTimeout: 300_000,
        },
      },
    ],
  },
});
