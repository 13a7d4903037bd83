import type { Estimate } from '../../domain/estimates/estimate';
import type { Work } from '../writes/work';
import { assertMay, holdEstimate, saveRevision } from './revise';

export async function sendEstimate(work: Work, id: string, version: number): Promise<Estimate> {
  const current = await holdEstimate(work, id);
  assertMay('send', current, version);
  return saveRevision(work, current, { status: 'sent', sentAt: work.now });
}
