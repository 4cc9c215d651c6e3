import { defineConfig } from 'vitest/config';

// A zone west of UTC exposes code that confuses local dates with UTC dates.
process.env.TZ = 'America/Los_Angeles';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // `npm run test:build` runs these.
    exclude: ['test/build/**'],
    setupFiles: ['test/setupVitest.ts'],
    testTimeout: 60_000,
  },
});
