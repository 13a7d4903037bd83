import { seenBy } from '../field/basis';
import { hasDamage } from '../field/condition';
import { isCounted, PHASES, type EntryOf, type FiledEntry, type Phase } from '../field/entry';
import { handlingOf } from '../field/work';
import type { Item } from '../jobs/item';
import type { Job } from '../jobs/job';

/** What a claim would be about. */
export function lossOf({ delivery }: Item): 'missing' | 'damaged' | null {
  if (delivery?.absentReason) return 'missing';
  return hasDamage(delivery?.condition ?? null) ? 'damaged' : null;
}

export const lossesFirst = (items: readonly Item[]): Item[] => [
  ...items.filter((item) => lossOf(item)),
  ...items.filter((item) => !lossOf(item)),
];

/** True if there is more to an item than its two scans. */
export const hasEvidence = (item: Item): boolean =>
  PHASES.some((phase) => {
    const { condition, photoIds } = handlingOf(item, phase);
    return condition !== null || photoIds.length > 0;
  }) || lossOf(item) !== null;

export type ItemNote = EntryOf<'scanned' | 'unscanned' | 'condition' | 'missing' | 'not_picked_up'>;

const isItemNote = (entry: FiledEntry): entry is ItemNote =>
  ['scanned', 'unscanned', 'condition', 'missing', 'not_picked_up'].includes(entry.type);

/** What was recorded about items but is not in the signed document, whatever the office made of it. */
export function unsignedNotes(job: Job, phase: Phase): ItemNote[] {
  const entries = job.entries.filter((entry) => entry.phase === phase);
  const finish = entries.findLast(
    (entry) => entry.type === 'finished' && entry.at === job[phase].finishedAt,
  );
  if (finish?.type !== 'finished') return [];
  const saw = seenBy(finish.basis);
  return entries.filter(isItemNote).filter((entry) => !saw(entry));
}

/** The entry that left an item behind at the pickup, or found it missing at the delivery. */
export function absenceNote(job: Job, item: Item, phase: Phase): FiledEntry | undefined {
  const type = phase === 'pickup' ? 'not_picked_up' : 'missing';
  return job.entries.findLast(
    (entry) => entry.type === type && entry.itemId === item.id && isCounted(entry),
  );
}
