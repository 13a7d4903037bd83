import isDeepEqual from 'fast-deep-equal';
import { z } from 'zod';
import { jobSummarySchema, type Job } from '../../../domain/jobs/job';
import type { Environment } from '../environment';
import { isWholeJob, progressOf, type Rows, type Subject } from '../records';
import { parseJson } from '../storage/parseJson';
import { CacheDisk } from './CacheDisk';

export interface StoredList {
  ids: string[];
  nextCursor: string | null;
}

interface Tables extends Rows {
  wholeJob: Job;
  list: StoredList;
  value: unknown;
}
type Table = keyof Tables;

/** `asked` and `got` are ticks of the cache's own counter, since a device's clock can jump. */
interface Slot<Value> {
  /** Absent once the server has said that this user may not have it. */
  value?: Value;
  asked: number;
  got: number;
}

const slotSchema = z.object({ value: z.unknown(), asked: z.number(), got: z.number() });
const PINNED_WORTH = 2 ** 40;

export const cacheKey = (table: Table, id: string): string => `${table}/${id}`;

/** What the server last said. All of it can be fetched again. */
export class ReadCache {
  readonly disk: CacheDisk;
  pinned: ReadonlySet<string> = new Set();
  /** Changes whenever anything in the cache does. */
  revision = 0;
  /** The tick at which the live feed last brought a row of each subject. */
  readonly lastHeard: Partial<Record<Subject, number>> = {};
  private readonly slots = new Map<string, Slot<unknown>>();
  private ticks = 0;
  private loadedAtTick = 0;

  constructor(
    env: Environment,
    folder: string,
    private readonly changed: () => void,
  ) {
    this.disk = new CacheDisk(env, folder, {
      textOf: (key) =>
        this.slots.get(key)?.value === undefined ? undefined : JSON.stringify(this.slots.get(key)),
      worthOf: (key) => (this.slots.get(key)?.got ?? 0) + (this.pinned.has(key) ? PINNED_WORTH : 0),
      changed,
    });
  }

  async load(): Promise<void> {
    for (const [key, text] of await this.disk.load().catch(() => [])) {
      const slot = parseJson(text, slotSchema);
      if (slot) this.slots.set(key, slot);
      else this.disk.writeSoon(key);
      this.ticks = Math.max(this.ticks, slot?.got ?? 0);
    }
    this.loadedAtTick = this.ticks;
  }

  /** Take one before a request, and hand it in with the reply. */
  tick(): number {
    return ++this.ticks;
  }

  slot<T extends Table>(table: T, id: string): Slot<Tables[T]> | undefined {
    return this.slots.get(cacheKey(table, id)) as Slot<Tables[T]> | undefined;
  }

  get<T extends Table>(table: T, id: string): Tables[T] | undefined {
    return this.slot(table, id)?.value;
  }

  /** A job to request a delta against. One from the disk may have been folded by older rules. */
  getBaselineJob(id: string): Job | undefined {
    const slot = this.slot('wholeJob', id);
    return slot && slot.got > this.loadedAtTick ? slot.value : undefined;
  }

  ids(table: Table): string[] {
    const prefix = cacheKey(table, '');
    return [...this.slots.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  /** Of two replies that were on their way at once, the one asked for last is kept. */
  put<T extends Table>(table: T, id: string, value: Tables[T] | undefined, asked: number): void {
    if (asked >= (this.slot(table, id)?.asked ?? 0)) this.set(cacheKey(table, id), value, asked);
  }

  learn(subject: Subject, record: Rows[Subject], asked: number): void {
    if (!isWholeJob(record)) return this.putRecord(subject, record, asked);
    this.putRecord('wholeJob', record, asked);
    if (this.slot('wholeJob', record.id)?.asked !== asked) return;
    this.putRecord('job', jobSummarySchema.parse(record), asked);
  }

  /** A row from the live feed. If it is already out of date, the feed brings the next one too. */
  hear(subject: Subject, row: Rows[Subject]): void {
    if (row.version < (this.get(subject, row.id)?.version ?? 0)) return;
    this.put(subject, row.id, row, (this.lastHeard[subject] = this.tick()));
  }

  forget(subject: Subject, id: string, asked: number): void {
    this.put(subject, id, undefined, asked);
    if (subject === 'job') this.put('wholeJob', id, undefined, asked);
  }

  /** A slow write can be asked for first and still be the newer, which its progress shows. */
  private putRecord(table: Subject | 'wholeJob', record: Rows[Subject], asked: number): void {
    const held = this.slot(table, record.id);
    const raced = held?.value && held.got > asked ? held.value : record;
    const lead = progressOf(record) - progressOf(raced);
    if (lead > 0) this.set(cacheKey(table, record.id), record, asked);
    if (lead === 0) this.put(table, record.id, record, asked);
  }

  private set(key: string, value: unknown, asked: number): void {
    const held = this.slots.get(key)?.value;
    const same = isDeepEqual(held, value);
    this.revision = this.tick();
    this.slots.set(key, { value: same ? held : value, asked, got: this.revision });
    if (!same || !this.disk.has(key)) this.disk.writeSoon(key);
    this.changed();
  }
}
