import { defineConfig } from 'vitest/config';

// A zone west of UTC exposes code that confuses local dates with UTC dates.
process.env.TZ = 'America/Los_Angeles';

export default defineConfig({
  test: {
    include: ['{src,dev,test,plugins}/**/*.test.ts'],
    setupFiles: ['test/setupVitest.ts'],
    testTimeout: 60_000,
  },
});
