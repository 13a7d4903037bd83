import type { Item } from '../jobs/item';
import type { Job } from '../jobs/job';
import { isCounted, type EntryOf, type FiledEntry, type Phase } from './entry';
import { getScanFields, isAccountedFor } from './handling';
import { appendNew } from './order';
import { handlingOf } from './work';

type Scan = EntryOf<'scanned'>;

/**
 * A shortcut for `withEntries` that skips the fold when `arriving` only ticks off awaited items.
 * Returns undefined for anything else. `job` must be the fold of its own entries.
 */
export function applyScans(job: Job, arriving: readonly FiledEntry[]): Job | undefined {
  const entries = appendNew(job.entries, arriving);
  const newEntries = entries.slice(job.entries.length);
  const phase = newEntries[0]?.phase;
  if (!phase) return job;

  const isCountedScan = (entry: FiledEntry): entry is Scan =>
    entry.type === 'scanned' && entry.phase === phase && isCounted(entry);
  if (!newEntries.every(isCountedScan)) return undefined;
  if (hasSigningBegun(job, phase) || !isInDeviceOrder(entries)) return undefined;

  const scansByItemId = new Map(newEntries.map((scan) => [scan.itemId, scan]));
  const items = job.items.map((item) => {
    const scan = scansByItemId.get(item.id);
    return scan && isAwaited(item, phase) ? markScanned(item, scan) : item;
  });
  const changedCount = items.filter((item, index) => item !== job.items[index]).length;
  if (changedCount !== newEntries.length) return undefined;

  const countField = phase === 'pickup' ? 'scannedCount' : 'unloadedCount';
  return { ...job, entries, items, [countField]: job[countField] + changedCount };
}

/** From then on, a scan can void a signature or become an addendum. */
const hasSigningBegun = (job: Job, phase: Phase): boolean =>
  job.entries.some(
    (entry) => entry.phase === phase && (entry.type === 'signed' || entry.type === 'finished'),
  );

/** If not, the fold plays some entries ahead of ones that were received earlier. */
function isInDeviceOrder(entries: readonly FiledEntry[]): boolean {
  const lastSeqs = new Map<string, number>();
  for (const { deviceId, seq } of entries) {
    if (seq <= (lastSeqs.get(deviceId) ?? -1)) return false;
    lastSeqs.set(deviceId, seq);
  }
  return true;
}

const isAwaited = (item: Item, phase: Phase): boolean =>
  (phase === 'pickup' || item.delivery !== null) && !isAccountedFor(handlingOf(item, phase));

const markScanned = (item: Item, scan: Scan): Item =>
  scan.phase === 'pickup'
    ? { ...item, ...getScanFields(scan) }
    : { ...item, delivery: { ...handlingOf(item, 'delivery'), ...getScanFields(scan) } };
