import type { ListedItem } from '../jobs/item';
import type { Job } from '../jobs/job';
import { laterStatus, type JobStatus } from '../jobs/states';
import { sumExactly } from '../money';
import { seenBy } from './basis';
import { isCounted, type FiledEntry } from './entry';
import { foldMedia, photosOf } from './foldMedia';
import { foldPickup } from './foldPickup';
import type { Media } from './media';
import { appendNew, inFoldOrder } from './order';
import type { PickupRecord } from './pickupRecord';
import { reviewOf } from './review';
import { isOnJob } from './Tally';

/** What is stored of a job's field work. All else about it is worked out from this. */
export interface FieldFile {
  listed: readonly ListedItem[];
  /** In the order that the server received them, unsent ones last. */
  entries: FiledEntry[];
  stored: readonly Media[];
}

type Booking = Pick<Job, 'id' | 'status' | 'scopeVersion' | 'reviewedVersion'>;

/** Turns a job and its entries into item states and the pickup record, on device and server alike. */
export function foldJob(job: Booking, { listed, entries, stored }: FieldFile) {
  const ordered = inFoldOrder(entries);
  const counted = ordered.filter((entry) => entry.phase === 'pickup' && isCounted(entry));
  const folded = foldPickup({ id: job.id, listed, scopeVersion: job.scopeVersion }, counted);
  const { pickup, tally, finish } = folded;

  // Photos can be added after Finish, but none can be taken away.
  const beforeSeal = finish ? seenBy(finish.basis) : () => true;
  const photoLog = ordered.filter((entry) => entry.type !== 'photo_removed' || beforeSeal(entry));
  const media = foldMedia(job.id, stored, ordered);
  for (const photo of photosOf('pickup', media, photoLog)) {
    const item = tally.find(photo.itemId);
    (item && isOnJob(item) ? item : pickup).photoIds.push(photo.id);
  }

  const { all } = tally;
  const items = all.filter(isOnJob);
  const review = reviewOf(job, ordered, folded);
  return {
    status: laterStatus(job.status, statusReached(pickup)),
    items,
    removedItems: all.filter((item) => !isOnJob(item)),
    itemCount: items.length,
    scannedCount: items.filter((item) => item.scanned).length,
    totalCuFt: sumExactly(items.map((item) => (item.notPickedUpReason === null ? item.cuFt : 0))),
    pickup,
    arrivedAt: pickup.arrivedAt,
    signed: pickup.customerSigId !== null && pickup.crewSigId !== null,
    pickedUpAt: pickup.finishedAt,
    entries,
    media,
    pendingUploads: media.filter((file) => !file.uploaded).length,
    review,
    needsReview: review.reasons.length > 0,
  } satisfies Partial<Job>;
}

function statusReached({ arrivedAt, finishedAt }: PickupRecord): JobStatus {
  if (finishedAt) return 'picked_up';
  return arrivedAt ? 'in_progress' : 'booked';
}

/** Recovers what the fold was given from a job that it produced. */
export const fieldFileOf = (job: Job): FieldFile => ({
  listed: [...job.items, ...job.removedItems].filter((item) => !item.addedOnSite),
  entries: job.entries,
  stored: job.media.filter((file) => file.uploaded),
});

export function withEntries(job: Job, more: readonly FiledEntry[]): Job {
  const file = { ...fieldFileOf(job), entries: appendNew(job.entries, more) };
  return { ...job, ...foldJob(job, file) };
}
