import type { Estimate } from '../../domain/estimates/estimate';
import { estimateAllows, type EstimateAction } from '../../domain/estimates/states';
import { assertVersion, invalidState } from '../errors';
import type { Work } from '../writes/work';
import { readEstimate } from './readEstimates';

export async function holdEstimate(work: Work, id: string): Promise<Estimate> {
  await work.hold(id);
  return readEstimate(work, id);
}

/** The state comes first: re-applying on a newer version cannot mend a wrong one. */
export function assertMay(action: EstimateAction, estimate: Estimate, version: number): void {
  if (!estimateAllows(estimate.status, action)) {
    if (estimate.status === 'draft') throw invalidState('estimateNotSent');
    throw invalidState(estimate.status === 'accepted' ? 'estimateAccepted' : 'estimateDeclined');
  }
  assertVersion(estimate, version);
}

export async function saveRevision(
  work: Work,
  current: Estimate,
  changes: Partial<Estimate>,
): Promise<Estimate> {
  const estimate = { ...current, ...changes, updatedAt: work.now, version: current.version + 1 };
  await work.stores.estimates.update(estimate);
  work.changed('estimate', estimate.id);
  return estimate;
}
