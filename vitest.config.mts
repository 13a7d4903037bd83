import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,documents,localization,device,server,sync,dev,operation}/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
