import { randomUUID } from 'node:crypto';
import { createLocalLocks } from '../../../src/device/localLocks';

const forever = () => new Promise(() => undefined);

/** All that a device stores. It outlives the app, and can fill up, move, or kill the app mid-write. */
export class FaultyDisk {
  /** By absolute path, as on a phone. */
  files = new Map();
  smallStorage = new Map();
  token = null;
  root = '/containers/first';
  /** What the camera and the pad hand over. The system purges these between launches. */
  pictures = new Map();
  isFull = false;
  /** `{ writes, lands }`: the app dies at that write from now, just after or just before it lands. */
  fatalWrite = null;

  get paths() {
    return [...this.files.keys()].map((path) => path.slice(this.root.length + 1));
  }

  /** The files as JSON can hold them: text as it is, and a picture as `{ base64 }`. */
  get dump() {
    const contents = [...this.files.values()].map((content) =>
      Buffer.isBuffer(content) ? { base64: content.toString('base64') } : content,
    );
    return Object.fromEntries(this.paths.map((path, index) => [path, contents[index]]));
  }

  load(dump) {
    for (const [path, content] of Object.entries(dump)) {
      const { base64 } = content;
      this.files.set(`${this.root}/${path}`, base64 ? Buffer.from(base64, 'base64') : content);
    }
  }

  moveRoot(root) {
    const moved = (path) => root + path.slice(this.root.length);
    this.files = new Map([...this.files].map(([path, content]) => [moved(path), content]));
    this.root = root;
  }

  holdPicture(bytes) {
    const uri = `file://${this.root}/tmp/${randomUUID()}`;
    this.pictures.set(uri, bytes);
    return uri;
  }

  /** The DeviceStorage of one run of the app. Once that run is dead, no call of it returns. */
  mount(run) {
    this.pictures.clear();
    const at = (path) => `${this.root}/${path}`;
    const reading =
      (read) =>
      async (...args) =>
        run.isAlive ? read(...args) : forever();
    const changing = (change) =>
      reading((...args) => {
        const fatal = this.fatalWrite && --this.fatalWrite.writes <= 0 ? this.fatalWrite : null;
        if (!fatal || fatal.lands) change(...args);
        if (!fatal) return undefined;
        this.fatalWrite = null;
        run.die();
        return forever();
      });
    const adding = (add) =>
      changing((...args) => {
        if (this.isFull) throw new Error('No space left on device');
        add(...args);
      });
    const existing = (content) => {
      if (content === undefined) throw new Error('No such file');
      return content;
    };
    const ifStored = (wrap) =>
      reading((path, type) =>
        this.files.has(at(path)) ? wrap(this.files.get(at(path)), path, type) : null,
      );

    return {
      files: {
        writeText: adding((path, text) => this.files.set(at(path), text)),
        keep: adding((uri, path) => this.files.set(at(path), existing(this.pictures.get(uri)))),
        move: changing((from, to) => {
          this.files.set(at(to), existing(this.files.get(at(from))));
          this.files.delete(at(from));
        }),
        remove: changing((path) => this.files.delete(at(path))),
        list: reading((folder) => this.paths.filter((path) => path.startsWith(`${folder}/`))),
        readText: ifStored(String),
        open: ifStored((_, path) => ({ uri: `file://${at(path)}`, release: () => undefined })),
        uploadPart: ifStored((content, _, type) => new Blob([content], { type })),
        freeBytes: reading(() => (this.isFull ? 0 : Infinity)),
      },
      cache: {
        getAllKeys: reading(() => [...this.smallStorage.keys()]),
        multiGet: reading((keys) => keys.map((key) => [key, this.smallStorage.get(key) ?? null])),
        multiSet: adding((pairs) => pairs.forEach((pair) => this.smallStorage.set(...pair))),
        multiRemove: changing((keys) => keys.forEach((key) => this.smallStorage.delete(key))),
      },
      token: {
        read: reading(() => this.token),
        write: adding((token) => (this.token = token)),
        clear: changing(() => (this.token = null)),
      },
      siblings: {
        exclusively: createLocalLocks(),
        isHidden: () => Boolean(run.isHidden),
        announce: () => undefined,
        listen: () => () => undefined,
      },
      newId: randomUUID,
      onWake(listener) {
        run.wakeListeners.add(listener);
        return () => run.wakeListeners.delete(listener);
      },
    };
  }
}
