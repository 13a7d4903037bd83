import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { sha256Hex } from '../../domain/hash';
import { oneAtATime } from '../sync/storage/oneAtATime';
import { Shelf, type Locker } from '../sync/storage/Shelf';

const draftSchema = z.object({ key: z.string(), value: z.unknown() });

/** One user's half-done input, by key. It outlives a kill and a sign-out. */
export async function openDrafts(locker: Locker) {
  // A keystroke should not make every screen look for changes.
  const shelf = new Shelf({ ...locker, changed: () => undefined }, 'drafts', draftSchema);
  await shelf.scan();
  const store = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(shelf.all.map(({ key, value }) => [key, value])),
  );
  const inTurn = oneAtATime();

  // Typing can outrun the disk, so each turn writes only the newest value.
  async function writeNewest(key: string): Promise<void> {
    const name = sha256Hex(key).slice(0, 16);
    const value = store.getState()[key];
    if (value === shelf.get(name)?.value) return;
    await (value === undefined ? shelf.remove(name) : shelf.put(name, { key, value }));
  }

  return {
    store,
    /** Undefined clears the draft. Resolves to whether it reached the disk. */
    save(key: string, value: unknown): Promise<boolean> {
      // Copied, since a form goes on changing the object that it hands out.
      store.setState({ [key]: structuredClone(value) });
      return inTurn(() => writeNewest(key)).then(
        () => true,
        () => false,
      );
    },
  };
}

export type Drafts = Awaited<ReturnType<typeof openDrafts>>;
