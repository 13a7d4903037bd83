import type { EditInput } from '../edits/define';
import { seenOf } from '../edits/fields';
import { isPatch, kindOf } from '../edits/kindOf';
import type { Failure } from '../failure';
import { sameJson } from '../memo';
import { Shelf, type Locker } from '../storage/Shelf';
import { indexWrites, type WriteIndex } from './indexWrites';
import { Lineage } from './Lineage';
import {
  isCreate,
  isDrawn,
  isEdit,
  isEntries,
  isSigned,
  writeSchema,
  type QueuedEdit,
  type QueuedEntries,
  type Write,
} from './write';

const PLACE_DIGITS = 10;
// Few enough that a scan made meanwhile hardly waits for its turn at the disk.
const REMOVED_AT_ONCE = 25;

/** Edits and field entries that the server does not have yet, one file each, oldest first. */
export class Outbox {
  readonly shelf: Shelf<Write>;
  readonly lineage: Lineage;
  /** Writes that the server has. Their files stay until their outcome is stored too. */
  private readonly delivered = new Set<string>();
  private index?: WriteIndex;
  private lastPlace = 0;

  constructor(private readonly locker: Locker) {
    this.shelf = new Shelf(locker, 'outbox', writeSchema);
    this.lineage = new Lineage(locker);
  }

  get unsent(): readonly Write[] {
    return this.getIndex().unsent;
  }

  /** What is laid over each record on screen. */
  get drawn(): ReadonlyMap<string, readonly Write[]> {
    return this.getIndex().drawnByRecord;
  }

  /** Each edit, and the first of each job's entries, which stands for them all. */
  get heads(): readonly Write[] {
    return this.getIndex().heads;
  }

  get deliveredEntryIds(): string[] {
    return this.listDelivered().filter(isEntries).map(idOf);
  }

  entriesOf(jobId: string): QueuedEntries[] {
    return this.unsent.filter(isEntries).filter(({ recordId }) => recordId === jobId);
  }

  isCreating(recordId: string): boolean {
    return this.drawn.get(recordId)?.some(isCreate) ?? false;
  }

  /** Field work keeps its turn behind an edit, but never waits for a person to settle one. */
  blockersOf(write: Write): Write[] {
    return this.unsent.filter((other) =>
      isEdit(write)
        ? write.after.includes(other.id)
        : other.id < write.id && other.recordId === write.recordId && !this.isStuck(other),
    );
  }

  addEdit(edit: Omit<QueuedEdit, 'id' | 'type' | 'key' | 'after'>, needs?: string): Promise<void> {
    const beneath = this.unsent
      .filter(({ recordId }) => recordId === edit.recordId || recordId === needs)
      .filter(isDrawn);
    const after = [...beneath.filter(isEdit), ...beneath.filter(isEntries).slice(-1)];
    const key = this.locker.device.newId();
    return this.put({ ...edit, type: 'edit', id: this.nextId(), key, after: after.map(idOf) });
  }

  addEntries(batch: Omit<QueuedEntries, 'id' | 'type'>): Promise<void> {
    return this.put({ ...batch, type: 'entries', id: this.nextId() });
  }

  markDelivered(writes: readonly Write[]): void {
    for (const { id } of writes) this.delivered.add(id);
    this.index = undefined;
    this.locker.changed();
  }

  /**
   * Rejects if the versions that the edits produced cannot be stored. Their files then remain, and
   * after a restart the edits are sent again, which recovers those versions.
   */
  async removeDeliveredEdits(): Promise<void> {
    const editIds = this.listDelivered().filter(isEdit).map(idOf);
    await this.lineage.save((recordId) => this.drawn.has(recordId));
    for (const id of editIds) await this.remove([id]);
  }

  async remove(ids: readonly string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += REMOVED_AT_ONCE) {
      const some = ids.slice(start, start + REMOVED_AT_ONCE);
      await this.shelf.remove(...some);
      for (const id of some) this.delivered.delete(id);
    }
  }

  /** Does nothing if the write was mended or discarded, in another tab, while it was on its way. */
  async refuse(write: Write, refusal: Failure): Promise<void> {
    if (this.shelf.get(write.id) === write) await this.put({ ...write, refusal });
  }

  /**
   * Sends a refused write again, with `mended` as its input if given. After a conflict, that is on
   * top of the record that was shown.
   */
  async retry(id: string, mended?: EditInput): Promise<void> {
    const write = this.shelf.get(id);
    if (!write?.refusal) return;
    if (!isEdit(write)) return this.put({ ...write, refusal: undefined });

    const kind = kindOf(write.subject, write.kind);
    const input = mended ? kind.input.parse(mended) : write.input;
    if (isPatch(kind) && Object.keys(input).length === 0) return this.discard(id);
    // Under the old key, a late copy of the old input could pass for the mended one.
    const key = sameJson(input, write.input) ? write.key : this.locker.device.newId();
    const { current } = write.refusal;
    const basis = current && { version: current.version, seen: seenOf(current) };
    await this.put({ ...write, ...basis, input, key, refusal: undefined });
  }

  /** The edits that make no sense without this one: all that followed the making of a record. */
  builtOn(write: Write): Write[] {
    return isCreate(write) ? this.withFollowers(({ id }) => id === write.id).slice(1) : [];
  }

  /** Refused, or behind a write that was. */
  isStuck({ id }: Write): boolean {
    return this.withFollowers(({ refusal }) => Boolean(refusal)).some((each) => each.id === id);
  }

  canDiscard(write: Write): boolean {
    return Boolean(write.refusal) && !this.withItsBatch(write).some(isSigned);
  }

  async discard(id: string): Promise<void> {
    const write = this.shelf.get(id);
    // Last first, so that being cut short leaves no gap in a job's entries.
    if (write && this.canDiscard(write)) {
      await this.remove(this.withItsBatch(write).map(idOf).reverse());
    }
  }

  private getIndex(): WriteIndex {
    const { all } = this.shelf;
    if (this.index?.all !== all) this.index = indexWrites(all, this.delivered);
    return this.index;
  }

  private listDelivered(): Write[] {
    return this.shelf.all.filter(({ id }) => this.delivered.has(id));
  }

  private withFollowers(isChosen: (write: Write) => boolean): Write[] {
    const ids = new Set<string>();
    const follows = (write: Write) => isEdit(write) && write.after.some((id) => ids.has(id));
    return this.unsent.filter((write) => (isChosen(write) || follows(write)) && ids.add(write.id));
  }

  private withItsBatch(write: Write): Write[] {
    return isEdit(write) ? [write, ...this.builtOn(write)] : this.entriesOf(write.recordId);
  }

  private put(write: Write): Promise<void> {
    return this.shelf.put(write.id, write);
  }

  private nextId(): string {
    this.lastPlace = Math.max(this.lastPlace, parseInt(this.shelf.all.at(-1)?.id ?? '0', 10)) + 1;
    return `${String(this.lastPlace).padStart(PLACE_DIGITS, '0')}_${this.locker.device.newId()}`;
  }
}

const idOf = ({ id }: Write) => id;
