import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startBuiltServer } from '../../support/builtServer';
import { newCompany } from '../../support/company';
import { writeCameraFeed } from './cameraFeed';
import { contextOptionsFor, launchOptionsFor } from './pages';

export { expect };

const perWorker = { scope: 'worker' };

export const test = base.extend({
  /** The production build on PostgreSQL. */
  server: [
    async ({}, provide) => {
      const server = await startBuiltServer({ OPEN_SIGNUP: 'true' });
      await provide(server);
      await server.stop();
    },
    perWorker,
  ],

  feedFile: [
    async ({}, provide, { project, workerIndex }) => {
      const file = join(project.outputDir, `camera-${workerIndex}.y4m`);
      await writeCameraFeed(file, [{ seconds: 0.2 }]);
      await provide(file);
    },
    perWorker,
  ],

  launchOptions: [async ({ feedFile }, provide) => provide(launchOptionsFor(feedFile)), perWorker],

  company: async ({ server }, provide) => provide(await newCompany(server)),

  /** Sets what the camera sees from the next time that a screen opens it. */
  showCamera: async ({ feedFile }, provide) => {
    await provide((shots) => writeCameraFeed(feedFile, shots));
    await writeCameraFeed(feedFile, [{ seconds: 0.2 }]);
  },

  /**
   * Opens a path on a device of its own, signed in unless `person` is null. `options` are a browser
   * context's, and `url` for another server. An uncaught error or a request elsewhere fails the test.
   */
  openAs: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (person, path = '', { url = server.url, ...options } = {}) => {
      const context = await browser.newContext({
        permissions: ['camera'],
        ...(await contextOptionsFor(url, person)),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack));
      context.on('console', (line) => {
        if (line.text().includes('Content Security Policy')) faults.push(line.text());
      });
      context.on('request', (request) => {
        const target = request.url();
        if (target.startsWith('http') && !target.startsWith(url))
          faults.push(`Asked for ${target}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
