import { defineConfig } from 'vitest/config';

// The file ends in .spec.ts, so that `npm test` leaves this long run out.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.spec.ts'],
    reporters: ['verbose'],
    // As in a release build. Otherwise WatermelonDB warns of each write that a killed app left open.
    env: { NODE_ENV: 'production' },
    hookTimeout: 120_000,
  },
});
