import type { Item, ListedItem } from '../jobs/item';
import type { Phase } from './entry';
import { UNHANDLED, type Handling } from './handling';
import type { PhaseRecord } from './phaseRecord';

/** An item as one phase sees it. */
export interface WorkItem extends ListedItem, Handling {
  addedOnSite: boolean;
}

/** One phase of a job, in a shape that is the same for the pickup and the delivery. */
export interface FieldWork {
  phase: Phase;
  record: PhaseRecord;
  items: readonly WorkItem[];
}

export type WorkedJob = Record<Phase, PhaseRecord> & { items: readonly Item[] };

// Fields are spelled out here: spreading is several times slower, and every scan maps every item.

export const workItem = (item: ListedItem, addedOnSite: boolean, as: Handling): WorkItem => ({
  id: item.id,
  label: item.label,
  number: item.number,
  name: item.name,
  room: item.room,
  cuFt: item.cuFt,
  removed: item.removed,
  addedOnSite,
  scanned: as.scanned,
  scannedAt: as.scannedAt,
  scannedBy: as.scannedBy,
  scanMethod: as.scanMethod,
  absentReason: as.absentReason,
  condition: as.condition,
  photoIds: as.photoIds,
});

const handlingIn = (item: WorkItem): Handling => {
  const { scanned, scannedAt, scannedBy, scanMethod, absentReason, condition, photoIds } = item;
  return { scanned, scannedAt, scannedBy, scanMethod, absentReason, condition, photoIds };
};

/** Joins an item's two ends. */
export const itemOf = (loaded: WorkItem, unloaded: WorkItem | undefined): Item => ({
  id: loaded.id,
  label: loaded.label,
  number: loaded.number,
  name: loaded.name,
  room: loaded.room,
  cuFt: loaded.cuFt,
  removed: loaded.removed,
  addedOnSite: loaded.addedOnSite,
  scanned: loaded.scanned,
  scannedAt: loaded.scannedAt,
  scannedBy: loaded.scannedBy,
  scanMethod: loaded.scanMethod,
  notPickedUpReason: loaded.absentReason,
  condition: loaded.condition,
  photoIds: loaded.photoIds,
  delivery: unloaded ? handlingIn(unloaded) : null,
});

export function handlingOf(item: Item, phase: Phase): Handling {
  if (phase === 'delivery') return item.delivery ?? UNHANDLED;
  const { scanned, scannedAt, scannedBy, scanMethod, condition, photoIds } = item;
  const absentReason = item.notPickedUpReason;
  return { scanned, scannedAt, scannedBy, scanMethod, absentReason, condition, photoIds };
}

/** A delivery is of what was loaded, and of anything that came off the truck all the same. */
export const isPartOf = (phase: Phase, item: Item): boolean =>
  phase === 'pickup' || item.scanned || item.delivery !== null;

export const workOf = (job: WorkedJob, phase: Phase): FieldWork => ({
  phase,
  record: job[phase],
  items: job.items
    .filter((item) => isPartOf(phase, item))
    .map((item) => workItem(item, item.addedOnSite, handlingOf(item, phase))),
});
