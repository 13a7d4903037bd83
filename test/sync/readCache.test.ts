import { expect, test } from 'vitest';
import { cacheKey, ReadCache } from '../../src/sync/reads/ReadCache';
import { FaultyDisk } from './support/FaultyDisk';

const RECORD_TEXT = 'x'.repeat(900_000);
const RECORD_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];

/** Caches 5.4 MB of records in the order of RECORD_IDS, and returns the ids that were stored. */
async function overfillCache(pinnedIds) {
  const disk = new FaultyDisk();
  const env = { device: disk.mount({ isAlive: true }), clock: { after: () => () => undefined } };
  const cache = new ReadCache(env, 'user', () => undefined);
  cache.pinned = new Set(pinnedIds.map((id) => cacheKey('value', id)));
  for (const id of RECORD_IDS) {
    cache.put('value', id, RECORD_TEXT, cache.tick());
    await cache.disk.flush();
  }
  return [...disk.smallStorage.keys()].map((key) => key.split('/').at(-1));
}

test('past 4 MB, the oldest records are evicted', async () => {
  expect(await overfillCache([])).toEqual(['c', 'd', 'e', 'f']);
});

test('a pinned record outlasts newer ones', async () => {
  expect(await overfillCache(['a'])).toEqual(['a', 'd', 'e', 'f']);
});
