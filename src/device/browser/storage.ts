import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import type { DeviceCache, DeviceFiles } from '../DeviceStorage';
import { folderPrefix } from '../paths';
import { heldAt, hold } from './heldBlobs';

interface Schema extends DBSchema {
  files: { key: string; value: string | Blob };
  cache: { key: string; value: string };
}
type Database = () => Promise<IDBPDatabase<Schema>>;
type FileStore = IDBPObjectStore<Schema, ['files'], 'files', 'readwrite'>;

/** Connects on first use, and again if the browser drops the connection, as Safari does. */
export function createDatabase(): Database {
  let connection: ReturnType<Database> | null = null;
  return () =>
    (connection ??= openDB<Schema>('ladewell', 1, {
      upgrade(database) {
        database.createObjectStore('files');
        database.createObjectStore('cache');
      },
      terminated() {
        connection = null;
      },
    }));
}

export function createFiles(database: Database): DeviceFiles {
  let persistence: Promise<boolean> | undefined;

  async function change(work: (store: FileStore) => Promise<unknown>): Promise<void> {
    // Asked only once there is work to protect, since some browsers put the question to the user.
    if (isSecureContext) persistence ??= navigator.storage.persist();
    const transaction = (await database()).transaction('files', 'readwrite', {
      durability: 'strict',
    });
    await Promise.all([work(transaction.store), transaction.done]);
  }

  const read = async (path: string) => (await (await database()).get('files', path)) ?? null;

  return {
    writeText: (path, text) => change((store) => store.put(text, path)),
    async readText(path) {
      const content = await read(path);
      return content instanceof Blob ? content.text() : content;
    },
    async keep(pictureUri, path) {
      const picture = heldAt(pictureUri);
      await change((store) => store.put(picture, path));
    },
    async list(folder) {
      const prefix = folderPrefix(folder);
      return (await database()).getAllKeys('files', IDBKeyRange.bound(prefix, `${prefix}\uffff`));
    },
    move: (from, to) =>
      change(async (store) => {
        const content = await store.get(from);
        if (content === undefined) throw new Error(`No file at ${from}`);
        await store.delete(from);
        await store.put(content, to);
      }),
    remove: (path) => change((store) => store.delete(path)),
    async open(path) {
      const content = await read(path);
      if (content === null) return null;
      return hold(content instanceof Blob ? content : new Blob([content]));
    },
    async uploadPart(path, type) {
      const content = await read(path);
      return content === null ? null : new Blob([content], { type });
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = isSecureContext
        ? await navigator.storage.estimate()
        : {};
      return quota - usage;
    },
  };
}

export const createCache = (database: Database): DeviceCache => ({
  getAllKeys: async () => (await database()).getAllKeys('cache'),
  async multiGet(keys) {
    const { store } = (await database()).transaction('cache');
    return Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null] as const));
  },
  async multiSet(pairs) {
    const { store, done } = (await database()).transaction('cache', 'readwrite');
    await Promise.all([...pairs.map(([key, value]) => store.put(value, key)), done]);
  },
  async multiRemove(keys) {
    const { store, done } = (await database()).transaction('cache', 'readwrite');
    await Promise.all([...keys.map((key) => store.delete(key)), done]);
  },
});
