import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/build/*.test.ts'],
    // Prints the measured bytecode size.
    reporters: 'verbose',
    // With a cold Metro cache, the export takes minutes.
    hookTimeout: 20 * 60_000,
  },
});
