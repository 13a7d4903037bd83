import { test as base } from 'vitest';
import { serverOn } from '../../server/onBothStores';
import { newWorld, WITHOUT_TASKS } from './world';

/** A `test` that hands each case its own `world`, on one in-memory `server` for the file. */
export function worldEachTest() {
  const server = serverOn('memory', WITHOUT_TASKS);
  return base.extend({
    server,
    async world({ server }, provide) {
      const world = await newWorld(server);
      await provide(world);
      world.close();
    },
  });
}
