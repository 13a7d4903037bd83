import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{domain,documents,localization,device,server,sync,dev,operation}/**/*.test.ts'],
    setupFiles: ['test/support/setup.ts'],
    // Files share a worker's modules, so that the server is imported once per worker.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
