import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: [import.meta.dirname + '/tools/seedPropertyTests.js'],
    // No test may depend on another. Try a different order with `-- --sequence.seed=N`.
    sequence: { shuffle: true, seed: 1 },
    // Long enough for a busy two-core machine. No test measures time.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // One worker is usually waiting. Over four would use up PostgreSQL's default 100 connections.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    projects: [
      { extends: true, test: { name: 'packages', include: ['{packages,tools}/**/*.test.ts'] } },
      { extends: true, test: { name: 'api', include: ['apps/api/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'app in Chromium',
          include: ['{acceptance,apps/mobile}/**/*.chromium.test.ts'],
        },
      },
    ],
  },
});
