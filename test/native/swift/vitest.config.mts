import { defineConfig } from 'vitest/config';

// These tests need Swift, so .ci/swift runs them and `npm test` does not.
export default defineConfig({
  test: {
    include: ['test/native/swift/*.check.ts'],
    setupFiles: ['test/seed.ts'],
    testTimeout: 600_000,
  },
});
