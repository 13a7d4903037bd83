import { afterAll, beforeAll, describe } from 'vitest';
import { startServer, STORES } from '../support/startServer';

/** The object is filled in before the first test runs. */
export function serverOn(store, overrides = {}) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(store, overrides)));
  afterAll(() => server.stop());
  return server;
}

/** Runs one suite against the in-memory stand-in and against PostgreSQL. */
export const onBothStores = (title, suite, overrides = {}) =>
  describe.each(STORES)(`${title} (%s)`, (store) => suite(serverOn(store, overrides)));
