import type { Item, ListedItem } from '../jobs/item';
import type { Job } from '../jobs/job';
import { laterStatus, type JobStatus } from '../jobs/states';
import { sumExactly } from '../money';
import { seenBy } from './basis';
import { hasDamage } from './condition';
import { isCounted, type FiledEntry, type Phase } from './entry';
import { foldMedia, photosOf } from './foldMedia';
import { foldPhase, type FoldedPhase } from './foldPhase';
import type { Media } from './media';
import { appendNew, inFoldOrder } from './order';
import type { PhaseRecord } from './phaseRecord';
import { reviewOf } from './review';
import { isOnJob } from './Tally';
import { itemOf } from './work';

/** What is stored of a job's field work. All else about it is worked out from this. */
export interface FieldFile {
  listed: readonly ListedItem[];
  /** In the order that the server received them, unsent ones last. */
  entries: FiledEntry[];
  stored: readonly Media[];
}

type Booking = Pick<Job, 'id' | 'status' | 'closedAt' | 'scopeVersion' | 'reviewedVersion'>;

/** Turns a job and its entries into item states and both records, on device and server alike. */
export function foldJob(job: Booking, { listed, entries, stored }: FieldFile) {
  const ordered = inFoldOrder(entries);
  const media = foldMedia(job.id, stored, ordered);
  const { pickup, delivery } = foldBothEnds(job, listed, ordered.filter(isCounted));
  showPhotos('pickup', pickup, media, ordered);
  showPhotos('delivery', delivery, media, ordered);

  const unloading = delivery.tally.all.filter(isOnJob);
  const atDelivery = new Map(unloading.map((item) => [item.label, item]));
  const all = pickup.tally.all.map((item) => itemOf(item, atDelivery.get(item.label)));
  const isListed = (item: Item) => isOnJob(item) || item.delivery !== null;
  const items = all.filter(isListed);

  const review = reviewOf(job, ordered, [pickup, delivery]);
  const hours = delivery.finish && delivery.record.hours;
  return {
    status: laterStatus(job.status, statusReached(pickup.record, delivery.record)),
    // By the server's clock once it is known, since ID images are deleted by this date.
    closedAt: job.closedAt ?? delivery.finish?.receivedAt ?? delivery.record.finishedAt,
    items,
    removedItems: all.filter((item) => !isListed(item)),
    itemCount: items.length,
    scannedCount: items.filter((item) => item.scanned).length,
    totalCuFt: sumExactly(items.map((item) => (item.notPickedUpReason === null ? item.cuFt : 0))),
    pickup: pickup.record,
    correctedOrigin: pickup.record.formFields.origin ?? null,
    correctedDest: pickup.record.formFields.dest ?? null,
    arrivedAt: pickup.record.arrivedAt,
    signed: pickup.record.customerSigId !== null && pickup.record.crewSigId !== null,
    pickedUpAt: pickup.record.finishedAt,
    delivery: delivery.record,
    deliveryArrivedAt: delivery.record.arrivedAt,
    deliveredAt: delivery.record.finishedAt,
    unloadedCount: unloading.filter((item) => item.scanned).length,
    missingCount: unloading.filter((item) => item.absentReason !== null).length,
    newDamageCount: unloading.filter((item) => hasDamage(item.condition)).length,
    actualHours: hours?.actual ?? null,
    suggestedHours: hours?.suggested ?? null,
    entries,
    media,
    pendingUploads: media.filter((file) => !file.uploaded).length,
    review,
    needsReview: review.reasons.length > 0,
  } satisfies Partial<Job>;
}

function foldBothEnds(
  { id: jobId, scopeVersion }: Booking,
  listed: readonly ListedItem[],
  counted: readonly FiledEntry[],
): Record<Phase, FoldedPhase> {
  const loading = counted.filter((entry) => entry.phase === 'pickup');
  const pickup = foldPhase({ jobId, phase: 'pickup', listed }, scopeVersion, loading);

  // A delivery counts once its pickup is sealed, and adds nothing to the inventory.
  const unloading = pickup.finish
    ? counted.filter((entry) => entry.phase === 'delivery' && entry.type !== 'item_added')
    : [];
  const load = unloading.length > 0 ? loadOf(pickup, loading) : [];
  const delivery = foldPhase({ jobId, phase: 'delivery', listed: load }, scopeVersion, unloading);
  return { pickup, delivery };
}

/**
 * What is on the truck. Everything else that a tablet may have taken for loaded is there as a
 * tombstone, so that its delivery can still be judged on its own basis.
 */
function loadOf({ tally }: FoldedPhase, loading: readonly FiledEntry[]): ListedItem[] {
  const known = new Map<string, ListedItem>(
    tally.all.map((item) => [item.id, { ...item, removed: !item.scanned }]),
  );
  for (const entry of loading) {
    if (entry.type !== 'item_added' || known.has(entry.itemId)) continue;
    known.set(entry.itemId, { ...entry, id: entry.itemId, removed: true });
  }
  return [...known.values()];
}

function showPhotos(
  phase: Phase,
  { record, tally, finish }: FoldedPhase,
  media: readonly Media[],
  entries: readonly FiledEntry[],
): void {
  // Photos can be added after Finish, but none can be taken away.
  const beforeSeal = finish ? seenBy(finish.basis) : () => true;
  const photoLog = entries.filter(
    (entry) => entry.type !== 'photo_removed' || (entry.phase === phase && beforeSeal(entry)),
  );
  for (const photo of photosOf(phase, media, photoLog)) {
    const item = tally.find(photo.itemId);
    const owner = item && isOnJob(item) ? item : record;
    owner.photoIds = [...owner.photoIds, photo.id];
  }
}

function statusReached(pickup: PhaseRecord, delivery: PhaseRecord): JobStatus {
  if (delivery.finishedAt) return 'delivered';
  if (pickup.finishedAt) return 'picked_up';
  return pickup.arrivedAt ? 'in_progress' : 'booked';
}

export const getStoredMedia = (job: Job): Media[] => job.media.filter((file) => file.uploaded);

/** Recovers what the fold was given from a job that it produced. */
export const fieldFileOf = (job: Job): FieldFile => ({
  listed: [...job.items, ...job.removedItems].filter((item) => !item.addedOnSite),
  entries: job.entries,
  stored: getStoredMedia(job),
});

export function withEntries(job: Job, more: readonly FiledEntry[]): Job {
  const file = { ...fieldFileOf(job), entries: appendNew(job.entries, more) };
  return { ...job, ...foldJob(job, file) };
}
