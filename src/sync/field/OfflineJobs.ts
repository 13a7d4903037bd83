import isDeepEqual from 'fast-deep-equal';
import type { User } from '../../../domain/accounts/user';
import { shiftDate } from '../../../domain/calendar';
import type { Job, JobSummary } from '../../../domain/jobs/job';
import { jobAllows } from '../../../domain/jobs/states';
import { can, canWorkJob } from '../../../domain/permissions';
import { hasTripBetween } from '../../../domain/schedule/trips';
import { timestamp, type Clock } from '../environment';
import { ifPossible } from '../failure';
import type { Outbox } from '../outbox/Outbox';
import type { Uploads } from '../outbox/Uploads';
import { isEntries } from '../outbox/write';
import { jobListing } from '../reads/listings';
import { listRead } from '../reads/listRead';
import { cacheKey, type ReadCache } from '../reads/ReadCache';
import type { Read, Reads } from '../reads/Reads';
import { recordRead } from '../reads/recordRead';
import { companyRead, cubeSheetRead, teamRead, trucksRead } from '../reads/values';
import { oneAtATime } from '../storage/oneAtATime';
import type { Shelf } from '../storage/Shelf';
import type { Views } from '../Views';
import type { JobCopy } from './jobCopy';
import type { Thumbnails } from './Thumbnails';

export const DAYS_BACK = 7;
const TIDY_AFTER_MS = 20_000;
const SHARED_READS = [companyRead, cubeSheetRead, teamRead, trucksRead];
const SHARED_KEYS = SHARED_READS.map(({ key }) => cacheKey('value', key));

interface Parts {
  user: User;
  clock: Clock;
  cache: ReadCache;
  reads: Reads;
  views: Views;
  outbox: Outbox;
  uploads: Uploads;
  copies: Shelf<JobCopy>;
  thumbnails: Thumbnails;
}

/** Keeps on the device, and up to date, what this user will need when the signal goes. */
export class OfflineJobs {
  private readonly watching = new Map<string, () => void>();
  private readonly inTurn = oneAtATime();
  private cancelTidy: (() => void) | null = null;
  private seenRevision: number | undefined;

  constructor(private readonly parts: Parts) {}

  isReady(jobId: string): boolean {
    const { copies, cache } = this.parts;
    const needed = [cacheKey('wholeJob', jobId), ...SHARED_KEYS];
    return Boolean(copies.get(jobId)) || needed.every((key) => cache.disk.has(key));
  }

  /** Stores the job and the company's details beside the unsent work. */
  copy(jobId: string): Promise<void> {
    return this.inTurn(() => this.writeCopy(jobId));
  }

  /** Call it after every change. */
  keepUp(): void {
    const { cache, copies, views, clock, thumbnails } = this.parts;
    if (this.seenRevision === cache.revision) return;
    // The first contact with the server refreshes every read, so none need delay the launch.
    const isDeferred = this.seenRevision === undefined;
    this.seenRevision = cache.revision;

    const jobIds = [
      ...cache.ids('job').filter((id) => this.isWanted(cache.get('job', id))),
      ...copies.all.map(({ job }) => job.id),
    ];
    cache.pinned = new Set([
      ...SHARED_KEYS,
      ...jobIds.flatMap((id) => [cacheKey('job', id), cacheKey('wholeJob', id)]),
    ]);
    const neededReads = [
      ...SHARED_READS,
      ...this.ownJobsRead(),
      ...jobIds.map((id) => recordRead('job', id)),
      ...jobIds.flatMap((id) => thumbnails.readsFor(this.wantedJob(id))),
    ];
    this.watchOnly(neededReads, { isDeferred });

    if (copies.all.some(({ job }) => !views.savedJob(job.id))) void this.tidy();
    else this.cancelTidy ??= clock.after(TIDY_AFTER_MS, () => void this.tidy());
  }

  /** Brings the copies up to date, and only then drops the entry files that they now hold. */
  tidy(): Promise<void> {
    const { outbox, uploads, copies, cache, thumbnails } = this.parts;
    this.cancelTidy?.();
    this.cancelTidy = null;
    const chore = async () => {
      const { deliveredEntryIds } = outbox;
      // A job with work and no copy was started while the disk was full.
      const worked = outbox.shelf.all.filter(isEntries).map(({ recordId }) => recordId);
      for (const id of new Set([...copies.all.map(({ job }) => job.id), ...worked])) {
        await (this.needsCopy(id) ? this.writeCopy(id) : copies.remove(id));
      }
      await uploads.dropSignatures((jobId) => !copies.get(jobId));
      await thumbnails.drop((jobId) => !this.wantedJob(jobId));
      await cache.disk.flush();
      await outbox.remove(deliveredEntryIds);
      await outbox.removeDeliveredEdits();
    };
    return ifPossible(this.inTurn(chore));
  }

  stop(): Promise<void> {
    this.watchOnly([]);
    return this.tidy();
  }

  private get earliestDate(): string {
    return shiftDate(timestamp(this.parts.clock).slice(0, 10), -DAYS_BACK);
  }

  private ownJobsRead(): Read[] {
    if (!can(this.parts.user, 'joinCrew')) return [];
    return [listRead(jobListing({ mine: true, from: this.earliestDate }), true)];
  }

  private isWanted(job: JobSummary | undefined): boolean {
    if (!job || !canWorkJob(this.parts.user, job)) return false;
    if (job.status === 'picked_up') return hasTripBetween(job, this.earliestDate);
    return jobAllows(job.status, 'assign');
  }

  private wantedJob(jobId: string): Job | undefined {
    const job = this.parts.views.savedJob(jobId);
    return this.isWanted(job) ? job : undefined;
  }

  private needsCopy(jobId: string): boolean {
    const { views, outbox, uploads } = this.parts;
    const job = views.savedJob(jobId);
    const hasUnsent =
      outbox.entriesOf(jobId).length > 0 || uploads.all.some((upload) => upload.jobId === jobId);
    return job !== undefined && (hasUnsent || this.isWanted(job) || job.date >= this.earliestDate);
  }

  private async writeCopy(jobId: string): Promise<void> {
    const { copies, views } = this.parts;
    const job = views.savedJob(jobId);
    const copy = job && { job, ...views.shared };
    if (copy && !isDeepEqual(copies.get(jobId), copy)) await copies.put(jobId, copy);
  }

  private watchOnly(reads: Read[], options?: { isDeferred: boolean }): void {
    const keys = new Set(reads.map(({ key }) => key));
    for (const [key, unwatch] of this.watching) {
      if (!keys.has(key) && this.watching.delete(key)) unwatch();
    }
    for (const read of reads) {
      if (!this.watching.has(read.key))
        this.watching.set(read.key, this.parts.reads.watch(read, options));
    }
  }
}
