import { z } from 'zod';
import {
  entryBatchSchema,
  HOLD_REASONS,
  type Entry,
  type Fact,
  type Phase,
} from '../../../domain/field/entry';
import { fileNamedBy } from '../../../domain/field/foldMedia';
import { addSeenScanIds } from '../../../domain/field/seenScans';
import type { EntriesReceipt, Job } from '../../../domain/jobs/job';
import { withinItemLimit } from '../edits/jobEdits';
import { timestamp, type Clock } from '../environment';
import { ifPossible } from '../failure';
import type { Outbox } from '../outbox/Outbox';
import type { Uploads } from '../outbox/Uploads';
import { titleOf, titleSchema, type QueuedEntries } from '../outbox/write';
import { Shelf, type Locker } from '../storage/Shelf';

/** Tells the crew that their work is with the office, which has yet to accept it. */
const heldNoticeSchema = z.object({
  jobId: z.string(),
  title: titleSchema,
  reason: z.enum(HOLD_REASONS),
});
export type HeldNotice = z.infer<typeof heldNoticeSchema>;

/**
 * Stamps and stores what a crew does. Each call resolves once it is on the disk, and writes one
 * small file however large the job. `job` is the job as the user saw it.
 */
export class FieldLog {
  readonly heldNotices: Shelf<HeldNotice>;
  /** New for each run, so that no two tabs, users or restored backups ever share a sequence. */
  private readonly deviceId: string;
  private seq = 0;

  constructor(
    private readonly locker: Locker,
    private readonly clock: Clock,
    private readonly outbox: Outbox,
    private readonly uploads: Uploads,
  ) {
    this.deviceId = locker.device.newId();
    this.heldNotices = new Shelf(locker, 'held', heldNoticeSchema);
  }

  async record(job: Job, phase: Phase, facts: readonly Fact[]): Promise<Entry[]> {
    if (facts.length === 0) return [];
    const added = facts.filter(({ type }) => type === 'item_added').length;
    if (added > 0) withinItemLimit.parse({ itemCount: job.itemCount + added });

    const at = timestamp(this.clock);
    // An unsent edit holds the drawn version back, though the newer items are in view.
    const seenVersion = Math.max(job.version, job.scopeVersion);
    const stamp = { phase, at, deviceId: this.deviceId, seenVersion };
    const { entries } = entryBatchSchema.parse({
      entries: addSeenScanIds(job, phase, facts).map((fact) => ({
        ...fact,
        ...stamp,
        id: this.locker.device.newId(),
        seq: this.seq++,
      })),
    });
    await this.outbox.addEntries({ recordId: job.id, title: titleOf(job), at, entries });
    return entries;
  }

  async recordWithPicture(job: Job, phase: Phase, fact: Fact, uri: string): Promise<Entry[]> {
    const file = fileNamedBy(fact);
    if (!file) throw new Error(`A ${fact.type} entry names no picture.`);
    return this.uploads.add(job, file, uri, () => this.record(job, phase, [fact]));
  }

  async noteIfHeld(batch: readonly QueuedEntries[], { acceptedIds, job }: EntriesReceipt) {
    const sent = new Set(acceptedIds);
    const reason = job
      ? job.entries.find(({ id, heldFor, verdict }) => sent.has(id) && heldFor && !verdict)?.heldFor
      : 'taken_off';
    const [first] = batch;
    if (!reason || !first) return;
    const { recordId: jobId, title } = first;
    await ifPossible(this.heldNotices.put(jobId, { jobId, title, reason }));
  }
}
