import { defineConfig } from 'vitest/config';

import baseConfig from './vitest.config.mjs';

// Only the tests beside the mutated code count, which also keeps a run short.
export default defineConfig({
  test: { ...baseConfig.test, include: ['src/{engine,format}/**/*.test.ts'] },
});
