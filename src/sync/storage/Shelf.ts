import type { z } from 'zod';
import type { DeviceStorage } from '../../device/DeviceStorage';
import { storing } from '../failure';
import { unreadableFolder } from './layout';
import { oneAtATime } from './oneAtATime';
import { parseJson } from './parseJson';

/** One user's part of the device's files. */
export interface Locker {
  device: DeviceStorage;
  folder: string;
  changed(): void;
}

/**
 * A folder of JSON documents, mirrored in memory. Memory changes only after the disk has, so all
 * that a shelf shows is stored. Other tabs are told of each change.
 */
export class Shelf<Doc> {
  /** Paths left as they are and tried again at each scan: a newer version may have written them. */
  readonly unreadable = new Set<string>();
  private readonly docs = new Map<string, Doc>();
  private readonly folder: string;
  private readonly inTurn = oneAtATime();
  private listed: readonly Doc[] | null = null;

  constructor(
    private readonly locker: Locker,
    name: string,
    private readonly schema: z.ZodType<Doc>,
  ) {
    this.folder = `${locker.folder}/${name}`;
  }

  /** In order of name. It is the same array until something changes. */
  get all(): readonly Doc[] {
    this.listed ??= [...this.docs].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, doc]) => doc);
    return this.listed;
  }

  get(name: string): Doc | undefined {
    return this.docs.get(this.pathOf(name));
  }

  put(name: string, doc: Doc): Promise<void> {
    return this.inTurn(() => this.write(this.pathOf(name), doc));
  }

  async remove(...names: string[]): Promise<void> {
    await this.inTurn(() => Promise.all(names.map((name) => this.erase(this.pathOf(name)))));
    this.locker.changed();
  }

  /** Takes in the documents that appeared on the disk and drops those that left it. */
  scan(): Promise<void> {
    return this.inTurn(async () => {
      const onDisk = new Set(await this.locker.device.files.list(this.folder));
      const differing = [...onDisk, ...this.docs.keys()].filter(
        (path) => onDisk.has(path) !== this.docs.has(path),
      );
      const paths = new Set([...differing, ...this.unreadable]);
      await Promise.all([...paths].map((path) => this.read(path)));
      if (paths.size > 0) this.locker.changed();
    });
  }

  /** Follows what other tabs do to this shelf, until the returned function is called. */
  follow(): () => void {
    return this.locker.device.siblings.listen((path) => {
      if (!path.startsWith(`${this.folder}/`)) return;
      void this.inTurn(() => this.read(path)).then(this.locker.changed);
    });
  }

  private pathOf(name: string): string {
    return `${this.folder}/${name}.json`;
  }

  private async write(path: string, doc: Doc): Promise<void> {
    const { files, siblings } = this.locker.device;
    if (this.unreadable.has(path)) {
      const aside = `${unreadableFolder(this.locker.folder)}/${this.locker.device.newId()}.json`;
      await storing(files.move(path, aside));
      this.unreadable.delete(path);
    }
    await storing(files.writeText(path, JSON.stringify(doc)));
    this.mirror(path, doc);
    siblings.announce(path);
    this.locker.changed();
  }

  private async erase(path: string): Promise<void> {
    const { files, siblings } = this.locker.device;
    await storing(files.remove(path));
    this.mirror(path, undefined);
    siblings.announce(path);
  }

  private async read(path: string): Promise<void> {
    const text = await this.locker.device.files.readText(path).catch(() => '');
    const doc = parseJson(text, this.schema);
    this.mirror(path, doc);
    if (text !== null && doc === undefined) this.unreadable.add(path);
    else this.unreadable.delete(path);
  }

  private mirror(path: string, doc: Doc | undefined): void {
    if (doc === undefined) this.docs.delete(path);
    else this.docs.set(path, doc);
    this.listed = null;
  }
}
