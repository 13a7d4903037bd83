import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'acceptance', testDir: 'test/e2e/acceptance' },
    {
      name: 'features',
      testIgnore: 'acceptance/**',
      // Installing the app and drawing animations take about 40% of a short test's CPU time.
      use: { serviceWorkers: 'block', contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  use: {
    viewport: { width: 1180, height: 820 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
