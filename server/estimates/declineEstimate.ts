import type { Estimate } from '../../domain/estimates/estimate';
import type { WithReason } from '../../domain/values';
import type { Work } from '../writes/work';
import { assertMay, holdEstimate, saveRevision } from './revise';

export async function declineEstimate(
  work: Work,
  id: string,
  { version, reason }: WithReason,
): Promise<Estimate> {
  const current = await holdEstimate(work, id);
  assertMay('decline', current, version);
  return saveRevision(work, current, {
    status: 'declined',
    declineReason: reason,
    answeredAt: work.now,
  });
}
