import { isCounted, type Basis, type FiledEntry, type Phase } from './entry';
import { workOf, type WorkedJob } from './work';

/** Names all that the device knows of a job, for its Finish to be judged on. */
export function basisOf(job: WorkedJob & { entries: readonly FiledEntry[] }, phase: Phase): Basis {
  const last = new Map<string, number>();
  for (const { deviceId, seq } of job.entries) {
    last.set(deviceId, Math.max(seq, last.get(deviceId) ?? seq));
  }
  return {
    itemIds: workOf(job, phase).items.map((item) => item.id),
    lastEntries: [...last].map(([deviceId, seq]) => ({ deviceId, seq })),
    skippedIds: job.entries.filter((entry) => !isCounted(entry)).map((entry) => entry.id),
  };
}

export function seenBy({ lastEntries, skippedIds }: Basis): (entry: FiledEntry) => boolean {
  const last = new Map(lastEntries.map(({ deviceId, seq }) => [deviceId, seq]));
  const skipped = new Set(skippedIds);
  return (entry) => entry.seq <= (last.get(entry.deviceId) ?? -1) && !skipped.has(entry.id);
}
