import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// These files end in .spec.ts, so that `npm test`, which has no Swift or Kotlin, leaves them out.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.spec.ts'],
    globalSetup: ['./buildCores.ts'],
    setupFiles: ['../../../tools/seedPropertyTests.js'],
    testTimeout: 900_000,
    hookTimeout: 900_000,
    // The default would leave one of two cores idle.
    maxWorkers: availableParallelism(),
  },
});
