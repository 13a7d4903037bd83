import { groupBy } from '../groupBy';
import type { Job } from '../jobs/job';
import type { Fact, Phase } from './entry';

const RETRACTION_TYPES = ['unscanned', 'item_withdrawn', 'not_picked_up', 'missing'] as const;
export type RetractionType = (typeof RETRACTION_TYPES)[number];

const isRetraction = (fact: Fact): fact is Extract<Fact, { type: RetractionType }> =>
  RETRACTION_TYPES.some((type) => type === fact.type);

/** Limits each fact that takes an item off the count to the scans of it that `job` holds. */
export function addSeenScanIds(job: Job, phase: Phase, facts: readonly Fact[]): readonly Fact[] {
  if (!facts.some(isRetraction)) return facts;

  // Two tablets that add one label give it two ids, so scans are matched by label.
  const labelsById = new Map(job.items.map((item) => [item.id, item.label]));
  for (const entry of job.entries) {
    if (entry.type === 'item_added') labelsById.set(entry.itemId, entry.label);
  }
  const getLabel = ({ itemId }: { itemId: string }) => labelsById.get(itemId) ?? itemId;
  const scans = job.entries
    .filter((entry) => entry.type === 'scanned' || entry.type === 'item_added')
    .filter((entry) => entry.phase === phase);
  const scansByLabel = groupBy(scans, getLabel);

  return facts.map((fact) =>
    isRetraction(fact)
      ? { ...fact, seenScanIds: scansByLabel.get(getLabel(fact))?.map((scan) => scan.id) ?? [] }
      : fact,
  );
}
