import { defineConfig } from 'vitest/config';

// The files end in .spec.ts, so that `npm test` needs neither PgBouncer nor nginx.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.spec.ts'],
    // They mostly wait, so they can run side by side on any machine.
    maxWorkers: 4,
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
