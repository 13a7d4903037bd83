import type { Environment } from '../environment';
import { ifPossible } from '../failure';
import { byteLength } from '../storage/byteLength';
import { oneAtATime } from '../storage/oneAtATime';

const ALL_READS = 'reads/';
const CAP_BYTES = 4_000_000;
// Android stores a larger value, but cannot read it back.
const LARGEST_VALUE_BYTES = 2_000_000;
// Resting after a write, for longer the larger it was, keeps a big job from being rewritten at every scan.
const BYTES_PER_MS = 100;

interface Source {
  textOf(key: string): string | undefined;
  /** When room runs out, the least worthy go first. */
  worthOf(key: string): number;
  changed(): void;
}

/** Keeps what fits of the read cache in the device's small storage, one key a record. */
export class CacheDisk {
  private readonly prefix: string;
  private readonly unwritten = new Set<string>();
  private readonly inTurn = oneAtATime();
  private sizes = new Map<string, number>();
  private cancelTimer: (() => void) | null = null;
  private closed = false;

  constructor(
    private readonly env: Environment,
    folder: string,
    private readonly source: Source,
  ) {
    this.prefix = `${ALL_READS}${folder}/`;
  }

  /** Also clears what an earlier user left, should their sign-out have been cut short. */
  async load(): Promise<[key: string, text: string][]> {
    const { cache } = this.env.device;
    const keys = await this.allKeys();
    await this.remove(keys.filter((key) => !key.startsWith(this.prefix)));
    const pairs = await cache.multiGet(keys.filter((key) => key.startsWith(this.prefix)));
    return pairs.map(([fullKey, text]) => {
      const key = fullKey.slice(this.prefix.length);
      this.sizes.set(key, byteLength(fullKey + text));
      return [key, text ?? ''];
    });
  }

  has(key: string): boolean {
    return this.sizes.has(key);
  }

  writeSoon(key: string): void {
    this.unwritten.add(key);
    if (!this.cancelTimer) this.flushAfter(0);
  }

  flush(): Promise<void> {
    return ifPossible(this.inTurn(() => this.write()));
  }

  close(): void {
    this.closed = true;
    this.cancelTimer?.();
  }

  erase(): Promise<void> {
    return ifPossible(this.inTurn(async () => this.remove(await this.allKeys())));
  }

  private flushAfter(ms: number): void {
    if (this.closed) return;
    this.cancelTimer?.();
    this.cancelTimer = this.env.clock.after(ms, () => {
      this.cancelTimer = null;
      void this.flush();
    });
  }

  private async write(): Promise<void> {
    if (this.closed || this.unwritten.size === 0) return;
    const sizes = new Map(this.sizes);
    const texts = new Map<string, string>();
    for (const key of this.unwritten) {
      const text = this.source.textOf(key);
      const size = text === undefined ? Infinity : byteLength(this.prefix + key + text);
      sizes.delete(key);
      if (text === undefined || size > LARGEST_VALUE_BYTES) continue;
      sizes.set(key, size);
      texts.set(key, text);
    }
    this.unwritten.clear();
    this.trim(sizes);

    const fitting = [...texts].filter(([key]) => sizes.has(key));
    this.flushAfter(fitting.reduce((sum, [, text]) => sum + text.length, 0) / BYTES_PER_MS);
    const evicted = [...this.sizes.keys()].filter((key) => !sizes.has(key));
    for (const key of evicted) this.sizes.delete(key);
    await this.remove(evicted.map((key) => this.prefix + key));
    if (fitting.length > 0) {
      await this.env.device.cache.multiSet(fitting.map(([key, text]) => [this.prefix + key, text]));
    }
    this.sizes = sizes;
    this.source.changed();
  }

  private trim(sizes: Map<string, number>): void {
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, -CAP_BYTES);
    if (excess <= 0) return;
    const { worthOf } = this.source;
    for (const [key, size] of [...sizes].sort(([a], [b]) => worthOf(a) - worthOf(b))) {
      if (excess <= 0) return;
      sizes.delete(key);
      excess -= size;
    }
  }

  private async allKeys(): Promise<string[]> {
    return (await this.env.device.cache.getAllKeys()).filter((key) => key.startsWith(ALL_READS));
  }

  private async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.env.device.cache.multiRemove(keys);
  }
}
