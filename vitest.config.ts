import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev/server,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    setupFiles: ['test/support/setupTests.ts'],
  },
});
