import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Planner threads load TypeScript outside Vitest's own transform.
    execArgv: ['--import', 'tsx'],
    testTimeout: 120_000,
    hookTimeout: 300_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{src,dev}/**/*.test.{ts,tsx}'] } },
      { extends: true, test: { name: 'api', isolate: false, include: ['test/api/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'reference', include: ['test/reference/**/*.test.ts'], testTimeout: 300_000 },
      },
    ],
  },
});
