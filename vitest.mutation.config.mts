import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.mjs';

export default defineConfig({
  test: {
    ...baseConfig.test,
    // Only the tests beside the mutated code count, which also keeps a run short.
    include: ['src/{engine,format}/**/*.test.ts'],
    // These modules are pure, so the test files of one mutant can share a worker.
    isolate: false,
  },
});
