import type { Estimate, EstimateEdit } from '../../domain/estimates/estimate';
import type { Work } from '../writes/work';
import { priced } from './priced';
import { assertMay, holdEstimate, saveRevision } from './revise';

export async function editEstimate(
  work: Work,
  id: string,
  { version, ...changes }: EstimateEdit,
): Promise<Estimate> {
  const current = await holdEstimate(work, id);
  assertMay('edit', current, version);
  const derived = await priced(work, { ...current, ...changes });
  return saveRevision(work, current, { ...changes, ...derived });
}
